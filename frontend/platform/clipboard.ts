import { setStringAsync } from 'expo-clipboard';

/** Resolves to false when the browser refused. */
export const copyText = (text: string): Promise<boolean> => setStringAsync(text);
