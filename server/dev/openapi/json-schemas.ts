import { readdir } from 'node:fs/promises';
import { z } from 'zod';

type JsonSchema = z.core.JSONSchema.JSONSchema;

const CONTRACTS_URL = new URL('../../../contracts/src/', import.meta.url);

/** Names each object and enum that contracts exports: `orderLineSchema` becomes `OrderLine`. */
async function loadSchemaNames(): Promise<Map<z.core.$ZodType, string>> {
  const names = new Map<z.core.$ZodType, string>();
  const fileNames = (await readdir(CONTRACTS_URL, { recursive: true })).filter((fileName) =>
    fileName.endsWith('.ts'),
  );
  for (const fileName of fileNames.sort()) {
    const moduleExports: object = await import(new URL(fileName, CONTRACTS_URL).href);
    for (const [exportName, schema] of Object.entries(moduleExports)) {
      if (schema instanceof z.ZodObject || schema instanceof z.ZodEnum) {
        names.set(
          schema,
          exportName.charAt(0).toUpperCase() + exportName.slice(1).replace(/Schema$/, ''),
        );
      }
    }
  }
  if (new Set(names.values()).size !== names.size) {
    throw new Error('two files of contracts export a schema under the same name');
  }
  return names;
}

const SCHEMA_NAMES = await loadSchemaNames();

/** Drops the regular expressions and safe-integer bounds that only restate a format or a type. */
function removeRedundantKeywords(jsonSchema: JsonSchema): void {
  if (jsonSchema.format) {
    delete jsonSchema.pattern;
  }
  if (jsonSchema.minimum === Number.MIN_SAFE_INTEGER) {
    delete jsonSchema.minimum;
  }
  if (jsonSchema.maximum === Number.MAX_SAFE_INTEGER) {
    delete jsonSchema.maximum;
  }
}

/** Converts zod schemas to JSON Schema, and collects the named ones as components. */
export class JsonSchemaConverter {
  readonly components: Record<string, JsonSchema> = {};

  /** A named schema becomes a reference to its component. */
  convertSchema(schema: z.core.$ZodType): JsonSchema {
    const name = SCHEMA_NAMES.get(schema);
    if (!name) {
      return this.expandSchema(schema);
    }
    this.components[name] ??= this.expandSchema(schema);
    return { $ref: `#/components/schemas/${name}` };
  }

  /** Writes out `schema` itself, with references to the named schemas inside it. */
  expandSchema(schema: z.core.$ZodType): JsonSchema {
    const { $schema, ...expandedSchema } = z.toJSONSchema(schema, {
      io: 'input',
      override: ({ zodSchema, jsonSchema }) => {
        removeRedundantKeywords(jsonSchema);
        if (zodSchema !== schema && SCHEMA_NAMES.has(zodSchema)) {
          Object.keys(jsonSchema).forEach((keyword) => Reflect.deleteProperty(jsonSchema, keyword));
          Object.assign(jsonSchema, this.convertSchema(zodSchema));
        }
      },
    });
    return expandedSchema;
  }
}
