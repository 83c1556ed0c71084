import { useRuntime } from '../runtime/RuntimeProvider';
import type { Settings } from '../store/settings';
import { useStoreValue } from './useStoreValue';

/** Returns one remembered setting and its setter. */
export function useSetting<Key extends keyof Settings>(
  key: Key,
): [Settings[Key], (value: Settings[Key]) => void] {
  const { settings } = useRuntime().stores;
  return [useStoreValue('settings', key), (value) => settings.setState({ [key]: value })];
}
