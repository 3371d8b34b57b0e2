import Big from 'big.js';

/** Rounds the decimal as written, half up: 4.35 gives 4.4, where binary floats give 4.3. */
export function roundTo(value: Big.BigSource, places: number): number {
  // Adding zero turns -0 into 0.
  return Big(value).round(places, Big.roundHalfUp).toNumber() + 0;
}

/** A quantity at a price, in rupees. Half a paisa rounds up. */
export function amountFor(quantity: number, price: number): number {
  return roundTo(Big(quantity).times(price), 2);
}

export function sum(values: readonly number[]): number {
  return values.reduce((total, value) => total.plus(value), Big(0)).toNumber();
}

export function subtract(value: number, ...deductions: number[]): number {
  return Big(value).minus(sum(deductions)).toNumber();
}

export interface Range {
  min: number;
  max: number;
}

export function isWithin(value: number, range: Range): boolean {
  return value >= range.min && value <= range.max;
}

export function rangeOf(values: readonly number[]): Range {
  return {
    min: values.reduce((least, value) => Math.min(least, value), Infinity),
    max: values.reduce((most, value) => Math.max(most, value), -Infinity),
  };
}

/** The middle value, or 0 of none. */
export function median(values: readonly number[]): number {
  return [...values].sort((a, b) => a - b)[Math.floor(values.length / 2)] ?? 0;
}
