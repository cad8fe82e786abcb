import { sql } from 'kysely';
import type { Database } from '../db/database';
import { createSecrets, type Secrets } from '../runtime/secrets';
import { secretKeySchema } from '../runtime/settings';
import { CommandError, type AdminCommand } from './command';
import { ENCRYPTED_COLUMNS, type EncryptedColumn, type RowKey } from './encrypted-columns';

const KEY_PAGE_SIZE = 1000;

interface RotationKeys {
  current: Secrets;
  previous: Secrets;
}

type RotationOutcome = 'rotated' | 'unchanged' | 'unreadable';

function compareKey({ keyColumns }: EncryptedColumn, operator: '=' | '>', key: RowKey) {
  const columns = sql.join(keyColumns.map((name) => sql.ref(name)));
  return sql`(${columns}) ${sql.raw(operator)} (${sql.join(keyColumns.map((name) => key[name]))})`;
}

async function* iterateRowKeys(db: Database, target: EncryptedColumn): AsyncGenerator<RowKey> {
  const columns = sql.join(target.keyColumns.map((name) => sql.ref(name)));
  let lastKey: RowKey | undefined;
  do {
    const { rows } = await sql<RowKey>`
      select ${columns} from ${sql.table(target.table)}
      where ${sql.ref(target.column)} is not null
        and ${lastKey ? compareKey(target, '>', lastKey) : sql`true`}
      order by ${columns} limit ${KEY_PAGE_SIZE}
    `.execute(db);
    yield* rows;
    lastKey = rows.at(-1);
  } while (lastKey);
}

function tryDecrypt(secrets: Secrets, ciphertext: Buffer, associatedData: string): Buffer | null {
  try {
    return secrets.decrypt(ciphertext, associatedData);
  } catch {
    return null;
  }
}

/** A value that a server replaces meanwhile stays, and already has the current key. */
async function rotateValue(
  db: Database,
  keys: RotationKeys,
  target: EncryptedColumn,
  key: RowKey,
): Promise<RotationOutcome> {
  const table = sql.table(target.table);
  const column = sql.ref(target.column);
  const isRow = compareKey(target, '=', key);
  const { rows } = await sql<{ ciphertext: Buffer | null }>`
    select ${column} as ciphertext from ${table} where ${isRow}
  `.execute(db);
  const ciphertext = rows[0]?.ciphertext;
  const associatedData = target.getAssociatedData(key);
  if (!ciphertext || tryDecrypt(keys.current, ciphertext, associatedData)) return 'unchanged';

  const plaintext = tryDecrypt(keys.previous, ciphertext, associatedData);
  if (!plaintext) return 'unreadable';
  const { numAffectedRows } = await sql`
    update ${table} set ${column} = ${keys.current.encrypt(plaintext, associatedData)}
    where ${isRow} and ${column} = ${ciphertext}
  `.execute(db);
  return numAffectedRows ? 'rotated' : 'unchanged';
}

/** Its error does not quote the value. */
function readSecrets(variableName: string): Secrets {
  const key = secretKeySchema.safeParse(process.env[variableName]);
  if (!key.success) throw new CommandError(`${variableName} must be set to a valid key`);
  return createSecrets(key.data);
}

/** Safe while servers run, and safe to interrupt and repeat. */
export const rotateKeyCommand: AdminCommand = {
  name: 'rotate-key',
  parameterNames: [],
  async run(db) {
    const keys = {
      current: readSecrets('SECRET_KEY'),
      previous: readSecrets('PREVIOUS_SECRET_KEY'),
    };
    const counts = { rotated: 0, unchanged: 0, unreadable: 0 };
    for (const target of ENCRYPTED_COLUMNS) {
      for await (const key of iterateRowKeys(db, target)) {
        counts[await rotateValue(db, keys, target, key)] += 1;
      }
    }
    const summary = `Re-encrypted ${counts.rotated} values; ${counts.unchanged} needed no change.`;
    if (counts.unreadable === 0) return summary;
    throw new CommandError(
      `${summary} Neither key decrypts ${counts.unreadable} values, which were left as they are.`,
    );
  },
};
