import type {
  Store,
  ThunkAction,
  ThunkDispatch,
  UnknownAction,
} from '@reduxjs/toolkit';

import type { PlatformServices } from '../platform';
import type { Repositories } from '../repositories/createRepositories';
import type { SerialRunner } from '../utils/serialRunner';
import type { AccountState } from './slices/accountSlice';
import type { DeviceState } from './slices/deviceSlice';
import type { DocumentsState } from './slices/documentsSlice';
import type { EditQueueState } from './slices/editQueueSlice';
import type { GuidesState } from './slices/guidesSlice';
import type { ScanDraftState } from './slices/scanDraftSlice';
import type { SessionState } from './slices/sessionSlice';
import type { SyncState } from './slices/syncSlice';

export interface RootState {
  account: AccountState;
  device: DeviceState;
  documents: DocumentsState;
  editQueue: EditQueueState;
  guides: GuidesState;
  scanDraft: ScanDraftState;
  session: SessionState;
  sync: SyncState;
}

export interface ThunkDependencies {
  platform: PlatformServices;
  repositories: Repositories;
  /** Orders edits and refreshes, so an older response never replaces a newer one. */
  runSerially: SerialRunner;
  showMessage(message: string): void;
}

export type AppThunk<Result = Promise<void>> = ThunkAction<
  Result,
  RootState,
  ThunkDependencies,
  UnknownAction
>;

export type AppDispatch = ThunkDispatch<
  RootState,
  ThunkDependencies,
  UnknownAction
>;

export type AppStore = Store<RootState> & { dispatch: AppDispatch };
