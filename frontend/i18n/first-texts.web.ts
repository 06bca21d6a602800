import common from '@csm/contract/locales/en/screens/common.json';

/** Just enough for the crash screen, so that a browser downloads one language and not two. */
export const firstTexts = { common };

export const startsWithBackOffice = false;
