import AsyncStorage from '@react-native-async-storage/async-storage';
import { create, type Mutate, type StoreApi, type UseBoundStore } from 'zustand';
import { createJSONStorage, persist, type PersistOptions } from 'zustand/middleware';

type PersistedStore<State> = UseBoundStore<
  Mutate<StoreApi<State>, [['zustand/persist', Partial<State>]]>
>;

/**
 * Creates a store that is kept on the phone. Startup loads it with `persist.rehydrate()`.
 * A change to the stored shape needs a higher `version` and a tested `migrate`.
 */
export function createPersistedStore<State extends object>(
  initialState: State,
  options: PersistOptions<State, Partial<State>> & { version: number },
): PersistedStore<State> {
  return create<State>()(
    persist<State, [], [], Partial<State>>(() => initialState, {
      storage: createJSONStorage(() => AsyncStorage),
      skipHydration: true,
      ...options,
    }),
  );
}
