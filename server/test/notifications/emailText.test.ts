import {expect, test} from 'vitest';
import {createCampus} from '../support/campus';
import {expireEmailDelay} from '../support/expireEmailDelay';
import {startTestServer} from '../support/testServer';

const server = await startTestServer();
const campus = await createCampus(server);

/** Returns the email that tells the captain of Bees about a new game against `teamName`. */
async function receiveGameEmail(teamName) {
  const league = await campus.createSeason([teamName, 'Bees']);
  const {email} = league.teams.Bees.captain;
  await league.postGame(teamName, 'Bees');
  await expireEmailDelay(server.db);
  return {email, mail: await server.smtp.waitForMail(email)};
}

test.each([
  ['<b>Ants</b> & "Co"', '<b>Ants</b> & "Co"'],
  ['Équipe 猛虎 🔥', 'Équipe 猛虎 🔥'],
  ['Ants\r\n.\r\nQUIT', 'Ants . QUIT'],
])('the team name %j stays plain text', async (teamName, expectedName) => {
  const expectedText = `New game: ${expectedName} vs Bees at Field 1`;

  const {mail} = await receiveGameEmail(teamName);

  expect(mail).toMatchObject({
    subject: expectedText,
    text: expect.stringContaining(expectedText),
    html: false,
  });
});

test('a line break in a team name adds no header or recipient', async () => {
  const {email, mail} = await receiveGameEmail('Ants\r\nCc: x@example.edu');

  expect(mail.headers.has('cc')).toBe(false);
  expect(mail.recipients).toEqual([email]);
});

test('an encoded word in a team name is not decoded in the subject', async () => {
  const {mail} = await receiveGameEmail('=?utf-8?q?Forged?=');
  expect(mail.subject).toBe('New game: = ?utf-8?q?Forged?= vs Bees at Field 1');
});
