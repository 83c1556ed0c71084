import { useEffect, type ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { create } from 'zustand';

import { MS_PER_SECOND } from '../../../domain/time';
import { CENTRED_COLUMN, FLOATING_SHADOW, useBottomClearance } from '../../theme/layout';
import { AppText } from './app-text';
import { useAnnouncement } from './use-announcement';

const TOAST_DURATION_MS = 7 * MS_PER_SECOND;

type ToastAction = { label: string; onPress(): void };

const useToastStore = create<{ toast: { message: string; action?: ToastAction } | null }>(() => ({
  toast: null,
}));

export function showToast(message: string, action?: ToastAction): void {
  useToastStore.setState({ toast: { message, action } });
}

export function hideToast(): void {
  useToastStore.setState({ toast: null });
}

/** Renders the toast of `showToast`. The root layout mounts it once. */
export function ToastHost(): ReactNode {
  const { toast } = useToastStore();
  const bottom = useBottomClearance();
  useAnnouncement(toast?.message);

  useEffect(() => {
    const timer = toast ? setTimeout(hideToast, TOAST_DURATION_MS) : undefined;
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    // The live region stays mounted, because a browser announces only changes within one.
    <View role="status" className="absolute px-4" style={[CENTRED_COLUMN, { bottom }]}>
      {toast && (
        <View
          className="min-h-13 flex-row items-center gap-3 rounded-2xl bg-text px-4"
          style={FLOATING_SHADOW}
        >
          <AppText variant="detailMedium" color="page" className="flex-1 py-3">
            {toast.message}
          </AppText>
          {toast.action && (
            <Pressable
              role="button"
              className="min-h-11 min-w-11 items-center justify-center active:opacity-60"
              onPress={() => {
                hideToast();
                toast.action?.onPress();
              }}
            >
              <AppText variant="label" color="wash">
                {toast.action.label}
              </AppText>
            </Pressable>
          )}
        </View>
      )}
    </View>
  );
}
