import type {FastifyBaseLogger} from 'fastify';
import type {RouteContext} from '../context';

export type AccountContext = RouteContext & {log: FastifyBaseLogger};
