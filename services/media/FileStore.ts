export interface DownloadRequest {
  /** Absolute URL. */
  url: string;
  /** Sent as `Authorization: Bearer`. */
  accessToken: string;
}

/** One user's durable JPEG and PNG files (photos, signatures, logo), keyed by media id. */
export interface FileStore {
  /** Takes over the temporary image at `sourceUri`, a file or data URI. Durable on resolve. */
  storeFile(mediaId: string, sourceUri: string): Promise<void>;
  hasFile(mediaId: string): Promise<boolean>;
  /** Returns a URI for an image view, or null if absent. It changes between launches. */
  getDisplayUri(mediaId: string): Promise<string | null>;
  /** Returns a base64 data URI for printing, or null if absent. */
  readDataUri(mediaId: string): Promise<string | null>;
  /** Returns the value for `formData.append('file', part)`, or null if absent. */
  getUploadPart(mediaId: string): Promise<Blob | null>;
  /** Stores the response body. Rejects, and stores nothing, unless all of a 2xx body arrives. */
  downloadFile(mediaId: string, request: DownloadRequest): Promise<void>;
  /** Does nothing if the file is absent. */
  deleteFile(mediaId: string): Promise<void>;
  /** Deletes every file of this store and none of another scope. */
  eraseAll(): Promise<void>;
}

/** Opens the store of one `scope`, such as a user id. `scope` must be a valid directory name. */
export type OpenFileStore = (scope: string) => FileStore;
