import type {Database} from './db/database';
import type {Mailer} from './mailer';
import type {EventListener} from './realtime/eventListener';
import type {FrameRouter} from './realtime/frameRouter';
import type {SocketRegistry} from './realtime/socketRegistry';
import type {ServerSettings} from './settings';

/** What each feature's routes receive. */
export interface RouteContext {
  db: Database;
  mailer: Mailer;
  settings: ServerSettings;
  events: EventListener;
  sockets: SocketRegistry;
  frames: FrameRouter;
}
