// Runs `expo start` with any extra arguments. One server feeds both browsers and phones.
import { spawn } from 'node:child_process';
import { createRequire } from 'node:module';

const hasDisplay =
  process.platform !== 'linux' || Boolean(process.env.DISPLAY || process.env.WAYLAND_DISPLAY);

const env = {
  // The app needs no Expo account, and the CLI's online checks fail where there is no network.
  EXPO_OFFLINE: '1',
  // Otherwise the CLI tries to set up its desktop debugger.
  ...(hasDisplay ? {} : { EXPO_UNSTABLE_HEADLESS: '1' }),
  ...process.env,
};

const cli = createRequire(import.meta.url).resolve('expo/bin/cli');
const server = spawn(process.execPath, [cli, 'start', ...process.argv.slice(2)], {
  env,
  stdio: 'inherit',
});

for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => server.kill(signal));
server.on('exit', (code) => process.exit(code ?? 1));
