import { amountFor, formatRupees, type Sale } from '@dohani/domain';
import moment from 'moment';
import { useTranslation } from 'react-i18next';
import { fullDayText } from '@/i18n/wording';
import { useMember } from '@/store/hooks';
import { useParties } from '../parties/queries';
import type { Paper } from '../printing/paper';
import { useProducts } from '../products/queries';

/** Made from the sale itself, because a phone that is offline cannot draw the next in a series. */
const invoiceNumber = ({ date, id }: Sale) =>
  `${moment(date).format('YYMMDD')}-${id.slice(0, 6).toUpperCase()}`;

export function useInvoice(sale: Sale): Paper {
  const { t } = useTranslation();
  const { upiId, bankAccount, ifsc } = useMember().business;
  const customers = useParties('customer');
  const products = useProducts();
  const waysToPay = [
    [t('profile.upiId'), upiId],
    [t('common.bankAccount'), bankAccount],
    [t('common.ifsc'), ifsc],
  ];
  return {
    title: t('sales.invoice'),
    mark: sale.deletedAt ? t('sync.deleted') : undefined,
    facts: [
      {
        label: t('payments.parties.customer'),
        value: sale.partyId ? customers.nameOf(sale.partyId) : t('sales.walkIn'),
      },
      { label: t('sales.invoiceNumber'), value: invoiceNumber(sale) },
      { label: t('common.date'), value: fullDayText(t, sale.date) },
      { label: t('payments.mode'), value: t(`payments.modes.${sale.mode}`) },
    ],
    tables: [
      {
        headings: [
          t('products.product'),
          t('sales.quantity'),
          t('sales.price'),
          t('common.amount'),
        ],
        rows: sale.lines.map((line) => [
          products.nameOf(line.productId),
          products.quantityText(line),
          formatRupees(line.price),
          formatRupees(amountFor(line.qty, line.price)),
        ]),
      },
    ],
    sums: [{ label: t('common.total'), value: formatRupees(sale.total), isMain: true }],
    notes: waysToPay.filter(([, value]) => value).map((way) => way.join(': ')),
  };
}
