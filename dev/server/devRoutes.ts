import {startSignInSchema} from '@pinnie/contract/accounts';
import {createSession} from '@pinnie/server/src/accounts/sessions';
import type {Database} from '@pinnie/server/src/db/database';
import type {Api} from '@pinnie/server/src/http/api';
import {NotFoundError} from '@pinnie/server/src/http/errors';
import type {RecordedSend} from './recordingPushGateway';

export function registerDevRoutes(server: Api, db: Database, sends: RecordedSend[]): void {
  server.get('/dev/pushes', () => sends);

  server.post('/dev/sessions', {schema: {body: startSignInSchema}}, async ({body}) => {
    const user = await db
      .selectFrom('users')
      .select('id')
      .where('email', '=', body.email)
      .executeTakeFirstOrThrow(() => new NotFoundError('test login'));
    return {token: await createSession(db, user.id)};
  });
}
