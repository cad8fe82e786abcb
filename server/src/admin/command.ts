import type { z } from 'zod';
import type { Database } from '../db/database';

export interface AdminCommand {
  name: string;
  parameterNames: string[];
  /** Resolves with the line to print. */
  run(db: Database, parameters: string[]): Promise<string>;
}

/** A mistake of the operator, which is printed without a stack trace. */
export class CommandError extends Error {
  override readonly name = 'CommandError';
}

export function parseParameter<Value>(
  name: string,
  schema: z.ZodType<Value>,
  text: string | undefined,
): Value {
  const result = schema.safeParse(text);
  if (result.success) return result.data;
  throw new CommandError(`${name} "${text}": ${result.error.issues[0]?.message}`);
}
