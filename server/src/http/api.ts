import type {IncomingMessage, Server, ServerResponse} from 'node:http';
import type {FastifyBaseLogger, FastifyInstance} from 'fastify';
import type {YupTypeProvider} from './validation';
import type {Session, Viewer} from './viewer';

export type Api = FastifyInstance<
  Server,
  IncomingMessage,
  ServerResponse,
  FastifyBaseLogger,
  YupTypeProvider
>;

/** `account` needs a token; `member`, the default, also a school; `admin` also the admin role. */
type AccessLevel = 'public' | 'account' | 'member' | 'admin';

declare module 'fastify' {
  interface FastifyContextConfig {
    access?: AccessLevel;
  }

  interface FastifyRequest {
    /** Set unless the route's access level is `public`. */
    session: Session;
    /** Set when the route's access level is `member` or `admin`. */
    viewer: Viewer;
  }
}
