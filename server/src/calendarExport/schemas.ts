import { z } from 'zod';

export const subscriptionSchema = z
  .object({
    icsUrl: z.string(),
    caldav: z.object({ url: z.string(), username: z.string(), password: z.string() }),
  })
  .meta({ id: 'CalendarSubscription' });

export type CalendarSubscription = z.infer<typeof subscriptionSchema>;
