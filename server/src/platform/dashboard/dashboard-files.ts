import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import fastifyStatic from '@fastify/static';
import type { FastifyInstance, FastifyReply } from 'fastify';
import { createContentSecurityPolicy } from './content-security-policy.ts';

const BASE_PATH = '/dashboard';
// Next.js puts a content hash or the build id in the path of each file in this directory.
const IMMUTABLE_DIRECTORY = path.join('_next', 'static');

function setFileHeaders(reply: FastifyReply, filePath: string): void {
  const isImmutable = filePath.includes(IMMUTABLE_DIRECTORY);
  reply.header('cache-control', isImmutable ? 'public, max-age=31536000, immutable' : 'no-cache');
  if (filePath.endsWith('.html')) {
    // Read for each request, so that the hashes follow an export that is rebuilt in place.
    reply.header(
      'content-security-policy',
      createContentSecurityPolicy(readFileSync(filePath, 'utf8')),
    );
  }
}

/** Registers nothing when the dashboard has not been built into `exportDirectory`. */
export function registerDashboardFiles(fastify: FastifyInstance, exportDirectory: string): void {
  if (!existsSync(exportDirectory)) {
    return;
  }
  fastify.get(BASE_PATH, (_request, reply) => reply.redirect(`${BASE_PATH}/`));
  fastify.register(
    async (dashboard) => {
      await dashboard.register(fastifyStatic, {
        root: exportDirectory,
        redirect: true,
        cacheControl: false,
        setHeaders: setFileHeaders,
      });
      dashboard.setNotFoundHandler((_request, reply) => reply.status(404).sendFile('404.html'));
    },
    { prefix: BASE_PATH },
  );
}
