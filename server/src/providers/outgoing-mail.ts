import type { Readable } from 'node:stream';

export interface OutgoingMessage {
  /**
   * Opens the RFC 5322 source, with CRLF line ends and the Bcc header, which the adapter keeps
   * from the recipients. It can be called more than once.
   */
  openSource(): Readable;
  sourceBytes: number;
  /** The source's Message-ID, with its angle brackets. */
  internetMessageId: string;
  /** The bare To, Cc and Bcc addresses. */
  recipients: string[];
  /** The thread of the message that this one answers, where that is in the same account. */
  providerThreadId: string | null;
}

export type SendRefusalReason = 'recipients' | 'sender' | 'tooLarge' | 'content';

export type SendResult =
  /** `internetMessageId` is the one that the recipients see. Gmail replaces the source's. */
  | { status: 'sent'; internetMessageId: string; rejected: string[] }
  /** Permanent. `serverText` can quote addresses, so it is for the user and never for a log. */
  | { status: 'refused'; reason: SendRefusalReason; rejected: string[]; serverText: string }
  /** The whole message left, but no answer came. Sending it again could deliver it twice. */
  | { status: 'unknown' };
