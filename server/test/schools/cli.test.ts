import {execFile} from 'node:child_process';
import {fileURLToPath} from 'node:url';
import {expect, test} from 'vitest';
import {listDomains} from '../../src/schools/domains';
import {findSchoolByName} from '../../src/schools/listSchools';
import {createCampus} from '../support/campus';
import {startTestServer} from '../support/testServer';

const CLI_PATH = fileURLToPath(new URL('../../cli.ts', import.meta.url));

const server = await startTestServer();

function runCommand(command, options = {}) {
  const args = Object.entries(options).flatMap(([name, values]) =>
    [values].flat().flatMap(value => [`--${name}`, value]),
  );
  const env = {...process.env, DATABASE_URL: server.databaseUrl};
  return new Promise(resolve => {
    execFile(
      process.execPath,
      ['--import', 'tsx', CLI_PATH, command, ...args],
      {env},
      (error, stdout, stderr) => resolve({exitCode: error?.code ?? 0, stdout, stderr}),
    );
  });
}

function expectOneLineError({exitCode, stderr}, expectedText) {
  expect(stderr.trim().split('\n')).toEqual([expect.stringContaining(expectedText)]);
  expect(exitCode).toBe(1);
}

test('list-schools shows the normalized input of add-school', async () => {
  await runCommand('add-school', {
    name: ' Pine  College ',
    domain: ['Pine.example.edu', '@pine.example.edu', 'student.pine.example.edu'],
    'time-zone': 'america/chicago',
    admin: 'Director@Pine.example.edu',
  });

  expect((await runCommand('list-schools')).stdout).toContain(
    [
      'Pine College',
      '  Time zone  America/Chicago',
      '  Domain     pine.example.edu (emailed codes)',
      '  Domain     student.pine.example.edu (emailed codes)',
      '  Admin      director@pine.example.edu',
    ].join('\n'),
  );
});

test("add-school creates nothing when the admin is outside the school's domains", async () => {
  const result = await runCommand('add-school', {
    name: 'Oak College',
    domain: 'oak.example.edu',
    'time-zone': 'UTC',
    admin: 'director@example.org',
  });

  expectOneLineError(result, "not at one of the school's domains");
  expect(await findSchoolByName(server.db, 'Oak College')).toBeUndefined();
});

test('edit-school changes the name and time zone', async () => {
  const {schoolName, admin} = await createCampus(server);

  await runCommand('edit-school', {
    school: schoolName.toUpperCase(),
    name: 'Elm College',
    'time-zone': 'Europe/Paris',
  });

  expect(await admin.get('/me')).toMatchObject({
    schoolName: 'Elm College',
    schoolTimeZone: 'Europe/Paris',
  });
});

test('edit-school adds and removes domains', async () => {
  const {schoolName: school, schoolId, domain} = await createCampus(server);

  await runCommand('edit-school', {school, 'add-domain': [`a.${domain}`, `b.${domain}`]});
  await runCommand('edit-school', {school, 'remove-domain': `a.${domain}`});

  expect(await listDomains(server.db, schoolId)).toEqual([`b.${domain}`, domain]);
});

test('edit-school keeps the last domain at which an admin can sign in', async () => {
  const {schoolName: school, domain} = await createCampus(server);

  expectOneLineError(
    await runCommand('edit-school', {school, 'remove-domain': domain}),
    'no admin could sign in',
  );
});

test("edit-school refuses another school's name", async () => {
  const {schoolName: school} = await createCampus(server);
  const {schoolName: name} = await createCampus(server);

  expectOneLineError(await runCommand('edit-school', {school, name}), 'already exists');
});

test('appoint-admin promotes an existing player', async () => {
  const {schoolName: school, createUser} = await createCampus(server);
  const player = await createUser();

  await runCommand('appoint-admin', {school, email: player.email});

  expect(await player.get('/me')).toMatchObject({isAdmin: true});
});

test('appoint-admin refuses a member of another school that shares the domain', async () => {
  const {schoolName: school} = await createCampus(server);
  const otherCampus = await createCampus(server);
  await runCommand('edit-school', {school, 'add-domain': otherCampus.domain});

  expectOneLineError(
    await runCommand('appoint-admin', {school, email: otherCampus.admin.email}),
    'belongs to another school',
  );
});

test('set-oidc refuses an issuer without a discovery document', async () => {
  const {domain} = await createCampus(server);

  expectOneLineError(
    await runCommand('set-oidc', {domain, issuer: server.origin, 'client-id': 'pinnie'}),
    'discovery failed',
  );
});

test.each([
  ['edit-school', {school: 'Nowhere', name: 'Somewhere'}, 'No school is named Nowhere'],
  ['edit-school', {school: 'Nowhere', 'time-zone': 'Eastern'}, 'Expected an IANA time zone'],
  ['edit-school', {school: 'Nowhere'}, 'Pass at least one of'],
  ['remove-oidc', {domain: 'example.org'}, 'has no OpenID Connect provider'],
])('%s %j fails with one line', async (command, options, expectedText) => {
  expectOneLineError(await runCommand(command, options), expectedText);
});
