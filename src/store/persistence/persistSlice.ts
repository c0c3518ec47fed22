import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Reducer } from '@reduxjs/toolkit';
import {
  createMigrate,
  type MigrationManifest,
  type PersistConfig,
  persistReducer,
} from 'redux-persist';

import { documentsSlice, type DocumentsState } from '../slices/documentsSlice';
import { createDocumentStorage } from './documentStorage';

const CACHE_FORMAT_VERSION = 1;

/** By slice name, then by the version that each migration produces. */
const MIGRATIONS: Record<string, MigrationManifest> = {};

/** Stores `slice` under its own key, so one slice's size never endangers another. */
export function persistSlice<State>(
  slice: { name: string; reducer: Reducer<State> },
  overrides: Partial<PersistConfig<State>> = {},
): Reducer<State> {
  const config: PersistConfig<State> = {
    key: slice.name,
    storage: AsyncStorage,
    version: CACHE_FORMAT_VERSION,
    migrate: createMigrate(MIGRATIONS[slice.name] ?? {}),
    // After its default timeout, redux-persist overwrites the stored state with the initial one.
    timeout: 0,
    ...overrides,
  };
  return persistReducer(config, slice.reducer) as unknown as Reducer<State>;
}

export function persistDocumentsSlice(): Reducer<DocumentsState> {
  const overrides = {
    storage: createDocumentStorage(),
    serialize: false,
    deserialize: false,
  };
  return persistSlice(documentsSlice, overrides);
}
