import {
  cellKey,
  doubtsAbout,
  hasWideSteps,
  withRate,
  type CellPlace,
  type ChartDetails,
  type ChartInFile,
  type Doubt,
  type RateGrid,
} from '@dohani/domain';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/buttons/Button';
import { Notice } from '@/components/feedback/Notice';
import { FormProblems } from '@/components/forms/FormScreen';
import { useRecordId } from '@/components/forms/use-record-id';
import { Icon } from '@/components/Icon';
import { Body } from '@/components/layout/Body';
import { Screen } from '@/components/layout/Screen';
import { useGo } from '@/components/navigation/use-go';
import { useLeaveGuard } from '@/components/navigation/use-leave-guard';
import { Text } from '@/components/Text';
import { dotted, problemText } from '@/i18n/wording';
import { rangesText } from '../chart-wording';
import { ChartDetailsFields, useChartDetails } from '../ChartDetails';
import { SampleRates } from '../editor/FormulaEditor';
import { CellKeypad } from '../grid/CellKeypad';
import { RateGridView } from '../grid/RateGridView';
import { useCellTyping } from '../grid/use-cell-typing';
import { useSaveChartMutation } from '../queries';

export function ImportPreview({ fileName, found }: { fileName: string; found: ChartInFile }) {
  const { t } = useTranslation();
  const go = useGo();
  const id = useRecordId();
  const [saveChart] = useSaveChartMutation();
  const { mode } = found.rates;
  const [grid, setGrid] = useState<RateGrid>(found.rates);
  const typing = useCellTyping(grid, correct);
  // The milk type is left open when the file does not say: a wrong guess would misprice every entry.
  const details = useChartDetails({
    name: found.name ?? fileName.replace(/\.\w+$/, ''),
    milkType: found.milkType ?? undefined,
    betweenSteps: found.betweenSteps ?? 'exact',
  });
  const allowLeaving = useLeaveGuard(details.form.isDirty || grid !== found.rates);
  const doubts = useMemo(() => (mode === 'formula' ? [] : doubtsAbout(grid, mode)), [grid, mode]);
  const doubtedCells = doubts.flatMap((doubt) => doubt.cell ?? []);

  /** In a file of FAT and rate alone, one line filled the whole row. */
  function correct({ fat, col }: CellPlace, rate: number | null) {
    const cols = found.notices.some(({ code }) => code === 'file_fat_only') ? grid.colSteps : [col];
    setGrid(cols.reduce((next, each) => withRate(next, { fat, col: each }, rate), grid));
  }

  async function save(valid: ChartDetails) {
    await saveChart({ id, ...found.rates, ...grid, ...valid, ...details.schedule }).unwrap();
    allowLeaving();
    go.popTo('Charts');
  }

  const gridView = mode !== 'formula' && (
    <RateGridView
      grid={grid}
      mode={mode}
      selected={typing.selected}
      spotlight={doubtedCells[0]}
      onSelect={typing.select}
      doubted={new Set(doubtedCells.map((cell) => cellKey(cell.fat, cell.col)))}
    />
  );
  if (typing.selected && mode !== 'formula') {
    return (
      <Screen isWide title={t('chartImport.check')}>
        {gridView}
        <CellKeypad {...typing} mode={mode} />
      </Screen>
    );
  }

  const count = grid.cells.length;
  return (
    <Screen
      isWide
      title={t('chartImport.check')}
      footer={
        <>
          <FormProblems {...details.form} />
          <Button
            label={gridView ? t('chartImport.import', { count }) : t('common.save')}
            onPress={() => details.form.submit(save)}
          />
        </>
      }
    >
      <Body>
        <View className="flex-row items-center gap-3 rounded-2xl border border-line px-3 py-2">
          <Icon name="document-text-outline" size={26} />
          <View className="flex-1">
            <Text size="small" bold numberOfLines={1}>
              {fileName}
            </Text>
            <Text size="label" tone="muted">
              {gridView
                ? dotted(t('chartImport.rates', { count }), rangesText(t, grid, mode))
                : t('charts.modes.formula')}
            </Text>
          </View>
        </View>
        <Findings found={found} doubts={doubts} onCorrect={typing.select} />
        {gridView ? (
          <View className="-mx-3 h-[184px]">{gridView}</View>
        ) : (
          <SampleRates chart={{ ...found.rates, betweenSteps: 'exact' }} />
        )}
        <ChartDetailsFields {...details} asksRule={hasWideSteps(grid)} />
      </Body>
    </Screen>
  );
}

interface FindingsProps {
  found: ChartInFile;
  doubts: Doubt[];
  onCorrect: (place: CellPlace) => void;
}

/** Doubtful cells are put to the owner one at a time. */
function Findings({ found, doubts, onCorrect }: FindingsProps) {
  const { t } = useTranslation();
  const [first, ...others] = doubts.filter((doubt) => doubt.cell);
  const cell = first?.cell;
  return (
    <>
      {[...found.notices, ...doubts.filter((doubt) => !doubt.cell)].map((notice, index) => (
        <Notice key={index} text={problemText(t, notice)} />
      ))}
      {cell && (
        <Notice
          text={t('chartImport.doubt', {
            line: found.lineByCell.get(cellKey(cell.fat, cell.col)) ?? '—',
            doubt: problemText(t, first),
          })}
          onPress={() => onCorrect(cell)}
        />
      )}
      {others.length > 0 && (
        <Text size="label" tone="caution" className="px-1">
          {t('chartImport.moreDoubts', { total: others.length })}
        </Text>
      )}
    </>
  );
}
