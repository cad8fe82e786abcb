import { assertProductionSources } from './support/bundle-sources';
import { resolveProjectPath } from './support/project-files';

const ENTRY_SOURCE_BY_OUTPUT_DIRECTORY = {
  'dist/server': 'server/src/main.ts',
  'dist/web/_expo/static/js/web': 'index.ts',
  'dist/phones/_expo/static/js/ios': 'index.ts',
  'dist/phones/_expo/static/js/android': 'index.ts',
};

for (const [outputDirectory, entrySource] of Object.entries(ENTRY_SOURCE_BY_OUTPUT_DIRECTORY)) {
  assertProductionSources(resolveProjectPath(outputDirectory), entrySource);
  console.log(`${outputDirectory}: no source from dev/, test/ or bench/`);
}
