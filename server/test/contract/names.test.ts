import {isSameName, normalizeName} from '@pinnie/contract/names';
import {expect, test} from 'vitest';

test.each([
  ['  NET   results ', 'Net Results'],
  ['Équipe', 'equipe'],
  ['Søren’s Straße', "soren's strasse"],
  ['Night\u200b Owls', 'Night Owls'],
  ['ＦＣ　東京', 'FC 東京'],
  ['СПАРТАК', 'Спартак'],
  ['ΑΕΤΟΣ', 'Αετός'],
])('%j and %j are the same name', (first, second) => {
  expect(isSameName(first, second)).toBe(true);
});

test.each([
  ['Team 1', 'Team 2'],
  ['猛虎队', '飞龙队'],
  ['バス', 'パス'],
  ['काम', 'कम'],
  ['🔥🔥', '🌊🌊'],
])('%j and %j are different names', (first, second) => {
  expect(isSameName(first, second)).toBe(false);
});

test('a capitalized Greek prefix matches its word', () => {
  expect(normalizeName('Κώστας')).toContain(normalizeName('ΚΩΣ'));
});
