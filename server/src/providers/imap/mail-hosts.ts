import ipaddr from 'ipaddr.js';
import { lookup } from 'node:dns/promises';
import { isIP } from 'node:net';
import { ProviderError } from '../provider-error';

type AddressRange = [address: ipaddr.IPv4 | ipaddr.IPv6, prefixLength: number];

export interface MailHostOptions {
  /** Private addresses or CIDR ranges that accounts may use. */
  hostAllowlist: string[];
  /** PEM certificates that replace Node's trusted authorities. */
  certificateAuthorities?: string[];
}

/** Options for imapflow and nodemailer: connect to `host`, verify the certificate of `servername`. */
export interface ResolvedHost {
  host: string;
  servername: string | undefined;
  tls: { ca: string[] | undefined };
}

export type HostResolver = (hostname: string) => Promise<ResolvedHost>;

export class HostNotAllowedError extends ProviderError {
  constructor() {
    super('unavailable', 'The mail host has a private address that is not in MAIL_HOST_ALLOWLIST');
  }
}

export class CertificateError extends ProviderError {
  constructor() {
    super(
      'unavailable',
      "The mail host's TLS certificate is untrusted, expired or for another name",
    );
  }
}

/** Goes by Node's message, because nodemailer replaces the error's code. */
export function isCertificateFailure({ message = '' }: Partial<Error>): boolean {
  return /certificate/i.test(message);
}

const GLOBAL_UNICAST_IPV6_RANGE = ipaddr.parseCIDR('2000::/3');

export function parseAllowlist(entries: string[]): AddressRange[] {
  return entries.map((entry) => {
    if (ipaddr.isValidCIDR(entry)) return ipaddr.parseCIDR(entry);
    if (isIP(entry)) return [ipaddr.parse(entry), isIP(entry) === 4 ? 32 : 128];
    throw new Error(`MAIL_HOST_ALLOWLIST entry "${entry}" is not an IP address or a CIDR range`);
  });
}

function isPublicAddress(address: string): boolean {
  const parsed = ipaddr.parse(address);
  if (parsed.range() !== 'unicast') return false;
  return parsed.kind() === 'ipv4' || parsed.match(GLOBAL_UNICAST_IPV6_RANGE);
}

export function isAddressAllowed(address: string, allowlist: AddressRange[]): boolean {
  const unmapped = ipaddr.process(address);
  return (
    isPublicAddress(address) ||
    allowlist.some((range) => range[0].kind() === unmapped.kind() && unmapped.match(range))
  );
}

async function lookUpAddresses(hostname: string): Promise<string[]> {
  try {
    const records = await lookup(hostname, { all: true, order: 'ipv4first' });
    return records.map((record) => record.address);
  } catch {
    throw new ProviderError('unavailable', 'The DNS lookup of the mail host failed');
  }
}

/** Each connection resolves its host once, so DNS cannot answer differently after the check. */
export function createHostResolver(options: MailHostOptions): HostResolver {
  const allowlist = parseAllowlist(options.hostAllowlist);
  return async (hostname) => {
    const addresses = await lookUpAddresses(hostname);
    const allowedAddress = addresses.find((address) => isAddressAllowed(address, allowlist));
    if (!allowedAddress) throw new HostNotAllowedError();
    return {
      host: allowedAddress,
      servername: isIP(hostname) ? undefined : hostname,
      tls: { ca: options.certificateAuthorities },
    };
  };
}
