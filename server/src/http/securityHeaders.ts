import helmet from 'helmet';
import type {Api} from './api';

/** Uses helmet directly, because Fastify's plugin parses the policy again for each request. */
export function registerSecurityHeaders(server: Api, publicUrl: string): void {
  const setHeaders = helmet({
    crossOriginResourcePolicy: {policy: 'same-site'},
    contentSecurityPolicy: {
      directives: {
        connectSrc: ["'self'", 'blob:', 'data:', publicUrl.replace(/^http/, 'ws')],
        fontSrc: ["'self'"],
        imgSrc: ["'self'", 'blob:', 'data:'],
        styleSrc: ["'self'", "'unsafe-inline'"],
        upgradeInsecureRequests: null,
      },
    },
  });
  server.addHook('onRequest', (request, reply, done) => {
    setHeaders(request.raw, reply.raw, () => done());
  });
}
