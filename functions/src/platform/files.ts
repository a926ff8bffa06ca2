import type { ProjectServices } from '../services';

const PAGE_SIZE = 100;

/** Deletes every file whose path starts with `prefix`. A file that a concurrent trigger deletes is no error. */
export async function deleteFiles(services: ProjectServices, prefix: string): Promise<void> {
  while (true) {
    const [files] = await services.bucket.getFiles({ prefix, maxResults: PAGE_SIZE, autoPaginate: false });
    if (files.length === 0) return;
    await Promise.all(files.map((file) => file.delete({ ignoreNotFound: true })));
  }
}
