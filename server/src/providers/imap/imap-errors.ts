import type { ImapFlow, ImapFlowError, ResponseEvent } from 'imapflow';
import { ProviderError, type ProviderErrorKind } from '../provider-error';
import { isConnected } from './imap-client';
import { CertificateError, isCertificateFailure } from './mail-hosts';

const DEFAULT_RETRY_AFTER_MS = 30_000;

/** The RFC 5530 response codes of failures that can pass. */
const TEMPORARY_RESPONSE_CODES = new Set(['UNAVAILABLE', 'INUSE', 'SERVERBUG', 'EXPUNGEISSUED']);

/** Some servers refuse a login over their connection limit without a response code. */
const THROTTLED_LOGIN_PATTERN = /too many|maximum number|rate limit/i;

function getErrorKind(error: Partial<ImapFlowError>): ProviderErrorKind {
  const responseCode = error.serverResponseCode ?? '';
  if (error.code === 'ETHROTTLE' || responseCode === 'LIMIT') return 'throttled';
  if (TEMPORARY_RESPONSE_CODES.has(responseCode)) return 'unavailable';
  if (error.authenticationFailed) {
    return THROTTLED_LOGIN_PATTERN.test(error.responseText ?? '') ? 'throttled' : 'needsSignIn';
  }
  return error.responseStatus ? 'refused' : 'unavailable';
}

/** Keeps only the codes: imapflow's errors quote commands, with folder names and search words. */
function createProviderError(error: Partial<ImapFlowError>): ProviderError {
  if (isCertificateFailure(error)) return new CertificateError();
  const kind = getErrorKind(error);
  const code = error.serverResponseCode ?? error.code ?? error.responseStatus ?? error.name;
  const step = error.authenticationFailed ? 'login' : 'request';
  const retryAfterMs =
    kind === 'throttled' ? (error.throttleReset ?? DEFAULT_RETRY_AFTER_MS) : undefined;
  return new ProviderError(kind, `The IMAP ${step} failed (${code})`, { retryAfterMs });
}

export function toProviderError(error: unknown): ProviderError {
  if (error instanceof ProviderError) return error;
  if (error instanceof TypeError || error instanceof RangeError) {
    return new ProviderError('unavailable', 'The IMAP adapter failed', { cause: error });
  }
  return createProviderError(error as ImapFlowError);
}

/** Runs one of the imapflow commands that resolve `false` on failure, and throws in that case. */
export async function runCheckedCommand<Result>(
  client: ImapFlow,
  command: () => Promise<Result | false | undefined>,
): Promise<Result> {
  let serverResponseCode: string | undefined;
  const recordResponseCode = (event: ResponseEvent) => (serverResponseCode = event.code);
  client.on('response', recordResponseCode);
  const result = await command().finally(() => client.off('response', recordResponseCode));
  if (result) return result;
  throw createProviderError(
    isConnected(client) ? { responseStatus: 'NO', serverResponseCode } : { code: 'NoConnection' },
  );
}
