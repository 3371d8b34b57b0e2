import { GRID_COLUMNS, type GridMode } from '../../charts/chart.js';
import { FAT_RANGE, SNF_RANGE } from '../../milk/readings.js';
import { isWithin, rangeOf, type Range } from '../../numbers/decimal.js';
import { FileRefusal } from './refusal.js';
import type { AxisLabels } from './found-rate.js';

export type FatPlace = 'first' | 'second';

export interface Axes {
  fatPlace: FatPlace;
  mode: GridMode;
}

type Steps = Record<FatPlace, number[]>;

/** One way to read the steps. */
interface Option extends Axes {
  fats: number[];
  cols: number[];
  /** The share of the chart that is believable when read this way. */
  fit: number;
}

const BELIEVABLE_COLUMNS: Record<GridMode, Range> = {
  // Charts often run past SNF 11, so only low values prove that an axis is FAT.
  fat_snf: { min: SNF_RANGE.min, max: FAT_RANGE.max },
  fat_clr: GRID_COLUMNS.fat_clr.range,
};

const LOWEST_USUAL_SNF = 7;

/** Tells the axes apart by their values, then by their labels. Null when the owner must say. */
export function chooseAxes(steps: Steps, labels: AxisLabels, answer?: FatPlace): Axes | null {
  const options = optionsFor(steps).filter(
    (option) => option.fit > 0 && !defiesLabels(option, labels),
  );
  const [best, runnerUp] = options.sort((a, b) => b.fit - a.fit);
  if (!best) throw outOfRange(steps);
  if (answer) return options.find((option) => option.fatPlace === answer) ?? best;

  const labelled = options.find((option) => option.fatPlace === labelledFatPlace(labels));
  if (best.fit === runnerUp?.fit) {
    if (labelled) return looksTurnedRound(labelled) ? null : labelled;
    return options.find(isTooRichForSnf) ?? null;
  }

  const labelsCouldBeRight = labelled && labelled !== best && labelled.fit > 0.5;
  return labelsCouldBeRight && !hasWideFat(best) ? null : best;
}

function optionsFor({ first, second }: Steps): Option[] {
  const option = (fatPlace: FatPlace, mode: GridMode, fats: number[], cols: number[]) => {
    const fit = shareWithin(fats, FAT_RANGE) * shareWithin(cols, BELIEVABLE_COLUMNS[mode]);
    return { fatPlace, mode, fats, cols, fit };
  };
  if (second.length === 0) return [option('first', 'fat_snf', first, [SNF_RANGE.min])];
  return [
    option('first', 'fat_snf', first, second),
    option('first', 'fat_clr', first, second),
    option('second', 'fat_snf', second, first),
    option('second', 'fat_clr', second, first),
  ];
}

function shareWithin(values: number[], range: Range): number {
  return values.filter((value) => isWithin(value, range)).length / values.length;
}

function labelledFatPlace({ first, second }: AxisLabels): FatPlace | undefined {
  if (first) return first === 'fat' ? 'first' : 'second';
  if (second) return second === 'fat' ? 'second' : 'first';
  return undefined;
}

/** FAT written as 35 for 3.5 looks like a CLR, which only the label "SNF" gives away. */
function defiesLabels(option: Option, labels: AxisLabels): boolean {
  const saysSnf = labels.first === 'snf' || labels.second === 'snf';
  return saysSnf && option.mode === 'fat_clr' && option.fatPlace !== labelledFatPlace(labels);
}

/** Milk varies far more in FAT than in SNF, and real charts follow it. */
function hasWideFat({ fats, cols }: Pick<Option, 'fats' | 'cols'>): boolean {
  const span = (values: number[]) => rangeOf(values).max - rangeOf(values).min;
  return span(fats) >= 2 * span(cols);
}

/** People write "FAT/SNF" in the corner whichever way the chart runs. */
function looksTurnedRound({ fats, cols }: Option): boolean {
  return rangeOf(cols).min < LOWEST_USUAL_SNF && hasWideFat({ fats: cols, cols: fats });
}

function isTooRichForSnf(option: Option): boolean {
  return rangeOf(option.fats).max > SNF_RANGE.max && hasWideFat(option);
}

function outOfRange({ first, second }: Steps): FileRefusal {
  const ranges = [first, second].filter((values) => values.length > 0).map(rangeOf);
  const text = ranges.map(({ min, max }) => `${min}–${max}`).join(' × ');
  return new FileRefusal('file_axes_out_of_range', { text });
}
