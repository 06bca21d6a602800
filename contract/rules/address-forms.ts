interface Idna {
  domainToASCII(domain: string): string;
  domainToUnicode(domain: string): string;
}

/** Only the server converts. The app has no such module, and sends and shows an address as it is. */
const idna = (
  globalThis as { process?: { getBuiltinModule?(name: string): unknown } }
).process?.getBuiltinModule?.('node:url') as Idna | undefined;

/**
 * The form in which an address is stored, compared and mailed: `kasse@xn--mller-kva.de`, however `müller` was written.
 * A domain that cannot exist is left out.
 */
export const storedForm = (address: string): string =>
  address.replace(
    /@([a-z0-9.-]*[\u0080-\uffff][a-z0-9.\u0080-\uffff-]*)$/,
    (_, domain: string) => `@${idna?.domainToASCII(domain) ?? domain}`,
  );

/** The form that its owner knows: `kasse@müller.de`. */
export const readableForm = (address: string): string =>
  address.replace(/@(.*xn--.*)$/, (_, domain: string) => `@${idna?.domainToUnicode(domain) || domain}`);
