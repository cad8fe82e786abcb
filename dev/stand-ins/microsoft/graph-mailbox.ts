import type { Control } from 'imapkit';
import { randomBytes } from 'node:crypto';

/** A scripted failure of the next matching requests. */
export interface GraphFault {
  /** Tested against the method and path, as in "POST /messages/{id}/send". Defaults to all. */
  match?: RegExp;
  /** Defaults to 1. */
  count?: number;
  status: number;
  code?: string;
  retryAfterSeconds?: number;
  /** Executes the request before failing it, as when a gateway times out. */
  isExecuted?: boolean;
}

export interface DeltaEvent {
  type: 'created' | 'updated' | 'removed';
  message: StoredMessage;
}

/** What a delta or skip token stands for. */
export interface DeltaState {
  query: URLSearchParams;
  /** What the client has once it has received `pendingEvents`, by immutable id. */
  knownMessages: Map<string, StoredMessage>;
  pendingEvents: DeltaEvent[];
}

export interface StoredMessage {
  immutableId: string;
  /** imapkit's id, which changes on a move. */
  restId: string;
  folderId: string;
  path: string;
  uid: number;
  isRead: boolean;
  receivedAtMs: number;
}

/** The state of one mailbox that imapkit does not keep. Tests set the first group of fields. */
export class GraphMailbox {
  faults: GraphFault[] = [];
  latencyMs = 0;
  maxPageSize = 1000;
  /** Whether `$search` returns immutable ids where the request prefers them. */
  searchAppliesIdType = false;
  /** Starts each delta round with an empty page, and sends each of its events twice. */
  hasIrregularDelta = false;

  /** Each request as "METHOD path?query", decoded. */
  readonly requests: string[] = [];
  activeRequestCount = 0;
  peakRequestCount = 0;

  readonly address: string;
  /** imapkit's control API for this account. */
  readonly control: Control;
  readonly deltaStates = new Map<string, DeltaState>();
  /** Graph folder ids by IMAP MAILBOXID. Both survive a rename. */
  readonly folderIds = new Map<string | undefined, string>();
  /** Immutable ids by EMAILID, where a message took over the id of the draft that it replaced. */
  private readonly inheritedIds = new Map<string | undefined, string>();
  private readonly idPrefix = `AAkALg${randomBytes(6).toString('base64url')}`;
  private lastOperation: Promise<unknown> = Promise.resolve();

  constructor(address: string, control: Control) {
    this.address = address;
    this.control = control;
  }

  /** Later requests with an existing delta or skip token get 410. */
  expireDeltaTokens(): void {
    this.deltaStates.clear();
  }

  /** A request takes several calls to imapkit, and must not see half of another request. */
  runExclusively<Result>(operation: () => Promise<Result>): Promise<Result> {
    const result = this.lastOperation.then(operation);
    this.lastOperation = result.catch(() => undefined);
    return result;
  }

  listMessages(): StoredMessage[] {
    return this.control.listMailboxes().flatMap(({ path, uidvalidity, mailboxId }) => {
      const folderId = this.folderIds.get(mailboxId);
      if (!folderId) return [];
      return this.control.listMessages(path).map(({ uid, emailId, flags, internaldate }) => ({
        immutableId: this.inheritedIds.get(emailId) ?? `${this.idPrefix}${emailId}=`,
        restId: `AAMk${Buffer.from(`M${folderId}:${uidvalidity}:${uid}`).toString('base64url')}`,
        folderId,
        path,
        uid,
        isRead: flags.includes('\\Seen'),
        receivedAtMs: Date.parse(internaldate),
      }));
    });
  }

  assignImmutableId(path: string, uid: number, immutableId: string): void {
    this.inheritedIds.set(this.control.getMessage(path, uid).emailId, immutableId);
  }
}
