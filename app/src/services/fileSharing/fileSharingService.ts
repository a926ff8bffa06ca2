export interface TextFile {
  /** A name with an extension and no directory, such as `logbook.csv`. */
  fileName: string;
  mimeType: string;
  content: string;
}

export interface FileSharingService {
  /** Opens the share sheet with `file`, and resolves when the sheet closes. */
  shareFile(file: TextFile): Promise<void>;
}
