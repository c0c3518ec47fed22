import type { TemporaryFiles } from '../../src/platform/native/imageCompressor';

export async function readBlob(uri: string): Promise<Blob> {
  const response = await fetch(uri);
  return response.blob();
}

export async function downloadSample(url: string): Promise<string> {
  return URL.createObjectURL(await readBlob(url));
}

/** In the browser, a temporary file is an object URL. */
export const temporaryFiles: TemporaryFiles = {
  getByteCount: async uri => (await readBlob(uri)).size,
  deleteFile: async uri => URL.revokeObjectURL(uri),
};
