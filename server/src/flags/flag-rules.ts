import { accountFeatureSchema, accountKindSchema, regionSchema } from '@letterdone/core';
import { readFileSync } from 'node:fs';
import { z } from 'zod';
import { SettingsError } from '../runtime/settings';

const featureNameSchema = z.enum([...accountFeatureSchema.options, 'linking', 'subscription']);
export type FeatureName = z.infer<typeof featureNameSchema>;

// Strict, because a misspelled `regions` would otherwise disable a feature everywhere.
const flagRuleSchema = z.strictObject({
  regions: z.array(regionSchema).optional(),
  accountKinds: z.array(accountKindSchema).optional(),
  disable: z.array(featureNameSchema),
});
export type FlagRule = z.infer<typeof flagRuleSchema>;

const flagsFileSchema = z.strictObject({ rules: z.array(flagRuleSchema) });

export function readFlagRules(filePath: string | undefined): FlagRule[] {
  if (!filePath) return [];
  try {
    return flagsFileSchema.parse(JSON.parse(new TextDecoder().decode(readFileSync(filePath))))
      .rules;
  } catch (error) {
    const reason = error instanceof z.ZodError ? z.prettifyError(error) : String(error);
    throw new SettingsError(`FLAGS_FILE ${filePath} is not a UTF-8 JSON file of rules: ${reason}`);
  }
}
