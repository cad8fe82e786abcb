import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { beforeEach, expect, test } from 'vitest';
import { assertProductionSources } from '../../dev/support/bundle-sources';

let outputDirectory: string;

beforeEach(() => {
  outputDirectory = mkdtempSync(path.join(tmpdir(), 'letterdone-bundles-'));
  return () => rmSync(outputDirectory, { recursive: true, force: true });
});

function writeBundle(sources: string[]) {
  writeFileSync(path.join(outputDirectory, 'index.js'), '');
  writeFileSync(path.join(outputDirectory, 'index.js.map'), JSON.stringify({ sources }));
}

const checkOutput = () => assertProductionSources(outputDirectory, 'index.ts');

test('accepts a dependency that has a directory named dev', () => {
  writeBundle(['/index.ts', '/node_modules/library/dev/tools.js']);
  expect(checkOutput).not.toThrow();
});

test.each([
  ['/dev/app/index.ts', 'dev/app/index.ts'],
  ['/bench/run.ts', 'bench/run.ts'],
  ['../../test/support/test-clock.ts', 'test/support/test-clock.ts'],
])('rejects the source %s', (source, expectedPath) => {
  writeBundle(['/index.ts', source]);
  expect(checkOutput).toThrow(`contains ${expectedPath}`);
});

test('rejects source paths in an unknown format', () => {
  writeBundle(['/home/checkout/index.ts', '/home/checkout/dev/start.ts']);
  expect(checkOutput).toThrow('No bundle');
});

test('rejects a bundle without a source map', () => {
  writeBundle(['/index.ts']);
  writeFileSync(path.join(outputDirectory, 'chunk.js'), '');
  expect(checkOutput).toThrow('chunk.js has no source map');
});

test('rejects a missing output directory', () => {
  rmSync(outputDirectory, { recursive: true });
  expect(checkOutput).toThrow('is missing');
});
