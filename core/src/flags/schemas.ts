import { z } from 'zod';
import { accountKindSchema } from '../accounts';

export const accountFeatureSchema = z.enum(['labels', 'snooze', 'sendLater', 'ai']);
export type AccountFeature = z.infer<typeof accountFeatureSchema>;

/** What one user may use. The screens remove a feature that is false, and the server refuses it. */
export const flagsSchema = z.object({
  ai: z.boolean(),
  subscription: z.boolean(),
  /** The account kinds that can be linked. */
  providers: z.record(accountKindSchema, z.boolean()),
  accountFeatures: z.record(accountKindSchema, z.record(accountFeatureSchema, z.boolean())),
});
export type Flags = z.infer<typeof flagsSchema>;
