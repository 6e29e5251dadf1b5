import type {ChatClientFrame, ChatServerFrame} from './chat';
import type {PushNotification} from './notifications';
import type {Resource} from './resources';

/** An `error` frame repeats the `requestId` of the frame that it refuses. */
export type ClientFrame = {requestId?: string} & (
  {type: 'ping'} | {type: 'ack'; id: string} | ChatClientFrame
);

export type ServerFrame =
  | {type: 'pong'}
  | {type: 'resync'}
  | {type: 'error'; message: string; requestId?: string}
  | {type: 'game'; gameId: string; leagueId: string; teamIds: string[]}
  | {type: 'changed'; resources: Resource[]}
  | ({type: 'notification'} & PushNotification)
  | ChatServerFrame;
