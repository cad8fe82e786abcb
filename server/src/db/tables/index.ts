import type { AccountTables } from './accounts';
import type { MailIndexTables } from './mail-index';
import type { TodoTables } from './todos';
import type { UserTables } from './users';

export type Tables = UserTables & AccountTables & MailIndexTables & TodoTables;
