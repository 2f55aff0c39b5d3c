import { parseArgs } from 'node:util';
import { z } from 'zod';

const USAGE = `Usage: npm run screenshots -- [NAME_PREFIX...] [--variant VARIANT]... [--full-height]
VARIANT is LANGUAGE-THEME-WIDTH[-STATE][-xTEXT_SCALE], such as en-dark-320 or ko-light-390-offline-x2.
STATE is empty, loading, error or offline.`;

const VARIANT_PATTERN =
  /^(?<language>\w+)-(?<theme>\w+)-(?<width>\d+)(-(?<state>[a-z]+))?(-x(?<textScale>[\d.]+))?$/;

const variantSchema = z.object({
  name: z.string(),
  language: z.enum(['ko', 'en']),
  theme: z.enum(['light', 'dark']),
  width: z.coerce.number().min(280).max(1024),
  state: z.enum(['default', 'empty', 'loading', 'error', 'offline']).default('default'),
  textScale: z.coerce.number().min(1).max(2).default(1),
  isFullHeight: z.boolean(),
});
export type Variant = z.infer<typeof variantSchema>;

function parseVariant(name: string, isFullHeight: boolean): Variant {
  const result = variantSchema.safeParse({
    ...VARIANT_PATTERN.exec(name)?.groups,
    name,
    isFullHeight,
  });
  if (!result.success) {
    throw new Error(`--variant is invalid, received ${name}\n${USAGE}`);
  }
  return result.data;
}

export function parseOptions(): { namePrefixes: string[]; variants: Variant[] } {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      variant: { type: 'string', multiple: true, default: ['ko-light-390'] },
      'full-height': { type: 'boolean', default: false },
    },
  });
  return {
    namePrefixes: positionals,
    variants: values.variant.map((name) => parseVariant(name, values['full-height'])),
  };
}
