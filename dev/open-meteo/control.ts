import { z } from 'zod';

import { weatherSchema } from './weather';

/** How the stand-in answers, for every request or for one city. `null` restores the default. */
export const behaviorSchema = z.strictObject({
  delayMs: z.int().min(0).max(60_000).nullable().optional(),
  failure: z.enum(['overloaded', 'rate-limited', 'truncated', 'air-quality']).nullable().optional(),
  /** The instant at which the clock is stopped, in epoch milliseconds. */
  now: z.number().nullable().optional(),
});

/** A copy of a built-in city, at coordinates of its own. */
export const registrationSchema = behaviorSchema.extend({
  /** The name of the built-in city to copy. */
  template: z.string(),
  /** Replaces the template's names, and makes the copy appear in searches. */
  name: z.string().min(2).optional(),
  /** Replaces the template's weather. */
  weather: weatherSchema.optional(),
});

export type Behavior = z.infer<typeof behaviorSchema>;
export type Registration = z.infer<typeof registrationSchema>;
