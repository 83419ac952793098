import { getDocumentAsync } from 'expo-document-picker';

export interface PickedDocument {
  byteCount: number;
  /** A value for `FormData.append`. */
  formPart: Blob;
}

/** Opens the system's file picker. Resolves to null when the user cancels. */
export async function pickDeviceDocument(): Promise<PickedDocument | null> {
  // No type filter: file providers report KML, GPX and GeoJSON under inconsistent types.
  const asset = (await getDocumentAsync()).assets?.[0];
  if (!asset) return null;
  // React Native's FormData streams a file from this descriptor.
  const descriptor = { uri: asset.uri, name: asset.name, type: 'application/octet-stream' };
  return { byteCount: asset.size ?? 0, formPart: descriptor as unknown as Blob };
}
