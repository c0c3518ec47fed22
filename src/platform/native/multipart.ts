import type { Multipart } from '../multipart';

export const multipart: Multipart = {
  // React Native's XMLHttpRequest streams a `{ uri, name, type }` part from disk.
  async appendFile(formData, fieldName, file) {
    formData.append(fieldName, file);
  },
};
