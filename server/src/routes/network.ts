import type { Request } from 'express';
import ipaddr from 'ipaddr.js';

/** What a provider commonly gives one home. */
const IPV6_PREFIX = 56;

/** Whom a request counts against: an IPv4 address, or the block in which one sender can pick any IPv6 address. */
export function networkOf({ ip = '' }: Request): string {
  if (!ipaddr.isValid(ip)) return ip;
  const address = ipaddr.process(ip);
  return String(
    address.kind() === 'ipv6' ? ipaddr.IPv6.networkAddressFromCIDR(`${address}/${IPV6_PREFIX}`) : address,
  );
}
