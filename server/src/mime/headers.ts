export interface Mailbox {
  address: string;
  /** Empty where the header has no display name. */
  name: string;
}

export type MessageKind = 'regular' | 'autoReply' | 'bounce' | 'signIn';

/** The decoded header fields that the index keeps. */
export interface ParsedHeaders {
  from: Mailbox;
  to: Mailbox[];
  cc: Mailbox[];
  subject: string;
  /** Null where the Date header is missing or invalid. */
  sentAt: Date | null;
  /** With its angle brackets. Can be missing, or shared by several messages. */
  internetMessageId: string | null;
  /** The ids in References and In-Reply-To, oldest first. */
  referenceIds: string[];
  kind: MessageKind;
}
