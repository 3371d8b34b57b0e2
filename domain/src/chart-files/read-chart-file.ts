import {
  NO_FORMULA,
  NO_GRID,
  type BetweenSteps,
  type ChartMilkType,
  type ChartRates,
} from '../charts/chart.js';
import { LIMITS } from '../limits.js';
import { rangeOf, type Range } from '../numbers/decimal.js';
import type { Problem } from '../problems/problem.js';
import { chooseAxes, type FatPlace } from './steps/axes.js';
import { buildGrid } from './steps/build-grid.js';
import { takeDetails } from './steps/details.js';
import { findRates } from './steps/find-rates.js';
import { distinct, type FoundRate } from './steps/found-rate.js';
import { FileRefusal } from './steps/refusal.js';
import { sortRows } from './steps/row-kinds.js';
import { splitIntoRows } from './steps/rows.js';
import { milkTypeIn } from './steps/words.js';

export interface ChartFile {
  /** In bytes. The text of a file past the limit is not looked at. */
  size: number;
  text: string;
}

/** The owner's answers to what an earlier reading asked. */
export interface ChartAnswers {
  milk?: string;
  fatPlace?: FatPlace;
}

export interface ChartInFile {
  kind: 'chart';
  rates: Omit<ChartRates, 'betweenSteps'>;
  /** These three are null where the file does not say. */
  name: string | null;
  milkType: ChartMilkType | null;
  betweenSteps: BetweenSteps | null;
  lineByCell: Map<string, number>;
  notices: Problem[];
}

export type ChartQuestion =
  { kind: 'which_milk'; choices: string[] } | { kind: 'which_is_fat'; first: Range; second: Range };

export type ChartReading = ChartInFile | ChartQuestion | { kind: 'refused'; problem: Problem };

export function readChartFile(file: ChartFile, answers: ChartAnswers = {}): ChartReading {
  try {
    if (file.size > LIMITS.chartFileBytes) throw new FileRefusal('file_too_large');
    return readChart(file.text, answers);
  } catch (error) {
    if (error instanceof FileRefusal) return { kind: 'refused', problem: error.problem };
    throw error;
  }
}

function readChart(text: string, answers: ChartAnswers): ChartInFile | ChartQuestion {
  const { details, formula, rows } = takeDetails(splitIntoRows(text));
  const everyRate = findRates(sortRows(rows));
  if (everyRate.length === 0) {
    if (!formula) throw new FileRefusal('file_has_no_chart');
    const rates = { mode: 'formula', ...formula, ...NO_GRID } as const;
    return { kind: 'chart', ...details, rates, lineByCell: new Map(), notices: [] };
  }

  const milks = distinct(everyRate.map((each) => each.milk));
  const milk = milks.length === 1 ? milks[0] : milks.find((each) => each === answers.milk);
  if (milk === undefined) return { kind: 'which_milk', choices: milks };
  const found = everyRate.filter((each) => each.milk === milk);

  const steps = stepsOf(found);
  const labels = found[0]?.labels ?? {};
  let axes = chooseAxes(steps, labels, answers.fatPlace);
  // Only our own export has this detail, and it always writes FAT down the side.
  if (details.betweenSteps) axes ??= chooseAxes(steps, labels, 'first');
  if (!axes)
    return { kind: 'which_is_fat', first: rangeOf(steps.first), second: rangeOf(steps.second) };

  const { grid, lineByCell, notices } = buildGrid(found, axes);
  return {
    kind: 'chart',
    ...details,
    milkType: milkTypeIn(milk) ?? details.milkType,
    rates: { mode: axes.mode, ...NO_FORMULA, ...grid },
    lineByCell,
    notices,
  };
}

function stepsOf(found: FoundRate[]) {
  return {
    first: distinct(found.map((each) => each.first)),
    second: distinct(found.map((each) => each.second)),
  };
}
