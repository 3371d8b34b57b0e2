import { withRate, type GridMode, type RateGrid } from '@dohani/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/buttons/Button';
import { Row } from '@/components/layout/Row';
import { Screen } from '@/components/layout/Screen';
import { Text } from '@/components/Text';
import { CellKeypad } from '../grid/CellKeypad';
import { RateGridView } from '../grid/RateGridView';
import { useCellTyping } from '../grid/use-cell-typing';
import { GridMenu } from './GridMenu';
import { useFinishEditing, type EditorProps } from './use-finish-editing';

export function GridEditor({ mode, ...props }: EditorProps & { mode: GridMode }) {
  const { t } = useTranslation();
  const [edits, setEdits] = useState<RateGrid[]>([]);
  const grid = edits.at(-1) ?? props.chart;
  const edit = (next: RateGrid) => setEdits([...edits, next]);
  const typing = useCellTyping(grid, (place, rate) => edit(withRate(grid, place, rate)));
  const finish = useFinishEditing(props, edits.length > 0 || typing.text !== null);
  const isTyping = typing.selected !== null;

  return (
    <Screen
      isWide
      title={props.chart.name}
      action={!isTyping && <GridMenu grid={grid} mode={mode} onEdit={edit} />}
      footer={
        !isTyping && (
          <>
            <Text size="label" tone="muted" className="text-center">
              {t('chartEditor.tapHint')}
            </Text>
            <Row>
              <Button
                inRow
                look="outline"
                icon="arrow-undo-outline"
                label={t('chartEditor.undo')}
                disabled={edits.length === 0}
                onPress={() => setEdits(edits.slice(0, -1))}
              />
              <Button
                inRow
                label={t('common.save')}
                disabled={grid.cells.length === 0}
                onPress={() => finish(grid)}
              />
            </Row>
          </>
        )
      }
    >
      <RateGridView grid={grid} mode={mode} selected={typing.selected} onSelect={typing.select} />
      <CellKeypad {...typing} mode={mode} />
    </Screen>
  );
}
