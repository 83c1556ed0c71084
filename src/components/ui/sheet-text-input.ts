import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { cssInterop } from 'nativewind';
import type { ComponentType } from 'react';
import type { TextInputProps } from 'react-native';

/** Lifts its sheet above the keyboard. */
export const SheetTextInput: ComponentType<TextInputProps> = cssInterop(BottomSheetTextInput, {
  className: 'style',
});
