import type { DocumentPickerAsset } from 'expo-document-picker';

export const pickedBytes = (asset: DocumentPickerAsset): Promise<ArrayBuffer> =>
  new Response(asset.file).arrayBuffer();
