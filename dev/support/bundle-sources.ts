import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { z } from 'zod';
import { listFiles } from './project-files';

/** esbuild writes sources as `../../dev/x.ts`, and Expo as `/dev/x.ts`. */
const ROOT_PREFIX = /^(\.\.\/)+|^\//;
const TOOLING_SOURCE = /^(dev|test|bench)\//;

const sourceMapSchema = z.object({ sources: z.array(z.string()) });

function readBundleSources(bundlePath: string): string[] {
  const sourceMapPath = `${bundlePath}.map`;
  if (!existsSync(sourceMapPath)) throw new Error(`${path.basename(bundlePath)} has no source map`);
  const { sources } = sourceMapSchema.parse(JSON.parse(readFileSync(sourceMapPath, 'utf8')));
  return sources.map((source) => source.replace(ROOT_PREFIX, ''));
}

/**
 * Throws if a bundle under `outputDirectory` has a source from dev/, test/ or bench/.
 * `entrySource` must be among the sources, which proves that their paths were read correctly.
 */
export function assertProductionSources(outputDirectory: string, entrySource: string): void {
  if (!existsSync(outputDirectory))
    throw new Error(`${outputDirectory} is missing. Build it first.`);
  const sources = listFiles(outputDirectory)
    .filter((filePath) => /\.(m?js|hbc)$/.test(filePath))
    .flatMap(readBundleSources);

  const toolingSources = sources.filter((source) => TOOLING_SOURCE.test(source));
  if (toolingSources.length > 0)
    throw new Error(`${outputDirectory} contains ${toolingSources.join(', ')}`);
  if (!sources.includes(entrySource))
    throw new Error(`No bundle in ${outputDirectory} contains ${entrySource}`);
}
