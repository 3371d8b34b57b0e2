import { File, Paths } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import type { Documents } from '../../device';
import { fileName } from '../../file-name';
import { Queue } from '../../queue';

// Left alone, it uses US Letter and the phone's font size. iOS ignores the page's own margins.
const A4 = {
  width: 595,
  height: 842,
  textZoom: 100,
  margins: { top: 34, right: 34, bottom: 34, left: 34 },
};

const jobs = new Queue();
const makePdf = (html: string) => jobs.add(() => printToFileAsync({ html, ...A4 }));

export const phoneDocuments: Documents = {
  async sharePdf(html, title) {
    const named = new File(Paths.cache, fileName(title, 'pdf'));
    await new File((await makePdf(html)).uri).move(named, { overwrite: true });
    await shareAsync(named.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
  },

  async print(html) {
    const { uri } = await makePdf(html);
    await printAsync({ uri }).catch((error: Error & { code?: string }) => {
      // iOS reports a closed print dialog as an error.
      if (error.code !== 'ERR_PRINT_INCOMPLETE') throw error;
    });
  },
};
