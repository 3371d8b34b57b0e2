import {
  columnField,
  fatField,
  formatReading,
  rateField,
  withColumn,
  withoutColumn,
  withoutRow,
  withRatesRaised,
  withRow,
  type GridMode,
  type RateGrid,
} from '@dohani/domain';
import { useTranslation } from 'react-i18next';
import { RoundButton } from '@/components/buttons/RoundButton';
import { useAskNumber } from '@/components/dialogs/use-ask-number';
import { useChoose, useMenu } from '@/components/dialogs/use-choose';
import { ProblemError } from '@/services/problem-error';
import { secondReading } from '../chart-wording';

interface Props {
  grid: RateGrid;
  mode: GridMode;
  onEdit: (grid: RateGrid) => void;
}

export function GridMenu({ grid, mode, onEdit }: Props) {
  const { t } = useTranslation();
  const menu = useMenu();
  const choose = useChoose();
  const askNumber = useAskNumber();

  /** A menu item that asks for a number, and then changes the grid by it. */
  const item = (
    label: string,
    ask: (title: string) => Promise<number | undefined>,
    change: (grid: RateGrid, value: number) => RateGrid | null,
  ) => ({
    label,
    async value() {
      const answer = await ask(label);
      if (answer === undefined) return;
      const changed = change(grid, answer);
      if (!changed) throw new ProblemError({ code: 'rate_out_of_range' });
      onEdit(changed);
    },
  });

  const askAmount = (title: string) => askNumber(title, t('chartEditor.byAmount'), rateField());
  const askFat = (title: string) => askNumber(title, t('milk.fat'), fatField());
  const askColumn = (title: string) =>
    askNumber(title, t(`milk.${secondReading(mode)}`), columnField(mode));
  const pickFrom = (steps: number[]) => (title: string) =>
    choose(
      title,
      steps.map((value) => ({ value, label: formatReading(value) })),
    );

  const showMenu = () =>
    menu(t('common.options'), [
      { icon: 'arrow-up', ...item(t('chartEditor.raise'), askAmount, withRatesRaised) },
      {
        icon: 'arrow-down',
        ...item(t('chartEditor.lower'), askAmount, (now, amount) => withRatesRaised(now, -amount)),
      },
      { icon: 'add', ...item(t('chartEditor.addRow'), askFat, withRow) },
      { icon: 'add', ...item(t('chartEditor.addColumn'), askColumn, withColumn) },
      grid.fatSteps.length > 1 && {
        icon: 'remove',
        ...item(t('chartEditor.removeRow'), pickFrom(grid.fatSteps), withoutRow),
      },
      grid.colSteps.length > 1 && {
        icon: 'remove',
        ...item(t('chartEditor.removeColumn'), pickFrom(grid.colSteps), withoutColumn),
      },
    ]);
  return <RoundButton icon="ellipsis-vertical" label={t('common.options')} onPress={showMenu} />;
}
