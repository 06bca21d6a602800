export const VerifyBanner = (): null => null;
