import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { Files } from '../../device';
import { fileName } from '../../file-name';
import { pickChart } from '../pick-chart';

export const phoneFiles: Files = {
  pickChart: () => pickChart((asset) => new File(asset.uri)),

  async shareCsv(name, text) {
    const file = new File(Paths.cache, fileName(name, 'csv'));
    file.create({ overwrite: true });
    file.write(text);
    await shareAsync(file.uri, { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' });
  },
};
