import AsyncStorage from '@react-native-async-storage/async-storage';
import * as v from 'valibot';
import { create, type StoreApi, type UseBoundStore } from 'zustand';

/** The format of every user-data entry. Raising it requires a migration and a fixture of the old format. */
const FORMAT_VERSION = 1;

interface PersistedStoreOptions<State> {
  key: string;
  /** Must accept `{}`, which gives the default state. */
  schema: v.GenericSchema<unknown, State>;
  /** Extracts what it can from an entry that `schema` rejects. Without it, such an entry gives the default state. */
  recoverState?: (text: string) => State;
}

export type PersistedStore<State> = UseBoundStore<StoreApi<State>> & {
  /** Reads the stored state. Rejects when the storage cannot be read, and then nothing is ever written. */
  load(): Promise<void>;
  /** Resolves when the changes made so far have been written or have failed. */
  flush(): Promise<void>;
};

/** The save function of each entry whose last write failed, by storage key. */
export const useFailedWrites = create<Record<string, () => Promise<void>>>(() => ({}));

export function retryFailedWrites(): void {
  for (const save of Object.values(useFailedWrites.getState())) void save();
}

function clearFailedWrite(key: string): void {
  if (key in useFailedWrites.getState()) {
    useFailedWrites.setState(({ [key]: _cleared, ...others }) => others, true);
  }
}

function serializeState(state: unknown): string {
  return JSON.stringify({ version: FORMAT_VERSION, state });
}

/**
 * Creates a store that writes itself on every change, but only after it has been read.
 * An entry that could not be read in full is copied to `<key>.backup` before it is first overwritten.
 */
export function createPersistedStore<State>(options: PersistedStoreOptions<State>): PersistedStore<State> {
  const { key, schema, recoverState } = options;
  const defaultState = v.parse(schema, {});
  const entrySchema = v.pipe(v.string(), v.parseJson(), v.object({ state: schema }));
  const store = create<State>(() => defaultState);
  let isLoaded = false;
  let backupText: string | null = null;
  let lastWrite = Promise.resolve();

  function parseEntry(text: string): State {
    const entry = v.safeParse(entrySchema, text);
    return entry.success ? entry.output.state : (recoverState?.(text) ?? defaultState);
  }

  async function loadState(): Promise<void> {
    isLoaded = false;
    const text = await AsyncStorage.getItem(key);
    const state = text === null ? defaultState : parseEntry(text);
    backupText = text === serializeState(state) ? null : text;
    store.setState(state, true);
    clearFailedWrite(key);
    isLoaded = true;
  }

  async function writeState(): Promise<void> {
    try {
      if (backupText !== null) await AsyncStorage.setItem(`${key}.backup`, backupText);
      backupText = null;
      await AsyncStorage.setItem(key, serializeState(store.getState()));
      clearFailedWrite(key);
    } catch {
      useFailedWrites.setState({ [key]: writeState });
    }
  }

  store.subscribe(() => {
    if (isLoaded) lastWrite = writeState();
  });

  return Object.assign(store, { load: loadState, flush: () => lastWrite });
}
