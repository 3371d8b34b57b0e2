import Big from 'big.js';
import type { Range } from './decimal.js';

/** Groups as 12,34,567. `Intl` is not used because its grouping varies with the Android version. */
function groupInLakhs(digits: string): string {
  const [whole = '', fraction] = digits.split('.');
  const grouped = whole.replace(/(\d)(?=(\d\d)*\d{3}$)/g, '$1,');
  return fraction ? `${grouped}.${fraction}` : grouped;
}

const signOf = (value: number) => (value < 0 ? '−' : '');

/** ₹1,23,456.00 */
export function formatRupees(amount: number): string {
  return `${signOf(amount)}₹${groupInLakhs(Big(amount).abs().toFixed(2))}`;
}

/** 4,120.5: only the decimals that the quantity has. */
export function formatQuantity(quantity: number): string {
  return signOf(quantity) + groupInLakhs(Big(quantity).abs().round(3).toFixed());
}

/** A FAT, SNF or CLR reading: 4.0 */
export function formatReading(reading: number): string {
  return Big(reading).toFixed(1);
}

/** A rate without its rupee sign: 38.00 */
export function formatRate(rate: number): string {
  return Big(rate).toFixed(2);
}

/** 3.0–6.0, or one reading when both ends are the same. */
export function formatRange({ min, max }: Range): string {
  return min === max ? formatReading(min) : `${formatReading(min)}–${formatReading(max)}`;
}
