import * as z from 'zod';

export const reliability = z
  .object({
    jobsKept: z.object({ share: z.number(), sampleSize: z.number() }).nullable(),
    timeToAnswer: z.object({ medianMinutes: z.number(), sampleSize: z.number() }).nullable(),
  })
  .describe('Measured on the latest 200 jobs and requests. Each figure is null under five of them.');
export type Reliability = z.infer<typeof reliability>;
