/** Exports the production iOS and Android bundles, and fails if either contains a module from `dev/`. */
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';

const PLATFORMS = ['ios', 'android'];

execFileSync(
  'expo',
  ['export', '--source-maps', ...PLATFORMS.flatMap((platform) => ['--platform', platform])],
  {
    cwd: 'frontend',
    stdio: 'inherit',
  },
);

for (const platform of PLATFORMS) {
  const directory = `frontend/dist/_expo/static/js/${platform}`;
  const sourceMapName = readdirSync(directory).find((name) => name.endsWith('.map'));
  const { sources } = JSON.parse(readFileSync(`${directory}/${sourceMapName}`, 'utf8'));
  const ownSources = sources.filter((path) => !path.includes('node_modules/'));

  assert.ok(
    ownSources.some((path) => path.endsWith('/src/startApp.tsx')),
    `the ${platform} source map lacks src/startApp.tsx`,
  );
  assert.deepEqual(
    ownSources.filter((path) => /(^|\/)(dev|tests|e2e)\//.test(path)),
    [],
  );
  console.log(`${platform}: ${ownSources.length} own modules, none from dev/`);
}
