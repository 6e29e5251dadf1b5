import {expect, test} from 'vitest';
import {createCampus} from '../support/campus';
import {startTestServer} from '../support/testServer';

const server = await startTestServer();
const campus = await createCampus(server);
const player = await campus.createUser('José Núñez');
for (const name of ['Søren O’Brien', 'Łukasz Nguyễn', 'Мария Ли', 'Joanna Smith', 'Zoe Annan']) {
  await campus.createUser(name);
}

async function searchNames(user, search) {
  const people = await user.get(`/users?${new URLSearchParams({search})}`);
  return people.map(person => person.displayName);
}

test.each([
  ['  JOSE   nunez ', ['José Núñez']],
  ['núñ jos', ['José Núñez']],
  ["soren o'brien", ['Søren O’Brien']],
  ['lukasz nguyen', ['Łukasz Nguyễn']],
  ['МАРИЯ', ['Мария Ли']],
  ['%', []],
  ['_', []],
  ['\u0000', []],
  ['', []],
])('the search %j finds %j', async (search, expectedNames) => {
  expect(await searchNames(player, search)).toEqual(expectedNames);
});

test('a match at the start of a word ranks first', async () => {
  expect(await searchNames(player, 'anna')).toEqual(['Zoe Annan', 'Joanna Smith']);
});

test("another school's students are not found", async () => {
  const otherCampus = await createCampus(server);

  expect(await searchNames(otherCampus.admin, 'jose')).toEqual([]);
});

test('only an admin receives emails', async () => {
  const expected = {id: player.id, displayName: 'José Núñez', photoUrl: null, isAdmin: false};

  expect(await player.get('/users?search=jose')).toEqual([expected]);
  expect(await campus.admin.get('/users?search=jose')).toEqual([
    {...expected, email: player.email},
  ]);
});

test('a search returns at most 20 people', async () => {
  await Promise.all(Array.from({length: 21}, () => campus.createUser('Sam Lee')));

  expect(await searchNames(player, 'sam lee')).toHaveLength(20);
});
