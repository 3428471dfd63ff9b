import { writeFile } from 'node:fs/promises';
import { buildOpenApiDocument } from '../src/http/openApi.ts';
import { registry } from '../src/registry.ts';

const document = buildOpenApiDocument(registry.routes);
await writeFile(new URL('../openapi.json', import.meta.url), `${JSON.stringify(document, null, 2)}\n`);
