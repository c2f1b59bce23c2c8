import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';

import { listFiles } from './listFiles';

// Reads the source maps that `expo export --source-maps` wrote to dist/.

const DEVELOPMENT_SOURCE = /^\/(dev|test|e2e|bench|scripts|server)\//;

for (const platform of ['ios', 'android']) {
  const sources = listFiles(`dist/_expo/static/js/${platform}`, '.map').flatMap(
    (mapPath): string[] => JSON.parse(readFileSync(mapPath, 'utf8')).sources,
  );
  // Without this, a change in the format of the paths would make the next assertion always pass.
  assert(sources.includes('/AppRoot.tsx'), `The ${platform} source map lacks /AppRoot.tsx`);

  const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE.test(source));
  assert(
    developmentSources.length === 0,
    `The ${platform} bundle contains development code: ${developmentSources.join(', ')}`,
  );
  console.log(`${platform}: ${sources.length} modules, none from development directories`);
}
