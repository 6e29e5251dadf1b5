import compress from '@fastify/compress';
import cors from '@fastify/cors';
import etag from '@fastify/etag';
import rateLimit from '@fastify/rate-limit';
import websocket from '@fastify/websocket';
import {LIMITS} from '@pinnie/contract/limits';
import {fastify, LogController, type FastifyRequest} from 'fastify';
import type {ServerSettings} from '../settings';
import type {Api} from './api';
import {handleError} from './errorHandler';
import {BadRequestError, RateLimitError} from './errors';
import {registerSecurityHeaders} from './securityHeaders';
import {compileValidator, type YupTypeProvider} from './validation';

// Smaller bodies fit in TCP's initial congestion window, so compression saves no round trip.
const COMPRESSION_THRESHOLD_BYTES = 14 * 1024;

/** Omits the query string, which carries the session token on the socket route. */
function serializeRequest(request: FastifyRequest) {
  return {method: request.method, url: request.url.split('?')[0]};
}

export async function createHttpServer(settings: ServerSettings): Promise<Api> {
  const server = fastify({
    bodyLimit: LIMITS.requestBytes,
    trustProxy: settings.trustProxy,
    logController: new LogController({disableRequestLogging: true}),
    // @fastify/websocket logs the full URL of a misdirected upgrade as `path`.
    logger: {level: settings.logLevel, serializers: {req: serializeRequest}, redact: ['path']},
    frameworkErrors: (_error, request, reply) => {
      handleError(new BadRequestError('The address is malformed.'), request, reply);
    },
  }).withTypeProvider<YupTypeProvider>();

  server.setValidatorCompiler(compileValidator);
  server.setErrorHandler(handleError);
  // A keep-alive connection that was busy when shutdown began would otherwise hold it open.
  server.addHook('onSend', (_request, reply, _payload, done) => {
    if (!server.server.listening) {
      reply.header('connection', 'close');
    }
    done();
  });

  registerSecurityHeaders(server, settings.publicUrl);
  await server.register(cors, {
    origin: settings.allowedOrigins,
    methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
    maxAge: 3600,
  });
  await server.register(rateLimit, {
    global: false,
    errorResponseBuilder: (_request, {after}) =>
      new RateLimitError(`That's too many at once. Try again in ${after}.`),
  });
  await server.register(etag, {weak: true});
  await server.register(compress, {
    threshold: COMPRESSION_THRESHOLD_BYTES,
    globalDecompression: false,
  });
  await server.register(websocket, {options: {maxPayload: LIMITS.socketFrameBytes}});
  return server;
}
