import { getDocumentAsync } from 'expo-document-picker';

import { showToast } from '@/components/ui/primitives';
import type { FileService, TextFile } from '@/lib/services/device';

function downloadFile(fileName: string, content: string, mimeType: string): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([content], { type: mimeType }));
  link.download = fileName;
  link.click();
  URL.revokeObjectURL(link.href);
}

export const browserFiles: FileService = {
  async pickTextFile(): Promise<TextFile | null> {
    const { assets } = await getDocumentAsync({ base64: false });
    const file = assets?.[0]?.file;
    return file ? { name: file.name, text: await file.text() } : null;
  },

  async shareCsv(fileName: string, csv: string): Promise<void> {
    downloadFile(fileName, csv, 'text/csv');
  },

  /** Opens the page in a new tab, where the browser's print dialog can save it as a PDF. */
  async sharePdf(_fileName: string, html: string): Promise<void> {
    window.open(URL.createObjectURL(new Blob([html], { type: 'text/html;charset=utf-8' })));
  },

  async shareText(message: string): Promise<void> {
    await navigator.clipboard.writeText(message);
    showToast('Copied to the clipboard');
  },
};
