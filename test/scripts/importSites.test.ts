import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, truncateSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { getRepositoryPath } from '../../scripts/repositoryPath';
import { readSourceFile } from '../../scripts/siteImport/readSourceFile';
import { getWorkerPortOffset } from '../support/workerPortOffset';

const directory = mkdtempSync(path.join(tmpdir(), 'import-sites-'));

afterAll(() => rmSync(directory, { recursive: true }));

function writeCsv(contents) {
  const filePath = path.join(directory, 'sites.csv');
  writeFileSync(filePath, contents);
  return filePath;
}

function runDryRun(contents) {
  return spawnSync(
    process.execPath,
    ['--import', 'tsx', 'scripts/importSites.ts', writeCsv(contents), '--dry-run'],
    {
      cwd: getRepositoryPath(),
      env: { ...process.env, PORT_OFFSET: String(getWorkerPortOffset()) },
      encoding: 'utf8',
    },
  );
}

describe('--dry-run', () => {
  it('prints accepted sites on stdout and the summary on stderr', () => {
    const { status, stdout, stderr } = runDryRun('\uFEFFname,lat,lng,depth\nTest Reef,1,2,18\nT3,3,4,');

    expect(status).toBe(0);
    expect(JSON.parse(stdout)).toMatchObject({
      name: 'Test Reef',
      lat: 1,
      lng: 2,
      maxDepthM: 18,
      source: 'seeded',
    });
    expect(stderr).toMatch(/Skipped row 3 "T3".*\nAccepted 1 of 2 rows/);
  });

  it('exits with status 1 when no row is accepted', () => {
    expect(runDryRun('name,lat,lng\n')).toMatchObject({
      status: 1,
      stdout: '',
      stderr: expect.stringContaining('has no site to import'),
    });
  });
});

describe('readSourceFile', () => {
  it('rejects text that is not UTF-8', () => {
    const filePath = writeCsv(Buffer.from('name,lat,lng\nCafé Wall,1,2', 'latin1'));

    expect(() => readSourceFile(filePath)).toThrow(/sites\.csv: .*utf-8/);
  });

  it('rejects a file over 200 MB', () => {
    const filePath = writeCsv('');
    truncateSync(filePath, 201 * 1024 * 1024);

    expect(() => readSourceFile(filePath)).toThrow('limit of 200 MB');
  });
});
