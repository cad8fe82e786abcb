import type { ServerContext } from '../context';
import type { MessageRow } from '../db/tables/mail-index';
import { readFromProvider } from '../messages/read-from-provider';
import { lockTodoList, updateTodoList } from './todo-lists';

const MAX_BOUNCE_AGE_MS = 7 * 24 * 60 * 60_000;
const MAX_SCANNED_BYTES = 256 * 1024;

/** The first Message-ID field after the bounce's own header block. */
function findReturnedMessageId(source: Buffer): string | null {
  const text = source.toString('utf8', 0, MAX_SCANNED_BYTES);
  const bodyIndex = text.search(/\n\r?\n/);
  if (bodyIndex < 0) return null;
  return /^Message-ID:\s{0,20}(<[!-;=?-~]{1,250}>)/im.exec(text.slice(bodyIndex))?.[1] ?? null;
}

/** The newest bounce without a report, of each account that has an open waiting to-do. */
function listNewBounces({ db, clock }: ServerContext): Promise<MessageRow[]> {
  return db
    .selectFrom('messages')
    .selectAll()
    .distinctOn('account_id')
    .where('kind', '=', 'bounce')
    .where('presence', '=', 'present')
    .where('received_at', '>', new Date(clock.now().getTime() - MAX_BOUNCE_AGE_MS))
    .where((builder) =>
      builder.not(
        builder.exists(
          builder
            .selectFrom('bounce_reports')
            .select('message_id')
            .whereRef('message_id', '=', 'messages.id'),
        ),
      ),
    )
    .where((builder) =>
      builder.exists(
        builder
          .selectFrom('todos')
          .innerJoin('mail_accounts', 'mail_accounts.id', 'todos.link_account_id')
          .select('todos.id')
          .whereRef('todos.user_id', '=', 'messages.user_id')
          .whereRef('todos.link_account_id', '=', 'messages.account_id')
          .where('mail_accounts.status', '=', 'active')
          .where('todos.waiting', '=', true)
          .where('todos.done', '=', false)
          .where('todos.deleted_at', 'is', null),
      ),
    )
    .orderBy('account_id')
    .orderBy('received_at', 'desc')
    .execute();
}

async function readBounce(context: ServerContext, bounce: MessageRow): Promise<void> {
  const message = await readFromProvider(context, bounce, (provider, providerId) =>
    provider.fetchMessage(providerId),
  );
  await context.db.transaction().execute(async (transaction) => {
    const list = await lockTodoList(transaction, bounce.user_id);
    await transaction
      .insertInto('bounce_reports')
      .values({
        message_id: bounce.id,
        account_id: bounce.account_id,
        returned_internet_message_id: message && findReturnedMessageId(message.source),
      })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
    await updateTodoList(transaction, { ...list, checked_mail_revision: null });
  });
}

/** A bounce need not have In-Reply-To (RFC 3464), and then only its body names the returned mail. */
export async function readNewBounces(context: ServerContext): Promise<void> {
  const logFailure = (error: unknown) =>
    context.logger.warn({ err: error }, 'bounce could not be read');
  const bounces = await listNewBounces(context);
  await Promise.all(bounces.map((bounce) => readBounce(context, bounce).catch(logFailure)));
}
