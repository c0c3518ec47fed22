import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Storage } from 'redux-persist';

import type { Document } from '../../api/types';
import { createSerialRunner } from '../../utils/serialRunner';
import type { DocumentsState } from '../slices/documentsSlice';

type DocumentIndex = Omit<DocumentsState, 'byId'> & { documentCount: number };

/**
 * Returns a redux-persist engine that keeps each document under its own key.
 * Android cannot read back a value over about 2 MB, and an edit rewrites one
 * document rather than all of them.
 */
export function createDocumentStorage(): Storage {
  const runSerially = createSerialRunner();
  let storedById: DocumentsState['byId'] = {};

  async function listDocumentKeys(indexKey: string): Promise<string[]> {
    const keys = await AsyncStorage.getAllKeys();
    return keys.filter(key => key.startsWith(`${indexKey}:`));
  }

  async function readState(indexKey: string): Promise<DocumentsState | null> {
    const rows = await AsyncStorage.multiGet(await listDocumentKeys(indexKey));
    const documents = rows.flatMap<Document>(([, json]) =>
      json === null ? [] : [JSON.parse(json)],
    );
    storedById = Object.fromEntries(
      documents.map(document => [document.id, document]),
    );
    const indexJson = await AsyncStorage.getItem(indexKey);
    if (indexJson === null) {
      return null;
    }
    const { documentCount, ...index }: DocumentIndex = JSON.parse(indexJson);
    // Without the ETag, the next refresh repairs an interrupted write.
    const etag = documents.length === documentCount ? index.etag : null;
    return { ...index, etag, byId: storedById };
  }

  async function writeState(
    indexKey: string,
    { byId, ...state }: DocumentsState,
  ): Promise<void> {
    const documents = Object.values(byId);
    const retainedKeys = new Set(
      documents.map(({ id }) => `${indexKey}:${id}`),
    );
    // Listed from storage, because `storedById` is empty after a failed read.
    const storedKeys = await listDocumentKeys(indexKey);
    const removedKeys = storedKeys.filter(key => !retainedKeys.has(key));
    const changedRows = documents
      .filter(document => document !== storedById[document.id])
      .map<[string, string]>(document => [
        `${indexKey}:${document.id}`,
        JSON.stringify(document),
      ]);
    const index: DocumentIndex = { ...state, documentCount: documents.length };
    if (removedKeys.length > 0) {
      await AsyncStorage.multiRemove(removedKeys);
    }
    await AsyncStorage.multiSet([
      ...changedRows,
      [indexKey, JSON.stringify(index)],
    ]);
    storedById = byId;
  }

  async function removeState(indexKey: string): Promise<void> {
    const documentKeys = await listDocumentKeys(indexKey);
    await AsyncStorage.multiRemove([indexKey, ...documentKeys]);
    storedById = {};
  }

  return {
    getItem: key => runSerially(() => readState(key)),
    setItem(key, stagedState: DocumentsState) {
      // redux-persist mutates `stagedState` for its next write.
      const state = { ...stagedState };
      return runSerially(() => writeState(key, state));
    },
    removeItem: key => runSerially(() => removeState(key)),
  };
}
