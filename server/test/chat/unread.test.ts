import {expect, test} from 'vitest';
import {createCampus} from '../support/campus';
import {findChannel, joinChat} from '../support/chat';
import {startTestServer} from '../support/testServer';

const server = await startTestServer();
const campus = await createCampus(server);

async function createChatWithThreeMessages() {
  const team = await campus.createTeam('Ants', {size: 2});
  const [author, reader] = team.members;
  const authorChat = await joinChat(author, team);
  for (const body of ['One', 'Two', 'Three']) {
    await authorChat.sendMessage(body);
  }
  await authorChat.waitForFrame({type: 'message', body: 'Three'});
  const markRead = messageId => reader.post(`/channels/${authorChat.channelId}/read`, {messageId});
  return {team, author, reader, authorChat, markRead};
}

test('a channel lists its last message and unread count', async () => {
  const {team, reader, authorChat} = await createChatWithThreeMessages();

  expect(await findChannel(reader, team)).toMatchObject({
    name: 'Ants',
    memberCount: 2,
    lastMessage: (await reader.get(authorChat.messagesPath)).at(-1),
    lastReadId: '0',
    unreadCount: 3,
  });
});

test("an author's own messages are not unread", async () => {
  const {team, author} = await createChatWithThreeMessages();
  expect(await findChannel(author, team)).toMatchObject({lastReadId: '3', unreadCount: 0});
});

test('the read marker never moves back', async () => {
  const {team, reader, markRead} = await createChatWithThreeMessages();
  await markRead('2');
  await markRead('1');
  expect(await findChannel(reader, team)).toMatchObject({lastReadId: '2', unreadCount: 1});
});

test('the read marker cannot pass the last message', async () => {
  const {team, reader, authorChat, markRead} = await createChatWithThreeMessages();
  await markRead('999');
  await authorChat.sendMessage('Four');
  expect(await findChannel(reader, team)).toMatchObject({lastReadId: '3', unreadCount: 1});
});

test("the read marker reaches the user's other devices", async () => {
  const {reader, markRead} = await createChatWithThreeMessages();
  const otherDevice = await reader.openSocket();
  await markRead('3');
  expect(await otherDevice.waitForFrame({type: 'channelRead'})).toMatchObject({lastReadId: '3'});
});

test('a deleted message is neither unread nor the last message', async () => {
  const {team, author, reader, authorChat} = await createChatWithThreeMessages();
  await author.delete(`${authorChat.messagesPath}/3`);
  expect(await findChannel(reader, team)).toMatchObject({
    lastMessage: {body: 'Two'},
    unreadCount: 2,
  });
});

test('a socket that joined nothing gets channelActivity in place of message', async () => {
  const {reader, authorChat} = await createChatWithThreeMessages();
  const connection = await reader.openSocket();

  await authorChat.sendMessage('Four');

  const {message} = await connection.waitForFrame({type: 'channelActivity'});
  expect(message).toMatchObject({id: '4', body: 'Four'});
  expect(connection.listFrames({type: 'message'})).toEqual([]);
});
