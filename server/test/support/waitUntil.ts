import {setTimeout as sleep} from 'node:timers/promises';

/** Polls `probe` until it returns a truthy value, and resolves to that value. */
export async function waitUntil(description, probe, timeoutMs = 15_000) {
  const deadline = Date.now() + timeoutMs;
  while (Date.now() < deadline) {
    const value = await probe();
    if (value) {
      return value;
    }
    await sleep(10);
  }
  throw new Error(`Timed out after ${timeoutMs} ms waiting for ${description}`);
}
