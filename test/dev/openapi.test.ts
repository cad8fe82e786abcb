import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { createOpenApiDocument } from '../../dev/support/openapi';

test('docs/openapi.json equals the output of npm run docs:openapi', () => {
  expect(JSON.parse(readFileSync('docs/openapi.json', 'utf8'))).toEqual(
    JSON.parse(createOpenApiDocument()),
  );
});
