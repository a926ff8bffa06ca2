import path from 'node:path';

/** Returns the absolute path of `segments`, which are relative to the repository root. */
export function getRepositoryPath(...segments: string[]): string {
  return path.resolve(__dirname, '..', ...segments);
}
