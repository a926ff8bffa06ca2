/**
 * Keeps the photo of a draft across restarts. A draft stores the file name and never the URI,
 * because iOS moves the app's directory on each update.
 */
export interface DraftFileStore {
  /** Copies the file at `sourceUri` out of the cache, and returns the copy's file name. */
  saveFile(sourceUri: string): Promise<string>;
  /** Returns null when the file no longer exists. */
  getFileUri(fileName: string): string | null;
  deleteFile(fileName: string): Promise<void>;
  /** Also deletes the cached copies of every picked photo. */
  deleteAllFiles(): Promise<void>;
}
