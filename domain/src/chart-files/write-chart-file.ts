import {
  cellKey,
  GRID_COLUMNS,
  type ChartRates,
  type ChartWrite,
  type GridMode,
} from '../charts/chart.js';
import { ratesByCell } from '../charts/grid.js';
import { formatRate, formatReading } from '../numbers/format.js';
import { asSpreadsheetText, toCsv } from '../spreadsheets/csv.js';

export function writeChartFile(chart: ChartRates & Pick<ChartWrite, 'name' | 'milkType'>): string {
  return toCsv([
    ['Name', asSpreadsheetText(chart.name)],
    ['Milk type', chart.milkType],
    ['Between steps', chart.betweenSteps],
    ...(chart.mode === 'formula' ? formulaRows(chart) : gridRows(chart, chart.mode)),
  ]);
}

function formulaRows(chart: ChartRates) {
  return [
    ['Base rate', chart.baseRate ?? 0],
    ['FAT factor', chart.fatFactor ?? 0],
    ['SNF factor', chart.snfFactor ?? 0],
  ];
}

function gridRows(chart: ChartRates, mode: GridMode) {
  const rates = ratesByCell(chart);
  const rateText = (fat: number, col: number) => {
    const rate = rates.get(cellKey(fat, col));
    return rate === undefined ? '' : formatRate(rate);
  };
  return [
    [`FAT/${GRID_COLUMNS[mode].name}`, ...chart.colSteps.map(formatReading)],
    ...chart.fatSteps.map((fat) => [
      formatReading(fat),
      ...chart.colSteps.map((col) => rateText(fat, col)),
    ]),
  ];
}
