import type { Cell } from './cells.js';
import type { Axis } from './words.js';

/** What the headings call the two steps. */
export interface AxisLabels {
  first?: Axis;
  second?: Axis;
}

/** One rate as the file has it, before it is known which of its two steps is the FAT. */
export interface FoundRate {
  /** The row's head in a grid. */
  first: number;
  /** The column's head in a grid. Null for FAT and rate alone. */
  second: number | null;
  labels: AxisLabels;
  cell: Cell;
  /** The milk type or the file's own word for it. Empty where the file names none. */
  milk: string;
}

export function distinct<Value>(values: (Value | null)[]): Value[] {
  return [...new Set(values)].filter((value) => value !== null);
}
