import type {ServerFrame} from '@pinnie/contract/frames';
import type {Resource} from '@pinnie/contract/resources';
import {chunk} from 'es-toolkit';
import {sql} from 'kysely';
import type {Database} from '../db/database';

export const EVENT_CHANNEL = 'pinnie_events';

// NOTIFY fails at 8,000 bytes; 100 user ids leave half of that for the frame.
const USERS_PER_EVENT = 100;
const RESOURCES_PER_FRAME = 50;

export type Audience = {schoolId: string} | {userIds: string[]};

/** A message to every server process. It carries ids rather than long text. */
export type ServerEvent =
  | {type: 'frame'; audience: Audience; frame: ServerFrame}
  /** Without `sessionId`, every session of the user has ended. */
  | {type: 'sessionEnded'; userId: string; sessionId?: string}
  | {type: 'messagePosted'; channelId: string; messageId: string}
  | {type: 'messageDeleted'; channelId: string; messageId: string};

/** Inside a transaction, the events are delivered only if it commits. */
export async function publishEvents(db: Database, events: ServerEvent[]): Promise<void> {
  const payloads = events.map(event => JSON.stringify(event));
  await sql`select pg_notify(${EVENT_CHANNEL}, payload) from unnest(${payloads}::text[]) payload`.execute(
    db,
  );
}

function splitAudience(audience: Audience): Audience[] {
  if ('schoolId' in audience) {
    return [audience];
  }
  return chunk(audience.userIds, USERS_PER_EVENT).map(userIds => ({userIds}));
}

export function publishFrames(
  db: Database,
  audience: Audience,
  frames: ServerFrame[],
): Promise<void> {
  return publishEvents(
    db,
    splitAudience(audience).flatMap(part =>
      frames.map(frame => ({type: 'frame', audience: part, frame})),
    ),
  );
}

/** Tells the open apps of `audience` to refetch `resources`. */
export function publishChange(
  db: Database,
  audience: Audience,
  resources: Resource[],
): Promise<void> {
  return publishFrames(
    db,
    audience,
    chunk(resources, RESOURCES_PER_FRAME).map(part => ({type: 'changed', resources: part})),
  );
}
