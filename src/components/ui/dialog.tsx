import { BlurView } from 'expo-blur';
import type { ReactNode } from 'react';
import { Keyboard, Modal, ScrollView, StyleSheet } from 'react-native';
import { create } from 'zustand';

import { ActionButton, type ButtonVariant } from './action-button';
import { AppText } from './app-text';
import { Panel } from './panel';

type Dialog = {
  title: string;
  message: string;
  acceptLabel: string;
  acceptVariant?: ButtonVariant;
  declineLabel?: string;
};

/** `dismissed` is Android's back button or the Escape key. */
type DialogAnswer = 'accepted' | 'declined' | 'dismissed';

type OpenDialog = Dialog & { resolve(answer: DialogAnswer): void };

const useDialogStore = create<{ dialog: OpenDialog | null }>(() => ({ dialog: null }));

function closeDialog(answer: DialogAnswer): void {
  useDialogStore.getState().dialog?.resolve(answer);
  useDialogStore.setState({ dialog: null });
}

export function showDialog(dialog: Dialog): Promise<DialogAnswer> {
  closeDialog('dismissed');
  Keyboard.dismiss();
  return new Promise((resolve) => useDialogStore.setState({ dialog: { ...dialog, resolve } }));
}

export async function askToConfirm(dialog: Dialog): Promise<boolean> {
  return (await showDialog({ declineLabel: 'Cancel', ...dialog })) === 'accepted';
}

/** Renders the dialog of `showDialog`. The root layout mounts it once. */
export function DialogHost(): ReactNode {
  const { dialog } = useDialogStore();
  if (!dialog) return null;
  return (
    <Modal transparent aria-label={dialog.title} onRequestClose={() => closeDialog('dismissed')}>
      <BlurView intensity={15} tint="dark" style={StyleSheet.absoluteFill} />
      <ScrollView
        className="bg-scrim"
        contentContainerClassName="grow items-center justify-center px-5 py-16"
      >
        <Panel className="w-full max-w-[400px] gap-2 p-5">
          <AppText role="heading" variant="heading">
            {dialog.title}
          </AppText>
          <AppText selectable color="muted" className="pb-3">
            {dialog.message}
          </AppText>
          <ActionButton
            label={dialog.acceptLabel}
            variant={dialog.acceptVariant}
            onPress={() => closeDialog('accepted')}
          />
          {dialog.declineLabel ? (
            <ActionButton
              label={dialog.declineLabel}
              variant="neutral"
              onPress={() => closeDialog('declined')}
            />
          ) : null}
        </Panel>
      </ScrollView>
    </Modal>
  );
}
