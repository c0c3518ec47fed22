import { configureStore } from '@reduxjs/toolkit';

import type { AppConfig, PlatformServices } from '../platform';
import { createRepositories } from '../repositories/createRepositories';
import { createSerialRunner } from '../utils/serialRunner';
import {
  persistDocumentsSlice,
  persistSlice,
} from './persistence/persistSlice';
import { accountSlice } from './slices/accountSlice';
import { deviceSlice } from './slices/deviceSlice';
import { editQueueSlice } from './slices/editQueueSlice';
import { guidesSlice } from './slices/guidesSlice';
import { scanDraftSlice } from './slices/scanDraftSlice';
import { sessionSlice } from './slices/sessionSlice';
import { syncSlice } from './slices/syncSlice';
import { clearDeletedAccount, expireSession } from './thunks/sessionThunks';
import type { AppStore, ThunkDependencies } from './types';

export function createStore(
  platform: PlatformServices,
  config: AppConfig,
  showMessage: (message: string) => void,
): AppStore {
  const dependencies: ThunkDependencies = {
    platform,
    repositories: createRepositories(config.apiUrl, platform, {
      onSessionExpired: () => store.dispatch(expireSession()),
      onAccountDeleted: () => store.dispatch(clearDeletedAccount()),
    }),
    runSerially: createSerialRunner(),
    showMessage,
  };
  const reducer = {
    account: persistSlice(accountSlice),
    device: deviceSlice.reducer,
    documents: persistDocumentsSlice(),
    editQueue: persistSlice(editQueueSlice),
    guides: persistSlice(guidesSlice),
    scanDraft: scanDraftSlice.reducer,
    session: sessionSlice.reducer,
    sync: syncSlice.reducer,
  };
  const store: AppStore = configureStore({
    reducer,
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument: dependencies },
        // Both checks traverse every cached document on every action.
        immutableCheck: false,
        serializableCheck: false,
      }),
  });
  return store;
}
