export * from './hooks';
export * from './selectors';
export { MAX_PAGE_COUNT } from './slices/scanDraftSlice';
export type { SessionNotice } from './slices/sessionSlice';
export { StoreProvider } from './StoreProvider';
export { submitReceipt } from './thunks/billingThunks';
export {
  deleteDocument,
  editAccount,
  editDocument,
  removeScan,
} from './thunks/editThunks';
export { requestNotificationPermission } from './thunks/notificationThunks';
export * from './thunks/scanDraftThunks';
export {
  deleteAccount,
  requestEmailCode,
  signInWithApple,
  signInWithEmailCode,
  signOut,
} from './thunks/sessionThunks';
export * from './thunks/submitScan';
export { refreshGuides, syncAll } from './thunks/syncThunks';
export * from './usePageImage';
