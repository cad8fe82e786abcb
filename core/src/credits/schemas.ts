import { z } from 'zod';
import { idSchema, textSchema, timestampSchema } from '../api';

const aiFeatureSchema = z.enum(['summarize', 'extract', 'draft', 'improve', 'translate', 'chat']);
export type AiFeature = z.infer<typeof aiFeatureSchema>;

const planStatusSchema = z.enum(['none', 'active', 'grace', 'expired']);
export type PlanStatus = z.infer<typeof planStatusSchema>;

export const creditWalletSchema = z.object({
  userId: idSchema,
  allowanceTotal: z.int(),
  allowanceUsed: z.int(),
  periodEnd: timestampSchema.nullable(),
  prepaidBalance: z.int(),
  planStatus: planStatusSchema,
});
export type CreditWallet = z.infer<typeof creditWalletSchema>;

export const usageEntrySchema = z.object({
  id: idSchema,
  userId: idSchema,
  feature: aiFeatureSchema,
  tokensIn: z.int(),
  tokensOut: z.int(),
  /** Always `fromAllowance + fromPrepaid`. */
  credits: z.int(),
  fromAllowance: z.int(),
  fromPrepaid: z.int(),
  at: timestampSchema,
  status: z.enum(['charged', 'refunded']),
});
export type UsageEntry = z.infer<typeof usageEntrySchema>;

const storeIdSchema = textSchema.min(1).max(200);

export const planEventSchema = z.object({
  id: storeIdSchema,
  type: z.enum(['purchase', 'renewal', 'grace', 'expiry']),
  userId: idSchema,
  subscriptionId: storeIdSchema,
  occurredAt: timestampSchema,
  periodEnd: timestampSchema.nullish(),
});
export type PlanEvent = z.infer<typeof planEventSchema>;
