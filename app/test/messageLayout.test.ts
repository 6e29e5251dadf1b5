import {getMessageLayout} from '../src/scenes/conversation/messageLayout';
import {buildMessage, buildTeammateMessage} from './support/communityFixtures';

// Timestamps without an offset are in the device's time zone.
const previous = buildMessage({id: '1', createdAt: '2027-03-09T23:50'});
const followUp = buildMessage({id: '2', createdAt: '2027-03-09T23:55'});

test("an author's messages within five minutes form one group", () => {
  expect(getMessageLayout(previous, {next: followUp}).endsGroup).toBe(false);
  expect(getMessageLayout(followUp, {previous}).startsGroup).toBe(false);
});

test.each([
  ['another author', buildTeammateMessage({id: '2', createdAt: '2027-03-09T23:51'}), undefined],
  ['a gap over five minutes', buildMessage({id: '2', createdAt: '2027-03-09T23:56'}), undefined],
  ['the first unread message', followUp, '2'],
])('%s starts a group', (_description, message, firstUnreadId) => {
  expect(getMessageLayout(message, {previous}, firstUnreadId).startsGroup).toBe(true);
});

test('local midnight starts a day and a group', () => {
  const message = buildMessage({id: '3', createdAt: '2027-03-10T00:00'});
  expect(getMessageLayout(message, {previous: followUp})).toMatchObject({
    startsDay: true,
    startsGroup: true,
  });
});
