import { writeFile } from 'node:fs/promises';
import { buildOpenApiDocument } from './build-document.ts';

const DOCUMENT_URL = new URL('../../../docs/openapi.json', import.meta.url);

await writeFile(DOCUMENT_URL, `${JSON.stringify(buildOpenApiDocument(), null, 1)}\n`);
