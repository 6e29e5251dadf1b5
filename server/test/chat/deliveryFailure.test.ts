import {sql} from 'kysely';
import {expect, test} from 'vitest';
import {createCampus} from '../support/campus';
import {joinChat} from '../support/chat';
import {startTestServer} from '../support/testServer';

const server = await startTestServer();
const campus = await createCampus(server);

test('a failed delivery tells the joined sockets to refetch the channel', async () => {
  const team = await campus.createTeam('Ants');
  const chat = await joinChat(team.captain, team);
  // Delivery selects this column, and posting does not.
  await sql`alter table users rename photo_url to renamed_column`.execute(server.db);

  await chat.sendMessage('Hello');

  await expect
    .poll(() => chat.listFrames({type: 'changed'}).flatMap(frame => frame.resources))
    .toContainEqual({type: 'Messages', id: chat.channelId});
});
