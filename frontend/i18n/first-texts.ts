import app from '@csm/contract/locales/en/app';
import backOffice from '@csm/contract/locales/en/back-office';

/** The texts that the app has before a language is loaded. */
export const firstTexts = { ...app, ...backOffice };

/** A phone has every text in its bundle, so none need wait. */
export const startsWithBackOffice: boolean = true;
