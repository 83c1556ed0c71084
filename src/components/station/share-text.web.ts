import { setStringAsync } from 'expo-clipboard';
import { Share } from 'react-native';

import { showDialog } from '../ui/dialog';

/** Where the browser has no share sheet, shows `message` and copies it. */
export async function shareText(message: string): Promise<void> {
  try {
    await Share.share({ message });
  } catch (error) {
    const wasCancelled = error instanceof DOMException && error.name === 'AbortError';
    if (wasCancelled) return;
    const wasCopied = await setStringAsync(message);
    const title = wasCopied ? 'Copied, ready to paste' : 'Copy this to share it';
    await showDialog({ title, message, acceptLabel: 'Done' });
  }
}
