import { getDocumentAsync } from 'expo-document-picker';

import type { PickedDocument } from '../../../src/services/documentPicker';

export async function pickBrowserDocument(): Promise<PickedDocument | null> {
  const file = (await getDocumentAsync({ base64: false })).assets?.[0]?.file;
  return file ? { byteCount: file.size, formPart: file } : null;
}
