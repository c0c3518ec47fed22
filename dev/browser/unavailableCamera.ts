import { useEffect } from 'react';

import type { Camera, ViewfinderProps } from '../../src/platform';

function Viewfinder({ onUnavailable }: ViewfinderProps): null {
  useEffect(() => onUnavailable(), [onUnavailable]);
  return null;
}

/** Behaves like a phone whose camera cannot start. */
export const unavailableCamera: Camera = {
  getPermissionStatus: async () => 'granted',
  requestPermission: async () => 'granted',
  Viewfinder,
};
