/** An IBAN or a payment reference as it is printed and read aloud. */
export const inFours = (code: string): string => code.replace(/.{4}(?=.)/g, '$& ');
