export interface SystemLinks {
  /** Opens this app's page in the system settings. */
  openAppSettings(): Promise<void>;
  /** Opens a web, store or `tel:` address in the app that handles it. */
  openUrl(url: string): Promise<void>;
}
