// Checks an export made with --source-maps: it has a bundle for each platform, and none holds tooling.
import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const bundles = path.join(process.argv[2] ?? 'dist', '_expo/static/js');

for (const platform of ['web', 'ios', 'android']) {
  const sources = readdirSync(path.join(bundles, platform))
    .filter((file) => file.endsWith('.map'))
    .flatMap(
      (file): string[] => JSON.parse(readFileSync(path.join(bundles, platform, file), 'utf8')).sources,
    );

  assert(sources.includes('/components/Root.tsx'), `The ${platform} source maps do not list the app.`);
  assert.deepEqual(
    sources.filter((source) => /^\/(dev|test)\//.test(source)),
    [],
  );
  console.log(`${platform}: ${sources.length} modules, none from dev/ or test/`);
}
