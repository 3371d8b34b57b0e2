import { array, object, type InferType } from 'yup';
import { SHIFTS } from '../calendar/shifts.js';
import { clrField, fatField, MILK_TYPES, rateField, SNF_RANGE } from '../milk/readings.js';
import { isWithin } from '../numbers/decimal.js';
import type { Problem } from '../problems/problem.js';
import {
  choiceField,
  dayField,
  decimalField,
  flagField,
  idField,
  nameField,
} from '../validation/fields.js';
import { wholeRecordRules } from '../validation/whole-record.js';

export const CHART_MILK_TYPES = [...MILK_TYPES, 'any'] as const;
export type ChartMilkType = (typeof CHART_MILK_TYPES)[number];

export const CHART_MODES = ['fat_snf', 'fat_clr', 'formula'] as const;
export type ChartMode = (typeof CHART_MODES)[number];
export type GridMode = Exclude<ChartMode, 'formula'>;

/** What runs across the top of each kind of grid. */
export const GRID_COLUMNS = {
  fat_snf: { name: 'SNF', range: SNF_RANGE, outOfRange: 'snf_out_of_range' },
  fat_clr: { name: 'CLR', range: { min: 15, max: 45 }, outOfRange: 'clr_column_out_of_range' },
} as const;

export const BETWEEN_STEPS_RULES = ['exact', 'lower', 'nearest'] as const;
export type BetweenSteps = (typeof BETWEEN_STEPS_RULES)[number];

export const FACTOR_RANGE = { min: -999, max: 999 };
export const factorField = () => decimalField(4, FACTOR_RANGE, 'factor_out_of_range');

// A column is an SNF or a CLR. CLR has the wider range; the chart checks SNF columns itself.
const cellSchema = object({ fat: fatField(), col: clrField(), rate: rateField() });
export type RateCell = InferType<typeof cellSchema>;

/** The steps ascend, and are listed apart from the cells so that an empty row or column survives. */
export interface RateGrid {
  fatSteps: number[];
  colSteps: number[];
  cells: RateCell[];
}

export const cellKey = (fat: number, col: number) => `${fat}/${col}`;

const chartFields = object({
  id: idField(),
  name: nameField(),
  milkType: choiceField(CHART_MILK_TYPES),
  mode: choiceField(CHART_MODES),
  betweenSteps: choiceField(BETWEEN_STEPS_RULES).default('exact'),
  isDefault: flagField(true),
  startDate: dayField().nullable().default(null),
  startShift: choiceField(SHIFTS).nullable().default(null),
  baseRate: factorField().nullable().default(null),
  fatFactor: factorField().nullable().default(null),
  snfFactor: factorField().nullable().default(null),
  fatSteps: array(fatField()).default([]),
  colSteps: array(clrField()).default([]),
  cells: array(cellSchema.required()).default([]),
});
export type ChartWrite = InferType<typeof chartFields>;

export const newChartSchema = chartFields.pick(['name', 'milkType', 'mode']);
export type NewChart = InferType<typeof newChartSchema>;

export const chartDetailsSchema = chartFields.pick(['name', 'milkType', 'betweenSteps']);
export type ChartDetails = InferType<typeof chartDetailsSchema>;

export const chartSchema = wholeRecordRules(chartFields, (chart) => {
  if ((chart.startDate === null) !== (chart.startShift === null)) {
    return { field: 'startDate', code: 'chart_start_incomplete' };
  }
  return chart.mode === 'formula' ? formulaProblem(chart) : gridProblem(chart, chart.mode);
});

function formulaProblem({ baseRate, fatFactor, snfFactor }: ChartWrite): Problem | null {
  const isComplete = baseRate !== null && fatFactor !== null && snfFactor !== null;
  return isComplete ? null : { field: 'baseRate', code: 'chart_formula_incomplete' };
}

function gridProblem(chart: ChartWrite, mode: GridMode): Problem | null {
  const { cells, colSteps } = tidyGrid(chart);
  if (cells.length === 0) return { field: 'cells', code: 'chart_has_no_rates' };
  if (new Set(cells.map((cell) => cellKey(cell.fat, cell.col))).size < cells.length) {
    return { field: 'cells', code: 'chart_cell_repeated' };
  }
  const { range, outOfRange } = GRID_COLUMNS[mode];
  return colSteps.every((col) => isWithin(col, range))
    ? null
    : { field: 'cells', code: outOfRange };
}

/** The part of a chart that prices milk. */
export type ChartRates = RateGrid &
  Pick<ChartWrite, 'mode' | 'betweenSteps' | 'baseRate' | 'fatFactor' | 'snfFactor'>;

export const NO_GRID: RateGrid = { fatSteps: [], colSteps: [], cells: [] };
export const NO_FORMULA = { baseRate: null, fatFactor: null, snfFactor: null };

export interface RateChart extends ChartWrite {
  updatedAt: string;
  deletedAt: string | null;
}

/** A chart without its grid, which is large. */
export type ChartSummary = Omit<RateChart, keyof RateGrid>;

const ascending = (values: number[]) => [...new Set(values)].sort((a, b) => a - b);

/** Puts a grid in order, with a step for every cell. */
export function tidyGrid({ fatSteps, colSteps, cells }: RateGrid): RateGrid {
  return {
    fatSteps: ascending([...fatSteps, ...cells.map((cell) => cell.fat)]),
    colSteps: ascending([...colSteps, ...cells.map((cell) => cell.col)]),
    cells: [...cells].sort((a, b) => a.fat - b.fat || a.col - b.col),
  };
}
