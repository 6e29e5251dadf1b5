import {applyDeletion, applyMessage, applyReadMarker} from '../src/repositories/channelUpdates';
import {buildChannel, buildMessage} from './support/communityFixtures';

const channel = buildChannel({
  lastMessage: buildMessage({id: '5'}),
  lastReadId: '2',
  unreadCount: 3,
});

test('a message that the cached channel already counts is ignored', () => {
  expect(applyMessage(channel, buildMessage({id: '5'}))).toBe(channel);
});

test('a message that the read marker covers is not unread', () => {
  const markedChannel = applyReadMarker(channel, {lastReadId: '6'});
  expect(applyMessage(markedChannel, buildMessage({id: '6'})).unreadCount).toBe(0);
});

test('a read marker before the last message leaves the later ones unread', () => {
  expect(applyReadMarker(channel, {lastReadId: '4'}).unreadCount).toBe(1);
});

test('such a marker needs a refetch when an unread message was deleted', () => {
  expect(applyReadMarker({...channel, unreadCount: 2}, {lastReadId: '3'})).toBeNull();
});

test('an outdated read marker is ignored', () => {
  expect(applyReadMarker(channel, {lastReadId: '1'})).toBe(channel);
});

test('only the deletion of an unread message needs a refetch', () => {
  expect(applyDeletion(channel, {messageId: '2'})).toBe(channel);
  expect(applyDeletion(channel, {messageId: '3'})).toBeNull();
});
