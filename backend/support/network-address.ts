import ipaddr from 'ipaddr.js';

export function isLoopback(host: string): boolean {
  const bare = host.replace(/^\[|\]$/g, '');
  return bare === 'localhost' || (ipaddr.isValid(bare) && ipaddr.process(bare).range() === 'loopback');
}

function prefixOf(ip: string, bits: 48 | 64): string {
  if (!ip.includes(':') || !ipaddr.isValid(ip)) return ip;
  const address = ipaddr.process(ip);
  return address instanceof ipaddr.IPv6
    ? `${new ipaddr.IPv6(address.parts.map((part, index) => (index < bits / 16 ? part : 0)))}/${bits}`
    : `${address}`;
}

/** What limits count as one network address: an IPv4 address, or the /64 that one IPv6 connection gets. */
export const networkOf = (ip: string): string => prefixOf(ip, 64);

/** What held seats count as one network: an IPv4 address, or the /48 that one IPv6 customer may have all of. */
export const siteOf = (ip: string): string => prefixOf(ip, 48);

/** For a fair queue: a network address within its site, so that many /64s get no extra turns. Any other name stays itself. */
export const withinSite = (source: string): string[] => [siteOf(source.replace('/64', '')), source];
