/**
 * The e-mail keypad on a plain text box. The prop would make it `type="email"`, in which Chrome rewrites the domain:
 * `straße.de` becomes `strasse.de`, which is someone else's.
 */
export const addressInput = {
  props: { inputMode: undefined },
  prepare: (box: HTMLInputElement | null): void => box?.setAttribute('inputmode', 'email'),
};
