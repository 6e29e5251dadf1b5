import type {RouteContext} from '../context';
import type {Api} from '../http/api';

export function registerFreeAgentRoutes(_api: Api, _context: RouteContext): void {}
