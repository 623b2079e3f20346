import { z } from 'zod';

import { getPeriod, type Period } from '~/entity/report/core';
import type { CalendarDate } from '~/shared/lib';

const parametersSchema = z.object({ kind: z.enum(['day', 'month', 'year']), date: z.iso.date() });

/** Returns the period that route `parameters` name, or `today` when they are invalid. */
export function parsePeriodParameters(parameters: unknown, today: CalendarDate): Period {
  const { data } = parametersSchema.safeParse(parameters);
  return data ? getPeriod(data.kind, data.date) : getPeriod('day', today);
}
