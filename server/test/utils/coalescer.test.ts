import {expect, test} from 'vitest';
import {createCoalescer} from '../../src/utils/coalescer';

function createCounter() {
  let count = 0;
  return async () => ++count;
}

test('calls during a computation share the next one, not the running one', async () => {
  const coalesce = createCoalescer();
  const countRuns = createCounter();
  expect(
    await Promise.all([
      coalesce('a', countRuns),
      coalesce('a', countRuns),
      coalesce('a', countRuns),
    ]),
  ).toEqual([1, 2, 2]);
});

test('a finished computation is not reused', async () => {
  const coalesce = createCoalescer();
  const countRuns = createCounter();
  expect([await coalesce('a', countRuns), await coalesce('a', countRuns)]).toEqual([1, 2]);
});

test('a failed computation does not fail the calls that wait behind it', async () => {
  const coalesce = createCoalescer();
  const results = await Promise.allSettled([
    coalesce('a', () => Promise.reject(new Error('Failed'))),
    coalesce('a', async () => 'table'),
  ]);
  expect(results).toMatchObject([{status: 'rejected'}, {value: 'table'}]);
});
