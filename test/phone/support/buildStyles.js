// Metro has Tailwind compile the classes for a phone. Jest does the same, once for all its workers.
const { execFileSync } = require('node:child_process');

module.exports = () => {
  const tailwind = require.resolve('tailwindcss/lib/cli');
  process.env.PHONE_CSS = execFileSync(process.execPath, [tailwind, '--input', 'global.css'], {
    env: { ...process.env, NATIVEWIND_OS: 'ios' },
    encoding: 'utf8',
    stdio: 'pipe',
  });
};
