import { persistedStore } from './persisted';

interface StoredScannerCode {
  code: string | null;
  readAt: number;
}

const empty: StoredScannerCode = { code: null, readAt: 0 };

/** The promoter's own code, to show offline. It admits tickets, so a phone has it in the secure store. */
export const useStoredScannerCode = persistedStore('scanner-code', empty);

export const forgetScannerCode = (): void => void useStoredScannerCode.setState(empty);
