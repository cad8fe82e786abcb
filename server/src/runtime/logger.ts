import { pino, type DestinationStream, type Logger } from 'pino';

export type { Logger };

/** Keeps only the fields below: library errors also carry commands, row values and tokens. */
function serializeError(error: unknown): object {
  if (!(error instanceof Error)) return { type: typeof error };
  return { type: error.name, code: 'code' in error ? error.code : undefined, stack: error.stack };
}

export function createLogger(level: string, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { err: serializeError } }, destination);
}
