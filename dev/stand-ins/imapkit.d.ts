import 'imapkit';

/** imapkit registers these methods at run time, and its own types leave them as `any`. */
declare module 'imapkit' {
  interface Control {
    getOAuthInfo(): { issuer: string };
    queueOAuthDecision(options: { decision: 'approve' | 'deny'; user?: string }): { id: number };
    revokeOAuthTokens(filter: { user: string }): { revoked: number };
  }
}
