import { useBottomSheetModal } from '@gorhom/bottom-sheet';
import type { PropsWithChildren, ReactNode } from 'react';
import { Modal, View } from 'react-native';

/** `Modal` gives an open sheet the dialog role, a focus trap, and closing with Escape. */
export function SheetContainer({ children }: PropsWithChildren): ReactNode {
  const { dismiss } = useBottomSheetModal();
  return (
    <Modal transparent aria-labelledby="sheet-title" onRequestClose={() => dismiss()}>
      {/* Takes the initial focus. Focusing a control that is still off screen would shift the sheet. */}
      <View tabIndex={-1} className="flex-1 outline-none">
        {children}
      </View>
    </Modal>
  );
}
