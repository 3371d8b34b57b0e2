import Big from 'big.js';
import { object, type InferType } from 'yup';
import { fatField, RATE_RANGE, rateField } from '../milk/readings.js';
import { isWithin, roundTo } from '../numbers/decimal.js';
import { decimalField } from '../validation/fields.js';
import { wholeRecordRules } from '../validation/whole-record.js';
import { factorField, GRID_COLUMNS, type GridMode, type RateGrid } from './chart.js';
import { stepsBetween } from './grid.js';

export const columnField = (mode: GridMode) =>
  decimalField(1, GRID_COLUMNS[mode].range, GRID_COLUMNS[mode].outOfRange);

const stepField = () => decimalField(1, { min: 0.1, max: 5 }, 'step_out_of_range');

const planFields = (mode: GridMode) =>
  object({
    fatFrom: fatField(),
    fatTo: fatField(),
    fatStep: stepField(),
    colFrom: columnField(mode),
    colTo: columnField(mode),
    colStep: stepField(),
    /** The rate of the first cell. Without it the grid starts empty. */
    firstRate: rateField().nullable().default(null),
    perRow: factorField().nullable().default(null),
    perColumn: factorField().nullable().default(null),
  });
export type GridPlan = InferType<ReturnType<typeof planFields>>;

export const gridPlanSchema = (mode: GridMode) =>
  wholeRecordRules(planFields(mode), (plan) => {
    if (plan.fatTo < plan.fatFrom) return { field: 'fatTo', code: 'range_backwards' };
    if (plan.colTo < plan.colFrom) return { field: 'colTo', code: 'range_backwards' };
    if (plan.firstRate === null && (plan.perRow || plan.perColumn)) {
      return { field: 'firstRate', code: 'required' };
    }
    const allInRange = gridFromPlan(plan).cells.every((cell) => isWithin(cell.rate, RATE_RANGE));
    return allInRange ? null : { field: 'firstRate', code: 'rate_out_of_range' };
  });

export function gridFromPlan(plan: GridPlan): RateGrid {
  const fatSteps = stepsBetween({ min: plan.fatFrom, max: plan.fatTo }, plan.fatStep);
  const colSteps = stepsBetween({ min: plan.colFrom, max: plan.colTo }, plan.colStep);
  const { firstRate } = plan;
  if (firstRate === null) return { fatSteps, colSteps, cells: [] };

  const cells = fatSteps.flatMap((fat, row) => {
    const rowRate = Big(plan.perRow ?? 0)
      .times(row)
      .plus(firstRate);
    const rateAt = (column: number) =>
      roundTo(
        Big(plan.perColumn ?? 0)
          .times(column)
          .plus(rowRate),
        2,
      );
    return colSteps.map((col, column) => ({ fat, col, rate: rateAt(column) }));
  });
  return { fatSteps, colSteps, cells };
}

export const formulaSchema = object({
  baseRate: factorField(),
  fatFactor: factorField(),
  snfFactor: factorField(),
});
