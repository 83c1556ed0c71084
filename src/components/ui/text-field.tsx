import type { ComponentType, ReactNode } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';

import { AppText } from './app-text';
import { useAnnouncement } from './use-announcement';

type TextFieldProps = TextInputProps & {
  label: string;
  error?: string;
  /** A sheet needs its own input component to follow the keyboard. */
  InputComponent?: ComponentType<TextInputProps>;
};

export function TextField({
  label,
  error,
  InputComponent = TextInput,
  className = '',
  ...props
}: TextFieldProps): ReactNode {
  return (
    <View className={`gap-1 ${className}`}>
      <AppText variant="detailMedium" color="muted" className="px-1">
        {label}
      </AppText>
      <InputComponent
        {...props}
        aria-label={label}
        className={`min-h-13 rounded-xl border-2 bg-card px-4 font-regular text-[1.0625rem] text-text placeholder:text-grey web:outline-none ${error ? 'border-red' : 'border-card focus:border-accent'}`}
      />
      {error ? <FieldError message={error} /> : null}
    </View>
  );
}

export function FieldError({ message }: { message: string }): ReactNode {
  useAnnouncement(message);
  return (
    <AppText role="alert" variant="detailMedium" color="red" className="px-1">
      {message}
    </AppText>
  );
}
