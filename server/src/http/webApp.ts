import path from 'node:path';
import fastifyStatic from '@fastify/static';
import type {Api} from './api';
import {NotFoundError} from './errors';

// Expo puts a content hash in the name of every bundle and asset.
const HASHED_FILE_PATTERN = /[0-9a-f]{32}/;

/** Serves the exported web app from `directory`, and its index page for every deep link. */
export async function serveWebApp(server: Api, directory: string): Promise<void> {
  await server.register(fastifyStatic, {
    root: directory,
    wildcard: false,
    cacheControl: false,
    setHeaders: (reply, filePath) => {
      const isHashed = HASHED_FILE_PATTERN.test(path.basename(filePath));
      reply.header('cache-control', isHashed ? 'public, max-age=31536000, immutable' : 'no-cache');
    },
  });

  server.setNotFoundHandler((request, reply) => {
    const [pathname = ''] = request.url.split('?');
    if (request.method !== 'GET' || path.extname(pathname)) {
      throw new NotFoundError('page');
    }
    return reply.sendFile('index.html');
  });
}
