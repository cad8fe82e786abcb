import { createHash, randomBytes } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import {
  addDatabase,
  dropDatabase,
  getDatabaseUrl,
  listDatabaseNames,
  postgresUrl,
} from '../support/databases';
import { hashFiles, listFiles, resolveProjectPath } from '../support/project-files';
import { StartupError } from './startup-error';

/** A change under these paths makes the kept database stale. */
const SEED_INPUT_PATHS = ['server/src/db/migrations', 'dev/demo'];

/** The record of the database that this checkout created, which is the only one it ever drops. */
interface DatabaseState {
  name: string;
  secretKey: string;
  createdAt: string;
  /** The hash of SEED_INPUT_PATHS, or null until seeding has finished. */
  seedHash: string | null;
}

export interface DevDatabase {
  name: string;
  url: string;
  secretKey: string;
  createdAt: Date;
  isSeeded: boolean;
  markSeeded(): void;
}

function getStatePath(apiPort: number): string {
  const serverHash = createHash('sha256')
    .update(`${postgresUrl} ${process.env.PGPORT}`)
    .digest('hex');
  return resolveProjectPath('.cache/dev', `${apiPort}-${serverHash.slice(0, 8)}.json`);
}

function readState(statePath: string): DatabaseState | null {
  return existsSync(statePath)
    ? (JSON.parse(readFileSync(statePath, 'utf8')) as DatabaseState)
    : null;
}

function writeState(statePath: string, state: DatabaseState): void {
  mkdirSync(path.dirname(statePath), { recursive: true });
  writeFileSync(statePath, JSON.stringify(state), { mode: 0o600 });
}

function rethrowPostgresError(error: Error & { code?: string }): never {
  // A host with several addresses fails with an AggregateError, whose message is empty.
  throw new StartupError(
    [
      `PostgreSQL is unreachable or refused the request: ${error.message || error.code}`,
      'Start it, or set DATABASE_URL to a server and a role that may create databases:',
      '  DATABASE_URL=postgres://user:password@127.0.0.1:5432/postgres npm run dev',
    ].join('\n'),
  );
}

async function replaceDatabase(previousState: DatabaseState | null): Promise<DatabaseState> {
  if (previousState) await dropDatabase(previousState.name);
  const name = `letterdone_dev_${randomBytes(4).toString('hex')}`;
  await addDatabase(name);
  return {
    name,
    secretKey: randomBytes(32).toString('base64'),
    createdAt: new Date().toISOString(),
    seedHash: null,
  };
}

/** Keeps one database for each checkout, PostgreSQL server and `apiPort`. */
export async function openDevDatabase(apiPort: number, shouldReset: boolean): Promise<DevDatabase> {
  const statePath = getStatePath(apiPort);
  const previousState = readState(statePath);
  const seedHash = hashFiles(SEED_INPUT_PATHS.flatMap(listFiles));
  const databaseNames = await listDatabaseNames().catch(rethrowPostgresError);
  const isReusable =
    !shouldReset &&
    previousState?.seedHash === seedHash &&
    databaseNames.includes(previousState.name);

  const state = isReusable
    ? previousState
    : await replaceDatabase(previousState).catch(rethrowPostgresError);
  writeState(statePath, state);
  return {
    name: state.name,
    url: getDatabaseUrl(state.name),
    secretKey: state.secretKey,
    createdAt: new Date(state.createdAt),
    isSeeded: isReusable,
    markSeeded: () => writeState(statePath, { ...state, seedHash }),
  };
}
