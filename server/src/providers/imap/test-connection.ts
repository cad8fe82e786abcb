import { ApiError, type ImapAccountInput } from '@letterdone/core';
import { once } from 'node:events';
import type { ProviderError } from '../provider-error';
import { connectImapClient, createImapClient } from './imap-client';
import { toProviderError } from './imap-errors';
import type { ConnectionSecurity, Credentials, ImapLogin, MailServerAddress } from './imap-login';
import {
  CertificateError,
  HostNotAllowedError,
  type HostResolver,
  type ResolvedHost,
} from './mail-hosts';
import { openSmtpSession } from './smtp-session';

/** Below the 15 s after which the app reports our own server as unreachable. */
const TIMEOUT_MS = 12_000;

const IMPLICIT_TLS_PORTS = [993, 465];
const STARTTLS_PORTS = [143, 587, 25];

/** Providers display an app password as four groups of four characters. */
const GROUPED_APP_PASSWORD_PATTERN = /^[a-z0-9]{4}(\s+[a-z0-9]{4}){3}$/;

type Protocol = 'imap' | 'smtp';

export interface ConnectionTestResult {
  /** The password form and the security modes that worked. */
  login: ImapLogin;
  maxMessageBytes: number | null;
}

/** Implicit TLS comes first: it fails at once on a plaintext port, while the reverse times out. */
export function listSecurityCandidates(port: number, tls: boolean): ConnectionSecurity[] {
  if (!tls) return ['none'];
  if (IMPLICIT_TLS_PORTS.includes(port)) return ['implicitTls'];
  if (STARTTLS_PORTS.includes(port)) return ['startTls'];
  return ['implicitTls', 'startTls'];
}

/** Whitespace can be pasted by accident or be part of the password. The likeliest form is first. */
function listPasswordCandidates(password: string): string[] {
  const trimmed = password.trim();
  const compacted = password.replace(/\s/g, '');
  const candidates = GROUPED_APP_PASSWORD_PATTERN.test(trimmed)
    ? [compacted, password, trimmed]
    : [password, trimmed, compacted];
  return [...new Set(candidates)].filter(Boolean);
}

function getUsername({ username, address }: ImapAccountInput): string {
  return !username || username.toLowerCase() === address ? address : username;
}

function listServerCandidates(host: string, port: number, tls: boolean): MailServerAddress[] {
  return listSecurityCandidates(port, tls).map((security) => ({ host, port, security }));
}

const isLoginRefused = (error: unknown) => toProviderError(error).kind === 'needsSignIn';

/** A certificate error shows that the security mode was the right one. */
function canTryNextMode(error: unknown): boolean {
  const failure = toProviderError(error);
  return failure.kind === 'unavailable' && !(failure instanceof CertificateError);
}

/** Returns the first result. After an error that passes `canTryNext` it tries the next candidate. */
async function tryCandidates<Candidate, Result>(
  candidates: Candidate[],
  canTryNext: (error: unknown) => boolean,
  attempt: (candidate: Candidate) => Promise<Result>,
): Promise<Result> {
  let lastError: unknown;
  for (const candidate of candidates) {
    try {
      return await attempt(candidate);
    } catch (error) {
      lastError = error;
      if (!canTryNext(error)) break;
    }
  }
  throw lastError;
}

/** Some servers accept any login and refuse only SELECT, so the test opens INBOX. */
async function openInbox(
  host: ResolvedHost,
  server: MailServerAddress,
  credentials: Credentials,
  signal: AbortSignal,
): Promise<void> {
  const client = await connectImapClient(createImapClient(host, server, credentials), signal);
  await client.mailboxOpen('INBOX', { readOnly: true }).finally(() => client.close());
}

function testImap(input: ImapAccountInput, host: ResolvedHost, signal: AbortSignal) {
  const servers = listServerCandidates(input.imapHost, input.imapPort, input.tls);
  let loginRefusal: unknown;
  return tryCandidates(servers, canTryNextMode, (server) =>
    tryCandidates(listPasswordCandidates(input.password), isLoginRefused, async (password) => {
      const credentials = { username: getUsername(input), password };
      try {
        await openInbox(host, server, credentials, signal);
        return { server, credentials };
      } catch (error) {
        // Servers delay or drop the attempts after a refused login, which remains the cause.
        if (isLoginRefused(error)) loginRefusal = error;
        throw loginRefusal ?? error;
      }
    }),
  );
}

function testSmtp(
  input: ImapAccountInput,
  host: ResolvedHost,
  credentials: Credentials,
  signal: AbortSignal,
) {
  const servers = listServerCandidates(input.smtpHost, input.smtpPort, input.tls);
  return tryCandidates(servers, canTryNextMode, async (server) => {
    const session = await openSmtpSession(host, server, credentials, signal);
    session.close();
    return { server, maxMessageBytes: session.maxMessageBytes };
  });
}

function toApiError(error: ProviderError, protocol: Protocol): ApiError {
  const { message } = error;
  if (error instanceof HostNotAllowedError) {
    return new ApiError('host_not_allowed', message, { protocol });
  }
  if (error instanceof CertificateError) {
    return new ApiError('server_unreachable', message, { protocol, reason: 'certificate' });
  }
  return error.toConnectionError({ protocol });
}

async function reportFailure<Result>(protocol: Protocol, step: Promise<Result>): Promise<Result> {
  try {
    return await step;
  } catch (error) {
    throw toApiError(toProviderError(error), protocol);
  }
}

async function rejectOnAbort(signal: AbortSignal): Promise<never> {
  await once(signal, 'abort');
  throw signal.reason;
}

export async function testConnection(
  input: ImapAccountInput,
  resolveHost: HostResolver,
  signal = AbortSignal.timeout(TIMEOUT_MS),
): Promise<ConnectionTestResult> {
  // A DNS lookup cannot be aborted.
  const timeout = rejectOnAbort(signal);
  const [imapHost, smtpHost] = await Promise.all([
    reportFailure('imap', Promise.race([resolveHost(input.imapHost), timeout])),
    reportFailure('smtp', Promise.race([resolveHost(input.smtpHost), timeout])),
  ]);
  const imap = await reportFailure('imap', testImap(input, imapHost, signal));
  const smtp = await reportFailure('smtp', testSmtp(input, smtpHost, imap.credentials, signal));
  return {
    login: { address: input.address, ...imap.credentials, imap: imap.server, smtp: smtp.server },
    maxMessageBytes: smtp.maxMessageBytes,
  };
}
