import type { Request } from 'express';
import ipaddr from 'ipaddr.js';

/** The key for limits per client. One IPv6 subscriber holds a whole /64, so that counts as one. */
export function getClientNetwork({ ip = '' }: Pick<Request, 'ip'>): string {
  if (!ipaddr.isValid(ip)) return 'unknown';
  const address = ipaddr.process(ip);
  if (address instanceof ipaddr.IPv4) return address.toString();
  return new ipaddr.IPv6([...address.parts.slice(0, 4), 0, 0, 0, 0]).toString();
}
