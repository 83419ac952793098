import type { TextFile } from '../../../src/services/types';

/** Stands in for the system share sheet with a browser download. */
export async function downloadFile({ name, mimeType, text }: TextFile): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([text], { type: mimeType }));
  link.download = name;
  link.click();
  URL.revokeObjectURL(link.href);
}
