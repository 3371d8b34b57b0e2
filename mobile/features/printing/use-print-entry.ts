import type { Collection } from '@dohani/domain';
import { useTranslation } from 'react-i18next';
import { useEntryFacts } from '../register/EntryHistory';
import { usePrint } from './PrintHost';

export function usePrintEntry() {
  const { t } = useTranslation();
  const print = usePrint();
  const factsOf = useEntryFacts();
  return (entry: Collection) => {
    const { amount, ...facts } = factsOf(entry);
    const mark = entry.corrected ? t('register.only.corrected') : undefined;
    print({
      slip: {
        title: t('printers.slip'),
        mark,
        facts: Object.values(facts),
        tables: [],
        sums: [amount],
      },
    });
  };
}
