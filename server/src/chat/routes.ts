import type {RouteContext} from '../context';
import type {Api} from '../http/api';

export function registerChatRoutes(_api: Api, _context: RouteContext): void {}
