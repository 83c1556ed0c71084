import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import { useRef, type ReactNode, type RefObject } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { COLUMN_MAX_WIDTH } from '../../theme/layout';
import { ActionButton } from './action-button';
import { AppText } from './app-text';
import { SheetContainer } from './sheet-container';

export type SheetRef = RefObject<BottomSheetModal | null>;

/** Call `present` on the ref's value to open the sheet. */
export function useSheetRef(): SheetRef {
  return useRef<BottomSheetModal>(null);
}

// The library's own backdrop, background and handle announce themselves as controls.
function Backdrop(props: BottomSheetBackdropProps): ReactNode {
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
    />
  );
}

function Surface({ style }: BottomSheetBackgroundProps): ReactNode {
  return <View style={style} className="rounded-t-3xl border-t border-line bg-page" />;
}

function Handle(): ReactNode {
  return (
    <View className="items-center py-2">
      <View className="h-1 w-8 rounded-full bg-greyDot" />
    </View>
  );
}

type SheetProps = { sheetRef: SheetRef; title: string; children: ReactNode };

export function Sheet({ sheetRef, title, children }: SheetProps): ReactNode {
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  return (
    <BottomSheetModal
      ref={sheetRef}
      topInset={insets.top + 16}
      style={{ marginHorizontal: Math.max(0, (width - COLUMN_MAX_WIDTH) / 2) }}
      containerComponent={SheetContainer}
      backdropComponent={Backdrop}
      backgroundComponent={Surface}
      handleComponent={Handle}
      keyboardBlurBehavior="restore"
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <View className="gap-3 px-4" style={{ paddingBottom: insets.bottom + 20 }}>
          <View className="flex-row items-center justify-between gap-3 px-1">
            <AppText id="sheet-title" role="heading" variant="heading" className="shrink">
              {title}
            </AppText>
            <ActionButton label="Done" variant="link" onPress={() => sheetRef.current?.dismiss()} />
          </View>
          {children}
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}
