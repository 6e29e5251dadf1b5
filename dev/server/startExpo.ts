import {spawn, type ChildProcess} from 'node:child_process';
import {cpSync} from 'node:fs';
import {createRequire} from 'node:module';
import {DEV_PORTS} from '../ports';

const PROJECT_ROOT = new URL('..', import.meta.url);

export function startExpo({lan}: {lan: boolean}): ChildProcess {
  // Expo reads the web page's template only from inside the project that it serves.
  cpSync(new URL('../app/public', PROJECT_ROOT), new URL('public', PROJECT_ROOT), {
    recursive: true,
  });
  const cliPath = createRequire(import.meta.url).resolve('expo/bin/cli');
  return spawn(
    process.execPath,
    [cliPath, 'start', '--port', String(DEV_PORTS.app), lan ? '--lan' : '--localhost'],
    {
      cwd: PROJECT_ROOT,
      env: {
        ...process.env,
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        EXPO_UNSTABLE_HEADLESS: '1',
        BROWSER: 'none',
      },
      stdio: ['ignore', 'inherit', 'inherit'],
    },
  );
}
