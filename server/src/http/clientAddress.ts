import type { Request } from 'express';
import ipaddr from 'ipaddr.js';

// Some proxies append the client's port, which differs for each connection.
const ADDRESS_WITH_PORT_PATTERN = /^(?:\[(.+)\]|([\d.]+)):\d+$/;

/** Returns the client's IPv4 address, or the /64 prefix of its IPv6 address, since one subscriber holds all of that. */
export function getClientAddress({ ip = '' }: Request): string {
  const addressText = ip.replace(ADDRESS_WITH_PORT_PATTERN, '$1$2');
  if (!ipaddr.isValid(addressText)) return '';

  const address = ipaddr.process(addressText);
  if (address.kind() === 'ipv4') return address.toString();
  return ipaddr.IPv6.networkAddressFromCIDR(`${address.toString()}/64`).toString();
}
