import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

/** Sets the page's title while the calling screen has focus. */
export function usePageTitle(title: string): void {
  useFocusEffect(
    useCallback(() => {
      document.title = `${title} · Gooivol`;
    }, [title]),
  );
}
