import {InvalidArgumentError} from 'commander';
import {expect, test} from 'vitest';
import {
  parseDomain,
  parseEmail,
  parseIssuer,
  parseName,
  parseTimeZone,
} from '../../src/schools/cli/optionParsers';

test.each([
  ['  Lakeside   University ', 'Lakeside University', parseName],
  [' @Student.Uni.EDU ', 'student.uni.edu', parseDomain],
  [' Director+rec@Uni.edu', 'director@uni.edu', parseEmail],
  ['america/new york', 'America/New_York', parseTimeZone],
  ['utc', 'UTC', parseTimeZone],
  [' https://login.example.edu ', 'https://login.example.edu', parseIssuer],
])('%j is normalized to %j', (input, expected, parseOption) => {
  expect(parseOption(input)).toBe(expected);
});

test.each([
  ['  ', parseName],
  ['https://uni.edu', parseDomain],
  ['uni.edu/sports', parseDomain],
  ['me@uni.edu', parseDomain],
  ['*.uni.edu', parseDomain],
  ['uni', parseDomain],
  ['director', parseEmail],
  ['EST', parseTimeZone],
  ['America/Boston', parseTimeZone],
  ['http://login.example.edu', parseIssuer],
  ['login.example.edu', parseIssuer],
])('%j is rejected', (input, parseOption) => {
  expect(() => parseOption(input)).toThrow(InvalidArgumentError);
});
