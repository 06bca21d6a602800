import decoder from 'zxing-wasm/reader/zxing_reader.wasm';

/** Points the camera's decoder at our own copy, which it would otherwise fetch from a CDN. */
export async function prepareQrDecoder(): Promise<void> {
  const { prepareZXingModule } = await import('barcode-detector');
  prepareZXingModule({ overrides: { locateFile: () => decoder } });
}
