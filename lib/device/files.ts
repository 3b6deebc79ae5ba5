import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import type { FileService, TextFile } from '@/lib/services/device';

const A4_SIZE_POINTS = { width: 595, height: 842 };

export const deviceFiles: FileService = {
  async pickTextFile(): Promise<TextFile | null> {
    // No MIME filter: file providers report inconsistent types for CSV and GeoJSON.
    const { assets } = await getDocumentAsync();
    const asset = assets?.[0];
    return asset ? { name: asset.name, text: await new File(asset.uri).text() } : null;
  },

  async shareCsv(fileName: string, csv: string): Promise<void> {
    const file = new File(Paths.cache, fileName);
    file.create({ overwrite: true });
    file.write(csv);
    await shareAsync(file.uri, { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' });
  },

  async sharePdf(fileName: string, html: string): Promise<void> {
    const { uri } = await printToFileAsync({ html, ...A4_SIZE_POINTS });
    const file = new File(Paths.cache, fileName);
    await new File(uri).move(file, { overwrite: true });
    await shareAsync(file.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
  },

  async shareText(message: string): Promise<void> {
    await Share.share({ message });
  },
};
