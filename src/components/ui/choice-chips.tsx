import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from './app-text';
import { Checkable } from './checkable';

type ChoiceChipsProps<Value> = {
  accessibleName: string;
  options: readonly Value[];
  selected: Value | undefined;
  getLabel(value: Value): string;
  onSelect(value: Value): void;
  /** For a parent that scrolls horizontally. */
  isSingleRow?: boolean;
};

/** A radio group drawn as pills. */
export function ChoiceChips<Value extends string | number>({
  accessibleName,
  options,
  selected,
  getLabel,
  onSelect,
  isSingleRow = false,
}: ChoiceChipsProps<Value>): ReactNode {
  return (
    <View
      role="radiogroup"
      aria-label={accessibleName}
      className={`flex-row gap-2 ${isSingleRow ? '' : 'flex-wrap'}`}
    >
      {options.map((option) => (
        <Checkable
          key={option}
          role="radio"
          isChecked={option === selected}
          onPress={() => onSelect(option)}
          className={`min-h-11 grow items-center justify-center rounded-full px-4 py-1 active:opacity-60 ${option === selected ? 'bg-text' : 'bg-card'}`}
        >
          <AppText variant="detailMedium" color={option === selected ? 'page' : 'text'}>
            {getLabel(option)}
          </AppText>
        </Checkable>
      ))}
    </View>
  );
}
