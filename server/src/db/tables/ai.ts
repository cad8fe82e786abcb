import type { Selectable } from 'kysely';

/** An answer that is kept for repeated calls. */
interface AiResultTable {
  /** The id of its usage entry. */
  id: string;
  /** Set where the message's screen shows the result again. */
  message_id: string | null;
  thread_id: string | null;
  encrypted_result: Buffer;
  expires_at: Date;
}

interface ChatThreadTable {
  id: string;
  user_id: string;
  message_ids: string[];
  encrypted_title: Buffer;
  encrypted_turns: Buffer;
  updated_at: Date;
}
export type ChatThreadRow = Selectable<ChatThreadTable>;

export interface AiTables {
  ai_results: AiResultTable;
  chat_threads: ChatThreadTable;
}
