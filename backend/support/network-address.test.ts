import { expect, it } from 'vitest';

import { networkOf, siteOf, withinSite } from './network-address';

it('counts an IPv6 /64 as one address, and an IPv4 address the same in either spelling', () => {
  expect(networkOf('2001:db8:1:2:aaaa::1')).toBe(networkOf('2001:DB8:1:2:bbbb::2'));
  expect(networkOf('2001:db8:1:2::1')).not.toBe(networkOf('2001:db8:1:3::1'));
  expect(networkOf('::ffff:192.0.2.7')).toBe(networkOf('192.0.2.7'));
});

it('counts an IPv6 /48 as one site', () => {
  expect(siteOf('2001:db8:1:2::1')).toBe('2001:db8:1::/48');
  expect(siteOf('2001:db8:1:ffff::1')).toBe('2001:db8:1::/48');
  expect(siteOf('2001:db8:2::1')).toBe('2001:db8:2::/48');
  expect(siteOf('::ffff:192.0.2.7')).toBe('192.0.2.7');
});

it('puts the /64s of one site in one line of a queue', () => {
  expect(withinSite(networkOf('2001:db8:7:1::9'))).toEqual(['2001:db8:7::/48', '2001:db8:7:1::/64']);
  expect(withinSite('192.0.2.7')).toEqual(['192.0.2.7', '192.0.2.7']);
});
