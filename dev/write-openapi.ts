import { writeFileSync } from 'node:fs';
import { createOpenApiDocument } from './support/openapi';

writeFileSync(new URL('../docs/openapi.json', import.meta.url), createOpenApiDocument());
