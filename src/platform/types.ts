/** `undetermined` means that the system prompt has not been shown yet. */
export type PermissionStatus = 'granted' | 'denied' | 'undetermined';

export type Unsubscribe = () => void;

/** An image file on the phone, with its size in pixels. */
export interface LocalImage {
  uri: string;
  width: number;
  height: number;
}
