import { parseArgs } from 'node:util';
import { z } from 'zod';

export const USAGE = `Usage: npm run screenshots -- [NAME_PREFIX...] [--language ko|en] [--theme light|dark]
  [--width 390] [--text-scale 1] [--state default|empty|loading|error|offline] [--full-height]`;

const optionsSchema = z.object({
  namePrefixes: z.array(z.string()),
  language: z.enum(['ko', 'en']).default('ko'),
  theme: z.enum(['light', 'dark']).default('light'),
  width: z.coerce.number().int().min(280).max(1024).default(390),
  textScale: z.coerce.number().min(1).max(2).default(1),
  state: z.enum(['default', 'empty', 'loading', 'error', 'offline']).default('default'),
  isFullHeight: z.boolean().default(false),
});
export type ScreenshotOptions = z.infer<typeof optionsSchema>;

export function parseOptions(): ScreenshotOptions {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      language: { type: 'string' },
      theme: { type: 'string' },
      width: { type: 'string' },
      state: { type: 'string' },
      'text-scale': { type: 'string' },
      'full-height': { type: 'boolean' },
    },
  });
  const result = optionsSchema.safeParse({
    ...values,
    namePrefixes: positionals,
    textScale: values['text-scale'],
    isFullHeight: values['full-height'],
  });
  if (!result.success) {
    throw new Error(`${z.prettifyError(result.error)}\n${USAGE}`);
  }
  return result.data;
}

/** Names the output directory of one combination of options, such as `ko-light-390`. */
export function getVariantName({
  language,
  theme,
  width,
  state,
  textScale,
}: ScreenshotOptions): string {
  const parts = [
    language,
    theme,
    width,
    state !== 'default' && state,
    textScale !== 1 && `x${textScale}`,
  ];
  return parts.filter(Boolean).join('-');
}
