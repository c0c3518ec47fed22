export interface FilePart {
  uri: string;
  name: string;
  /** MIME type. */
  type: string;
}

export interface Multipart {
  /** Adds the local file at `file.uri` to `formData`, in the form that the HTTP stack sends. */
  appendFile(
    formData: FormData,
    fieldName: string,
    file: FilePart,
  ): Promise<void>;
}
