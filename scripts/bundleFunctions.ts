import { existsSync } from 'node:fs';
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { pick } from 'es-toolkit';
import { build } from 'esbuild';

import functionsManifest from '../functions/package.json';
import { getRepositoryPath } from './repositoryPath';

/** Packages that Cloud Functions installs. All other imports, `core` included, are inlined. */
const EXTERNAL_PACKAGES = ['firebase-admin', 'firebase-functions', '@neaps/tide-database'] as const;

/**
 * Bundles `entryPath` into `outputDirectory` as a Cloud Functions source directory.
 * Returns false, and writes nothing, when the directory already holds the same bundle.
 */
export async function bundleFunctions(entryPath: string, outputDirectory: string): Promise<boolean> {
  const { outputFiles } = await build({
    absWorkingDir: getRepositoryPath(),
    entryPoints: [entryPath],
    bundle: true,
    platform: 'node',
    format: 'cjs',
    target: 'node20',
    external: [...EXTERNAL_PACKAGES],
    write: false,
    logLevel: 'silent',
  });
  const manifest = {
    private: true,
    main: 'index.js',
    dependencies: pick(functionsManifest.dependencies, EXTERNAL_PACKAGES),
  };

  await mkdir(outputDirectory, { recursive: true });
  const changes = await Promise.all([
    writeFileIfChanged(path.join(outputDirectory, 'package.json'), JSON.stringify(manifest, null, 2)),
    writeFileIfChanged(path.join(outputDirectory, 'index.js'), outputFiles.map(({ text }) => text).join('')),
  ]);
  return changes.includes(true);
}

async function writeFileIfChanged(filePath: string, content: string): Promise<boolean> {
  if (existsSync(filePath) && (await readFile(filePath, 'utf8')) === content) return false;
  await writeFile(filePath, content);
  return true;
}
