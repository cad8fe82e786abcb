import { emailAddressSchema, idSchema } from '@letterdone/core';
import { z } from 'zod';
import { grantCredits, refundUsage } from '../credits/adjustments';
import type { Database } from '../db/database';
import { CommandError, parseParameter, type AdminCommand } from './command';

const creditsSchema = z
  .string()
  .regex(/^[1-9]\d*$/, 'must be a positive whole number')
  .transform(Number);

/** Anyone can claim an unverified address, so such a user has to be named by id. */
async function findUserId(db: Database, emailOrId: string | undefined): Promise<string> {
  const { data: userId } = idSchema.safeParse(emailOrId);
  const users = db.selectFrom('users').select('id');
  const query = userId
    ? users.where('id', '=', userId)
    : users
        .where('email', '=', parseParameter('EMAIL', emailAddressSchema, emailOrId))
        .where('email_verified', '=', true);
  const user = await query.executeTakeFirst();
  if (!user) throw new CommandError(`No user has the verified address or id ${emailOrId}`);
  return user.id;
}

export const grantCommand: AdminCommand = {
  name: 'grant',
  parameterNames: ['EMAIL', 'CREDITS'],
  async run(db, [emailText, creditsText]) {
    const credits = parseParameter('CREDITS', creditsSchema, creditsText);
    const userId = await findUserId(db, emailText);
    const prepaidBalance = await grantCredits(db, userId, credits, new Date());
    return `Granted ${credits} credits. The prepaid balance is now ${prepaidBalance}.`;
  },
};

export const refundCommand: AdminCommand = {
  name: 'refund',
  parameterNames: ['USAGE_ID'],
  async run(db, [usageIdText]) {
    const usageId = parseParameter('USAGE_ID', idSchema, usageIdText);
    const credits = await refundUsage(db, usageId, new Date());
    return credits === null ? 'The entry was already refunded.' : `Refunded ${credits} credits.`;
  },
};
