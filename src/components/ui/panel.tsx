import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

export function Panel({ className = '', ...props }: ViewProps): ReactNode {
  return <View {...props} className={`rounded-xl bg-card ${className}`} />;
}

type PanelRowProps = ViewProps & { isFirst: boolean; isLast: boolean };

/** One row of a grouped card. It draws its own part of the card, so it suits a virtualised list. */
export function PanelRow({ isFirst, isLast, children, ...props }: PanelRowProps): ReactNode {
  return (
    <View
      {...props}
      className={`bg-card px-4 ${isFirst ? 'rounded-t-xl' : ''} ${isLast ? 'rounded-b-xl' : ''}`}
    >
      {!isFirst && <Divider />}
      {children}
    </View>
  );
}

type PanelListProps<Item> = {
  accessibleName: string;
  items: readonly Item[];
  getKey(item: Item, index: number): string | number;
  renderItem(item: Item, index: number): ReactNode;
};

export function PanelList<Item>({
  accessibleName,
  items,
  getKey,
  renderItem,
}: PanelListProps<Item>): ReactNode {
  return (
    <View role="list" aria-label={accessibleName}>
      {items.map((item, index) => (
        <PanelRow
          key={getKey(item, index)}
          role="listitem"
          isFirst={index === 0}
          isLast={index === items.length - 1}
        >
          {renderItem(item, index)}
        </PanelRow>
      ))}
    </View>
  );
}

export function Divider(): ReactNode {
  return <View className="h-px bg-line" />;
}
