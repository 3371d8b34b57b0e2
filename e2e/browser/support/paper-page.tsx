import bold from '@expo-google-fonts/noto-sans-devanagari/700Bold/NotoSansDevanagari_700Bold.ttf';
import regular from '@expo-google-fonts/noto-sans-devanagari/400Regular/NotoSansDevanagari_400Regular.ttf';
import { createRoot } from 'react-dom/client';
import logo from '@/assets/favicon.png';
import { billPage, billSlip } from '@/features/bills/bill-paper';
import { statementPaper } from '@/features/ledgers/statement-paper';
import { papersAsHtml } from '@/features/printing/paper-html';
import { SlipView } from '@/features/printing/SlipView';
import { createI18n } from '@/i18n/i18n';

// This runs in the browser. It hands the app's own paper code to the tests.

const letterhead = { name: 'श्री गोकुल दुग्ध उत्पादक सहकारी समिति, Rampura', phone: '9000000001', logo };
const milkman = {
  code: 127,
  name: 'श्रीमती कृष्णा कुमारी पत्नी रामस्वरूप गुर्जर (Krishna Kumari, wife of Ramswaroop Gurjar)',
  bankAccount: '001234567890',
  ifsc: 'DEMO0001234',
};

Object.assign(window, {
  async billsAsHtml(bills, language) {
    const { t } = await createI18n(language);
    return papersAsHtml({
      papers: bills.map((bill) => billPage(t, bill, milkman)),
      letterhead,
      language,
    });
  },

  async statementAsHtml(period, ledger, language) {
    const { t } = await createI18n(language);
    return papersAsHtml({
      papers: [statementPaper(t, milkman, period, ledger)],
      letterhead,
      language,
    });
  },

  async drawSlip(bill, dotsAcross) {
    for (const [family, file] of Object.entries({ NotoRegular: regular, NotoBold: bold })) {
      document.fonts.add(await new FontFace(family, `url(${file})`).load());
    }
    const paper = billSlip((await createI18n('hi')).t, bill, milkman);
    createRoot(document.querySelector('main')).render(
      <SlipView {...{ paper, letterhead, dotsAcross }} />,
    );
  },
});
