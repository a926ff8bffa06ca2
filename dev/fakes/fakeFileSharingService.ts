import type { FileSharingService, TextFile } from '@reefcall/app/src/services/fileSharing/fileSharingService';

export class FakeFileSharingService implements FileSharingService {
  readonly sharedFiles: TextFile[] = [];

  shareFile = async (file: TextFile): Promise<void> => {
    this.sharedFiles.push(file);
  };
}
