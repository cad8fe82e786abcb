import type { AccountTables } from './accounts';
import type { AiTables } from './ai';
import type { CreditTables } from './credits';
import type { MailIndexTables } from './mail-index';
import type { SendingTables } from './sending';
import type { TodoTables } from './todos';
import type { UserTables } from './users';

export type Tables = UserTables &
  AccountTables &
  MailIndexTables &
  SendingTables &
  TodoTables &
  CreditTables &
  AiTables;
