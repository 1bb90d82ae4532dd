import { Mutex } from 'async-mutex';
import type { z } from 'zod';
import { createStore, type StoreApi } from 'zustand';
import { readUserData, writeValue } from '@/services/storage.service';

export type ReadonlyStore<State> = Omit<StoreApi<State>, 'setState'>;

export interface PersistedStore<State> extends ReadonlyStore<State> {
  /** Writes to disk before changing the state. A failed write rejects and changes nothing. */
  update: (getNextState: (state: State) => State) => Promise<void>;
}

/** zustand's `persist` does not fit: it changes the state before the write has succeeded. */
export async function loadPersistedStore<State>(
  key: string,
  schema: z.ZodType<State>,
  defaultState: NoInfer<State>,
): Promise<PersistedStore<State>> {
  const storedState = await readUserData(key, schema);
  const store = createStore(() => storedState ?? defaultState);
  const writeMutex = new Mutex();

  return {
    ...store,
    update: (getNextState) =>
      writeMutex.runExclusive(async () => {
        const nextState = getNextState(store.getState());
        await writeValue(key, nextState);
        store.setState(nextState, true);
      }),
  };
}
