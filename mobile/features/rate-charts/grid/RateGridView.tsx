import {
  cellKey,
  cellName,
  rangeOf,
  ratesByCell,
  type CellPlace,
  type GridMode,
  type RateGrid,
} from '@dohani/domain';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, View } from 'react-native';
import { useStableHandler } from '@/components/use-stable-handler';
import { Text } from '@/components/Text';
import { secondReading } from '../chart-wording';
import {
  CELL_HEIGHT,
  CELL_WIDTH,
  HEAD_HEIGHT,
  HEAD_WIDTH,
  HeadCell,
  RateCellView,
} from './GridCells';
import { useGridAxis } from './use-grid-axis';

interface Props {
  grid: RateGrid;
  mode: GridMode;
  selected: CellPlace | null;
  /** Is scrolled into view while nothing is selected. */
  spotlight?: CellPlace | null;
  /** The keys of cells to mark as doubtful. */
  doubted?: Set<string>;
  onSelect: (place: CellPlace) => void;
}

/** Scrolls both ways under frozen headers, and draws only the cells near the view. */
export function RateGridView({ grid, mode, selected, spotlight, doubted, onSelect }: Props) {
  const { t } = useTranslation();
  const [view, setView] = useState({ width: 300, height: 300 });
  const inView = selected ?? spotlight;
  const [across, columns] = useGridAxis({
    direction: 'x',
    steps: grid.colSteps,
    stepSize: CELL_WIDTH,
    viewSize: view.width,
    selected: inView?.col,
  });
  const [down, rows] = useGridAxis({
    direction: 'y',
    steps: grid.fatSteps,
    stepSize: CELL_HEIGHT,
    viewSize: view.height,
    selected: inView?.fat,
  });
  const select = useStableHandler(onSelect);
  const rates = useMemo(() => ratesByCell(grid), [grid]);
  const { min, max } = useMemo(() => rangeOf([...rates.values()]), [rates]);

  const cells = rows.drawn.flatMap(({ step: fat, at: top }) =>
    columns.drawn.map(({ step: col, at: left }) => {
      const key = cellKey(fat, col);
      const rate = rates.get(key);
      return (
        <RateCellView
          key={key}
          {...{ fat, col, top, left, rate }}
          name={cellName({ fat, col }, mode)}
          richness={rate && max > min ? (rate - min) / (max - min) : 0}
          isSelected={fat === selected?.fat && col === selected.col}
          isDoubted={doubted?.has(key) ?? false}
          onSelect={select}
        />
      );
    }),
  );

  return (
    <View className="mx-3 flex-1">
      <View className="flex-row" style={{ height: HEAD_HEIGHT }}>
        <View className="justify-center" style={{ width: HEAD_WIDTH }}>
          <Text
            size="label"
            tone="muted"
            maxFontSizeMultiplier={1}
          >{`${t(`milk.${secondReading(mode)}`)} →\n${t('milk.fat')} ↓`}</Text>
        </View>
        <View className="flex-1 overflow-hidden">
          <Animated.View
            style={{
              width: columns.length,
              height: HEAD_HEIGHT,
              transform: [{ translateX: columns.headerShift }],
            }}
          >
            {columns.drawn.map((head) => (
              <HeadCell
                key={head.step}
                {...head}
                side="top"
                isSelected={head.step === selected?.col}
              />
            ))}
          </Animated.View>
        </View>
      </View>
      <View className="flex-1 flex-row overflow-hidden">
        <Animated.View
          style={{
            position: 'absolute',
            width: HEAD_WIDTH,
            height: rows.length,
            transform: [{ translateY: rows.headerShift }],
          }}
        >
          {rows.drawn.map((head) => (
            <HeadCell
              key={head.step}
              {...head}
              side="left"
              isSelected={head.step === selected?.fat}
            />
          ))}
        </Animated.View>
        <Animated.ScrollView
          ref={across}
          horizontal
          nestedScrollEnabled
          keyboardShouldPersistTaps="handled"
          onScroll={columns.onScroll}
          scrollEventThrottle={16}
          onLayout={({ nativeEvent }) => setView(nativeEvent.layout)}
          style={{ marginLeft: HEAD_WIDTH }}
        >
          <Animated.ScrollView
            ref={down}
            nestedScrollEnabled
            keyboardShouldPersistTaps="handled"
            onScroll={rows.onScroll}
            scrollEventThrottle={16}
          >
            <View style={{ width: columns.length, height: rows.length }}>{cells}</View>
          </Animated.ScrollView>
        </Animated.ScrollView>
      </View>
    </View>
  );
}
