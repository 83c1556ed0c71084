// The library's own mock is always open. This double opens and closes, without gestures.
import { createContext, use, useImperativeHandle, useState } from 'react';

export { Fragment as BottomSheetModalProvider } from 'react';
export {
  ScrollView as BottomSheetScrollView,
  TextInput as BottomSheetTextInput,
} from 'react-native';

const SheetContext = createContext(null);

export const useBottomSheetModal = () => use(SheetContext);

export function BottomSheetModal({ ref, containerComponent: Container, children }) {
  const [isOpen, setIsOpen] = useState(false);
  const [controls] = useState({
    present: () => setIsOpen(true),
    dismiss: () => {
      setIsOpen(false);
      return true;
    },
  });
  useImperativeHandle(ref, () => controls);
  return (
    <SheetContext value={controls}>{isOpen && <Container>{children}</Container>}</SheetContext>
  );
}
