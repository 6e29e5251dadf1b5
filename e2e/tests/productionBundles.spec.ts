import {readdirSync, readFileSync} from 'node:fs';
import path from 'node:path';
import {expect, test} from '@playwright/test';

// One string from each development stand-in. Strings survive minification.
const DEV_MARKERS = [
  'lakeside.example.edu',
  '/dev/sessions',
  '/dev/pushes',
  'local-device',
  'Night Owls',
  'maildev',
  'oidc-provider',
];

function readCode(directory) {
  const root = path.resolve(import.meta.dirname, '../..', directory);
  return readdirSync(root, {recursive: true})
    .filter(file => /\.(js|tsx?)$/.test(file))
    .map(file => readFileSync(path.join(root, file), 'utf8'))
    .join('\n');
}

const findMarkers = code => DEV_MARKERS.filter(marker => code.includes(marker));

test('each marker occurs in the development code', () => {
  expect(findMarkers(readCode('dev'))).toEqual(DEV_MARKERS);
});

for (const directory of [
  'server/dist',
  'app/dist',
  'app/dist-phones/_expo/static/js/ios',
  'app/dist-phones/_expo/static/js/android',
]) {
  test(`${directory} holds nothing from the development code`, () => {
    const code = readCode(directory);
    expect(code.includes('/auth/session'), 'the bundle was read').toBe(true);
    expect(findMarkers(code)).toEqual([]);
  });
}
