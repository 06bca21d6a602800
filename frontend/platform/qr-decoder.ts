/** Phones decode QR codes themselves. */
export const prepareQrDecoder = (): Promise<void> => Promise.resolve();
