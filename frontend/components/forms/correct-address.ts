import { POPULAR_DOMAINS, POPULAR_SLDS, run } from '@zootools/email-spell-checker';

/** The library knows few providers outside America, and would take these for slips. */
const providers = [
  ...POPULAR_DOMAINS,
  ...['hotmail.com', 'outlook.com', 'yahoo.com', 'live.com'],
  ...['ziggo.nl', 'kpnmail.nl', 'planet.nl', 'hetnet.nl', 'xs4all.nl', 'telenet.be', 'skynet.be'],
  ...['gmx.de', 'gmx.net', 't-online.de', 'freenet.de', 'posteo.de', 'arcor.de', 'bluewin.ch'],
  ...['orange.fr', 'wanadoo.fr', 'free.fr', 'sfr.fr', 'laposte.net', 'neuf.fr'],
  ...['libero.it', 'virgilio.it', 'alice.it', 'tiscali.it', 'fastwebnet.it'],
];
const inManyCountries = [...POPULAR_SLDS, 'gmx'];
/** Real, and a letter or two from a better-known one. */
const lookalikes = /^(e?mail\.(com|de|it|fr)|protonmail\.ch|gmx\.\w+)$/;
const otherCountry = /\.(?!co$|cm$|om$)[a-z]{2}$/;

/** The address that was probably meant. A domain that resembles no provider is left alone, unless `.com` is misspelt. */
export function correctAddress(typed: string): string | undefined {
  const [, name, domain = ''] = /^(.+)@([\w.-]+)$/.exec(typed.trim().toLowerCase()) ?? [];
  if (!name || lookalikes.test(domain)) return undefined;
  // Two letters turn any short domain into another.
  const threshold = domain.length > 8 ? 2 : 1.5;
  const meant = run({
    email: `name@${domain}`,
    domains: providers,
    secondLevelDomains: inManyCountries,
    domainThreshold: threshold,
    secondLevelThreshold: domain.indexOf('.') > 5 ? 2 : 0.5,
  })?.domain;
  const [provider = ''] = meant?.split('.') ?? [];
  // `orange.be` is no slip for `orange.fr`.
  if (domain.startsWith(`${provider}.`) && otherCountry.test(domain)) return undefined;
  if (meant && (providers.includes(meant) || inManyCountries.includes(provider))) return `${name}@${meant}`;
  const withCom = domain.replace(/\.(con|cmo|ocm|vom|comm)$/, '.com');
  return withCom === domain ? undefined : `${name}@${withCom}`;
}
