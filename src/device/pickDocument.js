import { getDocumentAsync } from 'expo-document-picker';
import { MEGABYTE, requireSize } from './guards';

/** Opens the system's file picker. Nothing is read until `bytes()` calls `readBytes`. */
export async function pickDocument({ types = '*/*', maxBytes = 20 * MEGABYTE } = {}, readBytes) {
  const { canceled, assets } = await getDocumentAsync({ type: types, base64: false });
  if (canceled) return null;
  const [asset] = assets;
  requireSize({ noun: 'file', size: asset.size, maxBytes });
  return { name: asset.name, size: asset.size, bytes: () => readBytes(asset) };
}
