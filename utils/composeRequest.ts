export type ResponseMode = 'reply' | 'replyAll' | 'forward';

/** What Compose opens. The values are strings, because they are also the address in the browser. */
export interface ComposeRequest {
  /** A draft that the device has under this id takes precedence over the other fields. */
  draftId?: string;
  /** What to do with `messageId`. `draft` edits a message of the account's Drafts folder. */
  mode?: ResponseMode | 'draft';
  messageId?: string;
  /** The From account of a new message. */
  accountId?: string;
  /** A `mailto:` URL. */
  mailto?: string;
}
