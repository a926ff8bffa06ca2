import type { DraftFileStore } from '@reefcall/app/src/services/draftFiles/draftFileStore';

/** Keeps the source URI of each file in memory, and copies nothing. */
export class FakeDraftFileStore implements DraftFileStore {
  readonly urisByFileName = new Map<string, string>();

  saveFile = async (sourceUri: string): Promise<string> => {
    const fileName = `${Math.random().toString(36).slice(2)}.jpg`;
    this.urisByFileName.set(fileName, sourceUri);
    return fileName;
  };

  getFileUri = (fileName: string): string | null => this.urisByFileName.get(fileName) ?? null;

  deleteFile = async (fileName: string): Promise<void> => {
    this.urisByFileName.delete(fileName);
  };

  deleteAllFiles = async (): Promise<void> => this.urisByFileName.clear();
}
