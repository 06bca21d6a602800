/** The texts that the app has before a language is loaded. */
export { default as firstTexts } from '@csm/contract/locales/en/app';
