import { createTestServices } from './testServices';

export async function seedFiles(...paths: string[]) {
  const { bucket } = createTestServices();
  await Promise.all(
    paths.map((path) => bucket.file(path).save('jpeg', { resumable: false, validation: false })),
  );
}

/** Returns the path of every file in the bucket, sorted. */
export async function listFilePaths() {
  const [files] = await createTestServices().bucket.getFiles();
  return files.map((file) => file.name).sort();
}
