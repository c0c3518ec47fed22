import type { Multipart } from '../../src/platform';
import { readBlob } from './temporaryFiles';

export const multipart: Multipart = {
  async appendFile(formData, fieldName, { uri, name, type }) {
    formData.append(fieldName, new File([await readBlob(uri)], name, { type }));
  },
};
