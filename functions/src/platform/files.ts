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

/** Resolves to false, and copies nothing, when no file exists at `sourcePath`. */
export async function copyFile(
  services: ProjectServices,
  sourcePath: string,
  destinationPath: string,
): Promise<boolean> {
  const source = services.bucket.file(sourcePath);
  const [exists] = await source.exists();
  if (exists) await source.copy(destinationPath);
  return exists;
}
