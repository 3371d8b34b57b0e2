import Big from 'big.js';
import { object, type InferType } from 'yup';
import { roundTo } from '../numbers/decimal.js';
import { decimalField } from '../validation/fields.js';

/** The `a` and `b` of CLR = 4 × (SNF − a × FAT − b). Dairies use different ones. */
export const clrConstantsSchema = object({
  clrFatFactor: decimalField(3, { min: 0.1, max: 0.35 }, 'clr_fat_factor_out_of_range'),
  clrConstant: decimalField(3, { min: 0, max: 1.2 }, 'clr_constant_out_of_range'),
});
export type ClrConstants = InferType<typeof clrConstantsSchema>;

export const DEFAULT_CLR_CONSTANTS: ClrConstants = { clrFatFactor: 0.21, clrConstant: 0.36 };

function snfAtZeroClr(fat: number, constants: ClrConstants): Big {
  return Big(fat).times(constants.clrFatFactor).plus(constants.clrConstant);
}

export function clrFrom(fat: number, snf: number, constants: ClrConstants): number {
  return roundTo(Big(snf).minus(snfAtZeroClr(fat, constants)).times(4), 1);
}

export function snfFrom(fat: number, clr: number, constants: ClrConstants): number {
  return roundTo(Big(clr).div(4).plus(snfAtZeroClr(fat, constants)), 1);
}
