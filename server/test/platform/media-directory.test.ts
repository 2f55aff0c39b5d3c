import { existsSync } from 'node:fs';
import { mkdir, readdir, rename } from 'node:fs/promises';
import { Logger } from '@nestjs/common';
import { expect, it, vi } from 'vitest';
import { MediaStorage } from '../../src/platform/media/media-storage.service.ts';
import { JobsService } from '../../src/platform/queue/jobs.service.ts';
import { requestDeletion, runJobsAfterDays } from '../support/account-deletion.ts';
import { createResident } from '../support/accounts.ts';
import { createApplicant } from '../support/partners.ts';
import { createImage, uploadPhoto } from '../support/photos.ts';
import { createDedicatedTestContext, startReplica } from '../support/test-context.ts';

const testContext = createDedicatedTestContext({ logLevel: 'silent' });

async function runWithoutMediaDirectory(action) {
  const { mediaDirectory } = testContext.config;
  await rename(mediaDirectory, `${mediaDirectory}-moved`);
  try {
    return await action();
  } finally {
    await rename(`${mediaDirectory}-moved`, mediaDirectory);
  }
}

it('creates the media directory on the first start', async () => {
  const mediaDirectory = `${testContext.config.mediaDirectory}/first-start`;

  await startReplica(testContext, { mediaDirectory });

  expect(existsSync(mediaDirectory)).toBe(true);
});

it('leaves no temporary file after a failed write', async () => {
  const outputDirectory = `${testContext.config.mediaDirectory}/photos/ab`;
  await mkdir(`${outputDirectory}/ab-directory`, { recursive: true });
  const key = { collection: 'photos', fileName: 'ab-directory' };

  const writePromise = testContext.application.get(MediaStorage).writeFile(key, Buffer.from('a'));

  await expect(writePromise).rejects.toThrow('EISDIR');
  expect(await readdir(outputDirectory)).toEqual(['ab-directory']);
});

it('retries a purge that ran while the media directory was missing', async () => {
  vi.spyOn(Logger.prototype, 'error').mockReturnValue();
  const applicant = await createApplicant(testContext);
  await requestDeletion(applicant);
  testContext.clock.moveTo('2027-02-06T10:00:00+09:00');
  const { scheduledJobs } = testContext.application.get(JobsService);
  await runWithoutMediaDirectory(
    scheduledJobs.find(({ name }) => name === 'purge_deleted_accounts').run,
  );

  await runJobsAfterDays(testContext, 1);

  const fileNames = await readdir(testContext.config.mediaDirectory, { recursive: true });
  expect(fileNames.filter((fileName) => fileName.endsWith('.enc'))).toEqual([]);
});

it('fails readiness when it starts without the directory of stored photos', async () => {
  await uploadPhoto(await createResident(testContext));

  const response = await runWithoutMediaDirectory(async () => {
    const replica = await startReplica(testContext);
    return replica.apiClient.get('/health');
  });

  expect(response.status).toBe(503);
});

it('fails readiness when it starts on an empty mount point', async () => {
  await uploadPhoto(await createResident(testContext));
  const mediaDirectory = `${testContext.config.mediaDirectory}/mount-point`;
  await mkdir(mediaDirectory);
  const replica = await startReplica(testContext, { mediaDirectory });

  await replica.application.get(MediaStorage).requireStoredFiles();

  expect((await replica.apiClient.get('/health')).status).toBe(503);
});

it('refuses an upload while the media directory is missing', async () => {
  const { apiClient } = await createResident(testContext);
  const bytes = await createImage().jpeg().toBuffer();

  const response = await runWithoutMediaDirectory(() =>
    apiClient.uploadFile('/photos', bytes, 'sofa.jpg'),
  );

  expect(response.body.code).toBe('SERVICE_UNAVAILABLE');
});
