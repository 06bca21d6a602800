/** Makes the browser ask before the page is closed, until the returned function is called. An app has no page. */
export const holdUnload = (): (() => void) | undefined => undefined;
