// Builds the release bundles, and shows from their source maps that no dev or test code is in them.
import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import { join, sep } from 'node:path';

const PLATFORMS = ['ios', 'android', 'web'];
const OUTPUT = join('.cache', 'release');

function exportBundles(): void {
  const options = ['--platform', 'all', '--source-maps', '--output-dir', OUTPUT];
  // Hermes's compiler has no build for Linux on Arm.
  if (process.arch.startsWith('arm')) options.push('--no-bytecode');
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), 'export', ...options], {
    env: { ...process.env, NODE_ENV: 'production', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: 'inherit',
  });
}

/** Maps name a file by its full path, or by its path in the project after a slash. */
function projectPath(source: string): string {
  const root = process.cwd() + sep;
  const inside = source.startsWith(root) ? source.slice(root.length) : source;
  return inside.replaceAll(sep, '/').replace(/^\//, '');
}

function readBuilt(platform: string, names: RegExp): string[] {
  const folder = join(OUTPUT, '_expo', 'static', 'js', platform);
  return readdirSync(folder)
    .filter((file) => names.test(file))
    .map((file) => readFileSync(join(folder, file), 'utf8'));
}

const sourcesOf = (platform: string): string[] =>
  readBuilt(platform, /\.map$/)
    .flatMap((map): string[] => JSON.parse(map).sources)
    .map(projectPath);

/** Hermes's maps leave JSON out, so package.json is known by the line that runs this script. */
const holdsPackageJson = (platform: string): boolean =>
  readBuilt(platform, /\.(js|hbc)$/).some((bundle) => bundle.includes('scripts/check-release'));

function fail(message: string): void {
  console.error(message);
  process.exitCode = 1;
}

exportBundles();

for (const platform of PLATFORMS) {
  const sources = sourcesOf(platform);
  const own = sources.filter((source) => source.startsWith('src/'));
  const strays = sources.filter((source) => /^(dev|test)\//.test(source));
  if (holdsPackageJson(platform)) strays.push('package.json');
  if (strays.length > 0) fail(`${platform}: the release holds ${strays.join(', ')}`);
  else if (own.length === 0) fail(`${platform}: the maps list nothing in src/, so prove nothing`);
  else console.log(`${platform}: ${own.length} files from src/, none from dev/ or test/`);
}
