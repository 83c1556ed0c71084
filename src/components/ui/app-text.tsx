import { memo, type ReactNode } from 'react';
import { Text, type TextProps, type TextStyle } from 'react-native';

import type { ColorName } from '../../theme/colors';

const VARIANT_CLASSES = {
  /** In pixels: as in a navigation bar, it must leave room for the content and the keyboard. */
  screenTitle: 'font-bold text-[28px]/[34px] tracking-[-0.5px]',
  title: 'font-bold text-28 tracking-[-0.5px]',
  heading: 'font-semibold text-20',
  headline: 'font-semibold text-17',
  label: 'font-semibold text-16',
  body: 'font-regular text-16',
  detail: 'font-regular text-14',
  detailMedium: 'font-medium text-14',
  caption: 'font-regular text-12',
  captionStrong: 'font-semibold text-12',
  priceLarge: 'font-bold text-34 tracking-[-1px]',
  priceMedium: 'font-bold text-28 tracking-[-0.75px]',
  priceSmall: 'font-bold text-22 tracking-[-0.5px]',
  priceInline: 'font-bold text-16',
};

export const TABULAR_FIGURES: TextStyle = { fontVariant: ['tabular-nums'] };

export type AppTextProps = Omit<TextProps, 'style'> & {
  variant?: keyof typeof VARIANT_CLASSES;
  color?: ColorName;
  'aria-level'?: number;
};

/** Memoised, because most of a screen's text is unchanged when the screen re-renders. */
export const AppText = memo(function AppText({
  variant = 'body',
  color = 'text',
  className = '',
  ...props
}: AppTextProps): ReactNode {
  return (
    <Text
      {...props}
      className={`${VARIANT_CLASSES[variant]} text-${color} ${className}`}
      style={variant.startsWith('price') ? TABULAR_FIGURES : undefined}
    />
  );
});
