import { createStore, type Mutate, type StoreApi } from 'zustand';
import { createJSONStorage, persist, type StateStorage } from 'zustand/middleware';

const STORAGE_KEY_PREFIX = 'gooivol.';

/** `setState` returns a promise that resolves once the new state is on the device's storage. */
export type PersistedStore<State> = Mutate<StoreApi<State>, [['zustand/persist', Partial<State>]]>;

export type StoreDefinition<State> = {
  name: string;
  /** Increment it, and add `migrate`, when the stored shape changes. */
  version: number;
  initialState: State;
  /** Selects the part of the state that is stored. */
  partialize?(state: State): Partial<State>;
};

/** Rejects if `storage` cannot be read, so that defaults never overwrite the stored state. */
export function openPersistedStore<State>(
  storage: StateStorage,
  { name, initialState, ...options }: StoreDefinition<State>,
): Promise<PersistedStore<State>> {
  return new Promise((resolve, reject) => {
    const store = createStore<State>()(
      persist<State, [], [], Partial<State>>(() => initialState, {
        ...options,
        name: STORAGE_KEY_PREFIX + name,
        storage: createJSONStorage(() => storage),
        skipHydration: true,
        // A SyntaxError means a corrupt value, which no later read could recover either.
        onRehydrateStorage: () => (_state, error) =>
          error && !(error instanceof SyntaxError) ? reject(error) : resolve(store),
      }),
    );
    void store.persist.rehydrate();
  });
}
