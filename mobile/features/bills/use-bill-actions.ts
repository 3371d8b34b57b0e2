import { formatRupees, sum, type Bill, type BillDetail } from '@dohani/domain';
import { useTranslation } from 'react-i18next';
import { useConfirm } from '@/components/dialogs/use-confirm';
import { ProblemError } from '@/services/problem-error';
import { useMilkmenQuery } from '../milkmen/queries';
import { usePrint } from '../printing/PrintHost';
import { useDocuments } from '../printing/use-documents';
import { billPage, billSlip } from './bill-paper';
import { useFinalizeBillsMutation } from './queries';

/** What can be done to one bill or to a whole list of them. */
export function useBillActions() {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const documents = useDocuments();
  const print = usePrint();
  const milkmen = useMilkmenQuery().data;
  const [finalizeBills] = useFinalizeBillsMutation();

  function milkmanOf({ milkmanId }: Bill) {
    const milkman = milkmen?.find(({ id }) => id === milkmanId);
    if (!milkman) throw new ProblemError({ code: 'unknown_milkman' });
    return milkman;
  }
  const pageOf = (bill: BillDetail) => billPage(t, bill, milkmanOf(bill));

  return {
    sharePdf: (title: string, bills: BillDetail[]) => documents.sharePdf(title, bills.map(pageOf)),
    print: (bill: BillDetail) =>
      print({ slip: billSlip(t, bill, milkmanOf(bill)), page: pageOf(bill) }),
    finalize: async (drafts: Bill[]) => {
      const message = t('bills.finalizeMessage', {
        net: formatRupees(sum(drafts.map((bill) => bill.net))),
      });
      if (
        !(await confirm({
          title: t('bills.finalizeAll', { count: drafts.length }),
          message,
          action: t('bills.finalize'),
        }))
      )
        return;
      await finalizeBills(drafts.map(({ id, net }) => ({ id, net }))).unwrap();
    },
  };
}
