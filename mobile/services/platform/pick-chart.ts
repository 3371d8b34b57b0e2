import { LIMITS } from '@dohani/domain';
import { fileText } from '@dohani/domain/file-text';
import { getDocumentAsync, type DocumentPickerAsset } from 'expo-document-picker';
import type { PickedFile } from '../device';

type OpenFile = (asset: DocumentPickerAsset) => Pick<Blob, 'size' | 'arrayBuffer'> | undefined;

export async function pickChart(open: OpenFile): Promise<PickedFile | null> {
  // Any type is accepted, because Android greys out CSV files that it has labelled otherwise.
  const picked = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true, base64: false });
  const [asset] = picked.assets ?? [];
  const file = asset && open(asset);
  if (!asset || !file) return null;

  const isTooLarge = file.size > LIMITS.chartFileBytes;
  const text = isTooLarge ? '' : fileText(new Uint8Array(await file.arrayBuffer()));
  return { name: asset.name, size: file.size, text };
}
