import { useEffect, type ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RoundButton } from '../ui/round-button';
import { Screen, ScreenHeader } from '../ui/screen';
import { hideToast } from '../ui/toast';
import { goBack } from './navigate';

type TaskScreenProps = { title: string; children: ReactNode };

/** A screen for typing, with a Close button. Its content ends above the keyboard or home bar. */
export function TaskScreen({ title, children }: TaskScreenProps): ReactNode {
  const insets = useSafeAreaInsets();
  // A toast from the previous screen would cover the form's controls.
  useEffect(hideToast, []);
  return (
    // Android draws edge to edge and does not resize the window, so it needs padding as iOS does.
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={{ flex: 1 }}
    >
      <Screen pageTitle={title}>
        <ScreenHeader title={title}>
          <RoundButton icon="close" accessibleName="Close" onPress={goBack} />
        </ScreenHeader>
        <View className="flex-1" style={{ paddingBottom: insets.bottom }}>
          {children}
        </View>
      </Screen>
    </KeyboardAvoidingView>
  );
}
