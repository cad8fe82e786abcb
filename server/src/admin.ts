import { ApiError } from '@letterdone/core';
import { CommandError, type AdminCommand } from './admin/command';
import { grantCommand, refundCommand } from './admin/credit-commands';
import { rotateKeyCommand } from './admin/rotate-key';
import { createDatabase, createPool } from './db/database';
import { createLogger } from './runtime/logger';

const COMMANDS: AdminCommand[] = [grantCommand, refundCommand, rotateKeyCommand];

function formatUsage(): string {
  const lines = COMMANDS.map(({ name, parameterNames }) =>
    ['npm run admin --', name, ...parameterNames].join(' '),
  );
  return ['Usage:', ...lines].join('\n  ');
}

async function runCommand([commandName, ...parameters]: string[]): Promise<string> {
  const command = COMMANDS.find(({ name }) => name === commandName);
  if (command?.parameterNames.length !== parameters.length) throw new CommandError(formatUsage());
  const databaseUrl = process.env.DATABASE_URL;
  if (!databaseUrl) throw new CommandError('DATABASE_URL is required');

  const pool = createPool(databaseUrl, 2, createLogger('silent'));
  try {
    return await command.run(createDatabase(pool), parameters);
  } finally {
    await pool.end();
  }
}

try {
  console.log(await runCommand(process.argv.slice(2)));
} catch (error) {
  console.error(error instanceof CommandError || error instanceof ApiError ? error.message : error);
  process.exitCode = 1;
}
