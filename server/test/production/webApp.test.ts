import {afterAll, expect, test} from 'vitest';
import {startProductionStack} from '../support/productionStack';

const stack = await startProductionStack();
afterAll(stack.stop);

const fetchPath = (path, headers = {}) => fetch(stack.origin + path, {headers});

async function fetchMainBundle() {
  const html = await (await fetchPath('/')).text();
  return fetchPath(html.match(/src="([^"]+\/index-[^"]+)"/)[1], {'accept-encoding': 'gzip'});
}

test('a deep link gets the index page, which is never cached unchecked', async () => {
  const response = await fetchPath('/leagues/any?tab=standings');
  expect(await response.text()).toContain('<title>Pinnie</title>');
  expect(response.headers.get('cache-control')).toBe('no-cache');
});

test('the content security policy allows only own scripts', async () => {
  expect((await fetchPath('/')).headers.get('content-security-policy')).toContain(
    "script-src 'self';",
  );
});

test('bundles are compressed', async () => {
  expect((await fetchMainBundle()).headers.get('content-encoding')).toBe('gzip');
});

test('bundles are cached as immutable', async () => {
  expect((await fetchMainBundle()).headers.get('cache-control')).toContain('immutable');
});

test.each(['/api/unknown', '/_expo/static/js/web/missing.js'])(
  '%s is a 404, not the index page',
  async path => {
    const response = await fetchPath(path);
    expect([response.status, await response.json()]).toEqual([
      404,
      {message: "We couldn't find that page."},
    ]);
  },
);

test('an unchanged API response is a 304', async () => {
  const etag = (await fetchPath('/api/health')).headers.get('etag');
  expect((await fetchPath('/api/health', {'if-none-match': etag})).status).toBe(304);
});
