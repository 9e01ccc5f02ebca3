import { z } from 'zod';

import { weatherSchema } from './weather';

/** How the stand-in answers. `null` restores a field's default. */
export const behaviorSchema = z.strictObject({
  /** Replaces the city's own weather. */
  weather: weatherSchema.nullable().optional(),
  delayMs: z.int().min(0).max(60_000).nullable().optional(),
  failure: z.enum(['overloaded', 'rate-limited', 'truncated', 'air-quality']).nullable().optional(),
  /** The instant at which the clock is stopped, in epoch milliseconds. */
  now: z.number().nullable().optional(),
});

/** A location and the behaviour for one test's request. */
export const aliasSchema = behaviorSchema.extend({ latitude: z.number(), longitude: z.number() });

export type Behavior = z.infer<typeof behaviorSchema>;
export type Alias = z.infer<typeof aliasSchema>;
