import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { afterAll, expect, it } from 'vitest';
import { dropDatabase } from '../../dev/databases.ts';
import { generateDatabaseUrl } from '../support/databases.ts';

const REPOSITORY_DIRECTORY = path.resolve(import.meta.dirname, '../../..');
const inputDirectory = mkdtempSync(path.join(tmpdir(), 'holgabun-fees-'));
const databaseUrl = generateDatabaseUrl();

afterAll(async () => {
  rmSync(inputDirectory, { recursive: true });
  await dropDatabase(databaseUrl);
});

function runImport(fileText) {
  const filePath = path.join(inputDirectory, 'fees.csv');
  writeFileSync(filePath, fileText);
  const relativePath = path.relative(REPOSITORY_DIRECTORY, filePath);
  return spawnSync('npm', ['run', 'import:fees', '--', relativePath, '--district', '11680'], {
    cwd: REPOSITORY_DIRECTORY,
    env: { ...process.env, DATABASE_URL: databaseUrl },
    encoding: 'utf8',
  });
}

it('imports a file at a relative path into a database that does not exist yet', () => {
  const result = runImport('품목,규격,수수료\n쇼파,3인용,7000\n의자,1인용,2000');

  expect(result).toMatchObject({
    status: 0,
    stdout: expect.stringContaining('11680 서울특별시 강남구: 2 rows, fees sum to 9,000 KRW'),
  });
});

it('fails with the names of unknown columns', () => {
  const result = runImport('물건,값\n의자,2000');

  expect(result).toMatchObject({
    status: 1,
    stderr: expect.stringContaining('the columns are 1 "물건", 2 "값"'),
  });
});
