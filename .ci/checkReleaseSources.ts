import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

const NOT_FOR_RELEASE = /^\/(dev|test|e2e|bench|server)\/|\/node_modules\/react-native-web\//;

const [exportFolder = 'dist'] = process.argv.slice(2);

function readJson<Content>(path: string): Content {
  return JSON.parse(readFileSync(join(exportFolder, path), 'utf8'));
}

const { fileMetadata } = readJson<{
  fileMetadata: Record<'android' | 'ios', { bundle: string }>;
}>('metadata.json');

for (const platform of ['android', 'ios'] as const) {
  const { sources } = readJson<{ sources: string[] }>(`${fileMetadata[platform].bundle}.map`);
  // If Metro came to write its paths another way, the search below would find nothing and pass.
  assert(sources.includes('/src/App.tsx'), `The ${platform} source map doesn't list the app.`);

  const strays = sources.filter((source) => NOT_FOR_RELEASE.test(source));
  assert(strays.length === 0, `The ${platform} release bundle holds:\n${strays.join('\n')}`);
  console.log(
    `The ${platform} release bundle has ${sources.length} files, ` +
      'none from dev/, test/ or react-native-web.',
  );
}
