export const ScannerCode = (): null => null;
