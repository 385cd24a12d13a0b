// Builds the web app as a release would, but with the dev/ services, and serves it on a port.
import { execFileSync } from 'node:child_process';
import { createRequire } from 'node:module';

const OUTPUT = '.cache/built';
const cli = createRequire(import.meta.url).resolve('expo/bin/cli');
const env = {
  ...process.env,
  APP_SERVICES: 'dev/services/index.ts',
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
};

const expo = (...args) => execFileSync(process.execPath, [cli, ...args], { env, stdio: 'inherit' });

expo('export', '--platform', 'web', '--output-dir', OUTPUT);
expo('serve', OUTPUT, '--port', process.argv[2]);
