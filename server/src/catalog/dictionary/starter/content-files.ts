import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { normalizeName } from '@holgabun/contracts/search/normalization';
import { z } from 'zod';
import {
  conditionFileSchema,
  itemFileSchema,
  methodFileSchema,
  type StarterContent,
} from './content-schemas.ts';

function readContentFile<Content>(path: string, schema: z.ZodType<Content>): Content {
  const result = schema.safeParse(JSON.parse(readFileSync(path, 'utf8')));
  if (!result.success) {
    throw new Error(`${path} is invalid:\n${z.prettifyError(result.error)}`);
  }
  return result.data;
}

function readContentFiles<Content>(directory: string, schema: z.ZodType<Content>): Content[] {
  return readdirSync(directory)
    .filter((fileName) => fileName.endsWith('.json'))
    .sort()
    .map((fileName) => readContentFile(join(directory, fileName), schema));
}

function assertUniqueValues(fieldName: string, values: string[]): void {
  const knownValues = new Set<string>();
  for (const value of values) {
    if (knownValues.has(value)) {
      throw new Error(`dictionary ${fieldName} must be unique, received ${value} twice`);
    }
    knownValues.add(value);
  }
}

/** Throws when a file breaks its schema, or when two files define the same key, id or name. */
export function readStarterContent(directory: string): StarterContent {
  const conditions = readContentFile(join(directory, 'conditions.json'), conditionFileSchema);
  const methodFiles = readContentFiles(join(directory, 'methods'), methodFileSchema);
  const itemGroups = readContentFiles(join(directory, 'items'), itemFileSchema).flat();

  const items = itemGroups.flatMap((group) => group.items);
  const ids = items.map((item) => item.id);
  const names = items.map((item) => normalizeName(item.name));
  assertUniqueValues('method key', methodFiles.flatMap(Object.keys));
  assertUniqueValues('item id', ids);
  assertUniqueValues('item name', names);

  const methods = Object.fromEntries(methodFiles.flatMap((file) => Object.entries(file)));
  return { conditions, methods, itemGroups };
}
