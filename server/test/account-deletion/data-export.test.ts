import { expect, it, onTestFinished, vi } from 'vitest';
import { PhotosService } from '../../src/platform/media/photos.service.ts';
import { getSuccessBody } from '../support/api-client.ts';
import { createReservation } from '../support/share.ts';
import { createTestContext, silenceLog, startReplica } from '../support/test-context.ts';

const testContext = createTestContext();

/** Each text starts with its number. The messages are a microsecond apart. */
async function createUserWithMessages(messageCount) {
  const { owner, threadId } = await createReservation(testContext);
  await testContext.dataSource.query(
    `INSERT INTO chat_messages (id, "threadId", "senderId", text, "photoIds", "sequenceNo", "sentAt")
     SELECT gen_random_uuid(), $1, $2, rpad(number::text, 1000, '가'), '{}', 10 + number,
       now() + number * interval '1 microsecond'
     FROM generate_series(1, $3) number`,
    [threadId, owner.id, messageCount],
  );
  return owner;
}

function startDownload({ baseUrl }, { token }) {
  return fetch(`${baseUrl}/me/export`, { headers: { authorization: `Bearer ${token}` } });
}

it.each([0, 50, 60])('exports each of %i messages once, oldest first', async (messageCount) => {
  const user = await createUserWithMessages(messageCount);

  const { sections } = await getSuccessBody(user.apiClient.get('/me/export'));

  expect(sections.chatMessages.map(({ text }) => Number.parseInt(text))).toEqual(
    Array.from({ length: messageCount }, (_, index) => index + 1),
  );
});

it('holds no database connection while clients do not read', async () => {
  const user = await createUserWithMessages(5000);
  const replica = await startReplica(testContext, { databasePoolSize: 2 });
  const downloads = await Promise.all([startDownload(replica, user), startDownload(replica, user)]);
  onTestFinished(() => Promise.all(downloads.map(({ body }) => body.cancel())));

  const response = await replica.apiClient
    .withHeaders({ authorization: `Bearer ${user.token}` })
    .get('/me');

  expect(response.status).toBe(200);
});

it('breaks the download when a section fails', async () => {
  silenceLog(testContext);
  const user = await createUserWithMessages(1);
  vi.spyOn(testContext.application.get(PhotosService), 'exportRecords').mockRejectedValue(
    new Error('connection lost'),
  );

  const download = startDownload(testContext, user).then((response) => response.text());

  await expect(download).rejects.toThrow('terminated');
});
