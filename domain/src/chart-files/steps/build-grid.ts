import { cellKey, GRID_COLUMNS, tidyGrid, type RateCell } from '../../charts/chart.js';
import { cellName, stepsBetween } from '../../charts/grid.js';
import { FAT_RANGE, SNF_RANGE } from '../../milk/readings.js';
import { isWithin, rangeOf, type Range } from '../../numbers/decimal.js';
import { formatRange, formatRate, formatReading } from '../../numbers/format.js';
import type { Problem } from '../../problems/problem.js';
import type { Axes } from './axes.js';
import { readRate, type Cell } from './cells.js';
import { FileRefusal, refusalAt } from './refusal.js';
import { distinct, type FoundRate } from './found-rate.js';

interface Placed {
  fat: number;
  col: number | null;
  rate: number | null;
  cell: Cell;
}

const EVERY_SNF = stepsBetween(SNF_RANGE, 0.1);

export function buildGrid(found: FoundRate[], axes: Axes) {
  const columns = GRID_COLUMNS[axes.mode];
  const placed = found.map((each) => place(each, axes));
  refuseMixedShapes(placed);
  const kept = placed.filter(
    ({ fat, col }) => isWithin(fat, FAT_RANGE) && (col === null || isWithin(col, columns.range)),
  );

  const cells: RateCell[] = [];
  const lineByCell = new Map<string, number>();
  for (const { fat, col, rate, cell } of oneRateEach(kept, axes)) {
    for (const each of col === null ? EVERY_SNF : [col]) {
      cells.push({ fat, col: each, rate });
      lineByCell.set(cellKey(fat, each), cell.line);
    }
  }
  if (cells.length === 0) throw new FileRefusal('file_has_no_chart');

  const grid = tidyGrid({ fatSteps: fatsOf(kept), colSteps: colsOf(kept), cells });
  const notices: Problem[] = [
    ...leftOutNotice('FAT', fatsOf(placed), FAT_RANGE),
    ...leftOutNotice(columns.name, colsOf(placed), columns.range),
    ...roundingNotice(kept),
  ];
  if (kept.some(({ col }) => col === null)) notices.push({ code: 'file_fat_only' });
  return { grid, lineByCell, notices };
}

const fatsOf = (placed: Placed[]) => distinct(placed.map(({ fat }) => fat));
const colsOf = (placed: Placed[]) => distinct(placed.map(({ col }) => col));

/** A chart pays by FAT alone or by two readings, never both. */
function refuseMixedShapes(placed: Placed[]) {
  const fatOnly = placed.find(({ col }) => col === null);
  if (fatOnly && placed.some(({ col }) => col !== null)) {
    throw refusalAt(fatOnly.cell, 'file_missing_step');
  }
}

function place({ first, second, cell }: FoundRate, { fatPlace }: Axes): Placed {
  const rate = readRate(cell);
  return fatPlace === 'second' && second !== null
    ? { fat: second, col: first, rate, cell }
    : { fat: first, col: second, rate, cell };
}

/** A repeated rate is harmless. Two different ones are the owner's to settle. */
function oneRateEach(placed: Placed[], { mode }: Axes) {
  const byCell = new Map<string, Placed & { rate: number }>();
  for (const { fat, col, rate, cell } of placed) {
    if (rate === null) continue;
    const key = cellKey(fat, col ?? 0);
    const earlier = byCell.get(key);
    if (!earlier) byCell.set(key, { fat, col, rate, cell });
    else if (earlier.rate !== rate) {
      throw new FileRefusal('file_two_rates', {
        line: cell.line,
        text: cell.text,
        cell: col === null ? `FAT ${formatReading(fat)}` : cellName({ fat, col }, mode),
        firstLine: earlier.cell.line,
        firstRate: formatRate(earlier.rate),
      });
    }
  }
  return byCell.values();
}

function leftOutNotice(axis: string, steps: number[], allowed: Range): Problem[] {
  const text = [
    steps.filter((step) => step < allowed.min),
    steps.filter((step) => step > allowed.max),
  ]
    .filter((outside) => outside.length > 0)
    .map((outside) => formatRange(rangeOf(outside)))
    .join(', ');
  return text ? [{ code: 'file_steps_left_out', details: { axis, text } }] : [];
}

function roundingNotice(placed: Placed[]): Problem[] {
  const cell = placed.find(({ rate, cell }) => rate !== null && rate !== cell.number)?.cell;
  return cell
    ? [{ code: 'file_rates_rounded', details: { line: cell.line, text: cell.text } }]
    : [];
}
