import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useRef } from 'react';

import { askToConfirm } from '../ui/dialog';

/** Asks before a form with typed text closes. Returns a function that lifts the guard. */
export function useDiscardGuard(hasTypedText: boolean, title: string): () => void {
  const navigation = useNavigation();
  const isLifted = useRef(false);

  usePreventRemove(hasTypedText, async ({ data }) => {
    const mayClose =
      isLifted.current ||
      (await askToConfirm({
        title,
        message: "It hasn't been saved.",
        acceptLabel: 'Discard',
        acceptVariant: 'danger',
        declineLabel: 'Keep editing',
      }));
    if (mayClose) navigation.dispatch(data.action);
  });

  return () => {
    isLifted.current = true;
  };
}
