import { useBottomSheetModal } from '@gorhom/bottom-sheet';
import type { PropsWithChildren, ReactNode } from 'react';
import { Modal } from 'react-native';

/** `Modal` gives an open sheet the dialog role, a focus trap, and closing with Escape. */
export function SheetContainer({ children }: PropsWithChildren): ReactNode {
  const { dismiss } = useBottomSheetModal();
  return (
    <Modal transparent aria-labelledby="sheet-title" onRequestClose={() => dismiss()}>
      {children}
    </Modal>
  );
}
