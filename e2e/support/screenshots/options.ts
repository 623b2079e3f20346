import { parseArgs } from 'node:util';

import { z } from 'zod';

import { LANGUAGES } from '~/shared/i18n/core';

function createListSchema<Item extends z.ZodType<unknown, string>>(itemSchema: Item) {
  return z
    .string()
    .transform((text) => text.split(','))
    .pipe(z.array(itemSchema));
}

const optionsSchema = z.object({
  feature: z.string().optional(),
  name: z.string().default(''),
  language: createListSchema(z.enum(LANGUAGES)).prefault(LANGUAGES.join(',')),
  scheme: createListSchema(z.enum(['light', 'dark'])).prefault('light,dark'),
  size: createListSchema(z.string().regex(/^\d+x\d+$/)).prefault('360x640,390x844'),
  scale: z.coerce.number().positive().default(1),
  'large-text': z.boolean().default(false),
  workers: z.string().default('1'),
});

export type ScreenshotOptions = z.infer<typeof optionsSchema>;

export function parseScreenshotOptions(args: string[]): ScreenshotOptions {
  const options = Object.fromEntries(
    Object.keys(optionsSchema.shape).map((name) => [
      name,
      { type: name === 'large-text' ? 'boolean' : 'string' } as const,
    ])
  );
  const result = optionsSchema.safeParse(parseArgs({ args, options }).values);
  if (!result.success) throw new Error(z.prettifyError(result.error));
  return result.data;
}
