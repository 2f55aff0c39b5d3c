import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import createFastify from 'fastify';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { registerDashboardFiles } from '../../src/platform/dashboard/dashboard-files.ts';

const FILE_CONTENTS = {
  'index.html': '<script src="/dashboard/app.js"></script><script>alert(1)</script>',
  'orders/index.html': 'orders page',
  '404.html': 'not-found page',
  '_next/static/chunk.js': 'void 0;',
};

let exportDirectory;

function requestPath(url, directory = exportDirectory) {
  const fastify = createFastify();
  registerDashboardFiles(fastify, directory);
  return fastify.inject(url);
}

beforeAll(async () => {
  exportDirectory = await mkdtemp(path.join(tmpdir(), 'holgabun-dashboard-'));
  for (const [relativePath, content] of Object.entries(FILE_CONTENTS)) {
    const filePath = path.join(exportDirectory, relativePath);
    await mkdir(path.dirname(filePath), { recursive: true });
    await writeFile(filePath, content);
  }
});

afterAll(() => rm(exportDirectory, { recursive: true }));

it('serves a page under /dashboard', async () => {
  const response = await requestPath('/dashboard/orders/?status=paid');

  expect(response.body).toBe('orders page');
});

it.each([
  ['/dashboard', '/dashboard/'],
  ['/dashboard/orders?status=paid', '/dashboard/orders/?status=paid'],
])('redirects %s to %s', async (url, expectedLocation) => {
  const response = await requestPath(url);

  expect(response.headers.location).toBe(expectedLocation);
});

it("allows only the page's own inline script", async () => {
  const response = await requestPath('/dashboard/');

  expect(response.headers['content-security-policy'].split('; ')).toContain(
    "script-src 'self' 'sha256-bhHHL3z2vDgxUt0W3dWQOrprscmda2Y5pLsLg4GF+pI='",
  );
});

it.each([
  ['/dashboard/', 'no-cache'],
  ['/dashboard/_next/static/chunk.js', 'public, max-age=31536000, immutable'],
  ['/dashboard/_next/static/missing.js', 'no-cache'],
])('caches %s as %s', async (url, expectedCacheControl) => {
  const response = await requestPath(url);

  expect(response.headers['cache-control']).toBe(expectedCacheControl);
});

it('serves the not-found page for an unknown path', async () => {
  const response = await requestPath('/dashboard/unknown/');

  expect(response).toMatchObject({ statusCode: 404, body: 'not-found page' });
});

it('starts without an export', async () => {
  const response = await requestPath('/dashboard/', path.join(exportDirectory, 'missing'));

  expect(response.statusCode).toBe(404);
});
