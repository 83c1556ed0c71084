import type { KeyboardEvent, ReactNode } from 'react';
import { Platform, Pressable, type PressableProps } from 'react-native';

type CheckableProps = Pick<PressableProps, 'className' | 'children'> & {
  role: 'radio' | 'switch';
  isChecked: boolean;
  onPress(): void;
};

/** A pressable radio or switch. */
export function Checkable({ isChecked, ...props }: CheckableProps): ReactNode {
  // react-native-web activates only buttons with the space bar.
  function handleKeyDown(event: KeyboardEvent): void {
    if (event.key !== ' ') return;
    event.preventDefault();
    props.onPress();
  }

  const browserProps = Platform.select<object>({ web: { onKeyDown: handleKeyDown } });
  return <Pressable {...props} {...browserProps} aria-checked={isChecked} />;
}
