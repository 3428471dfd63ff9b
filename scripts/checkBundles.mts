import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

// Proves from the source maps of `expo export --source-maps` that no release bundle holds dev or test code.

const NON_PRODUCTION_SOURCE = /^\/?(dev|test|e2e|server)\//;
const KNOWN_SOURCE = /^\/?app\/App\.tsx$/;
const EXPORT_DIRECTORIES = { ios: '.cache/native', android: '.cache/native', web: 'dist' };

interface SourceMap {
  sources?: string[];
  sections?: { map: SourceMap }[];
}

function listSources({ sources = [], sections = [] }: SourceMap): string[] {
  return [...sources, ...sections.flatMap(({ map }) => listSources(map))];
}

function listBundledSources(directory: string): string[] {
  const sourceMapNames = readdirSync(directory).filter((name) => name.endsWith('.map'));
  return sourceMapNames.flatMap((name) =>
    listSources(JSON.parse(readFileSync(join(directory, name), 'utf8')) as SourceMap),
  );
}

for (const [platform, exportDirectory] of Object.entries(EXPORT_DIRECTORIES)) {
  const sources = listBundledSources(join(exportDirectory, '_expo/static/js', platform));
  if (!sources.some((source) => KNOWN_SOURCE.test(source))) {
    throw new Error(`The ${platform} source map lacks app/App.tsx, so its paths are not relative to the project root`);
  }
  const forbiddenSources = sources.filter((source) => NON_PRODUCTION_SOURCE.test(source));
  if (forbiddenSources.length > 0) {
    throw new Error(`The ${platform} bundle contains ${forbiddenSources.join(', ')}`);
  }
  console.log(`${platform}: ${sources.length} modules, none from dev/`);
}
