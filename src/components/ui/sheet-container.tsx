import { useBottomSheetModal } from '@gorhom/bottom-sheet';
import { useEffect, type PropsWithChildren, type ReactNode } from 'react';
import { BackHandler, StyleSheet, View } from 'react-native';

/** Makes an open sheet modal, and closes it with Android's back button. */
export function SheetContainer({ children }: PropsWithChildren): ReactNode {
  const { dismiss } = useBottomSheetModal();

  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => dismiss());
    return () => subscription.remove();
  }, [dismiss]);

  return (
    <View aria-modal onAccessibilityEscape={() => dismiss()} style={StyleSheet.absoluteFill}>
      {children}
    </View>
  );
}
