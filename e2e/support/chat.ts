import {joinChat} from '../../server/test/support/chat';
import {getInput} from './locators';

export const getMessageLog = page => page.getByRole('log', {name: 'Messages'});

export const getMessage = (page, body) => getMessageLog(page).getByText(body, {exact: true});

export const getComposer = page => getInput(page, 'Message');

export async function sendWithEnter(page, text) {
  await getComposer(page).fill(text);
  await getComposer(page).press('Enter');
}

/** Creates a team of two, with the captain on a socket that has joined its chat. */
export async function createTeamChat(campus) {
  const team = await campus.createTeam('Ants', {size: 2});
  const [captain, player] = team.members;
  const captainChat = await joinChat(captain, team);
  return {team, captain, player, captainChat, chatPath: `/messages/${captainChat.channelId}`};
}
