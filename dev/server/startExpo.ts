import {spawn, type ChildProcess} from 'node:child_process';
import {createRequire} from 'node:module';
import {DEV_PORTS} from '../ports';

export function startExpo({lan}: {lan: boolean}): ChildProcess {
  const cliPath = createRequire(import.meta.url).resolve('expo/bin/cli');
  return spawn(
    process.execPath,
    [cliPath, 'start', '--port', String(DEV_PORTS.app), lan ? '--lan' : '--localhost'],
    {
      cwd: new URL('..', import.meta.url),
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
