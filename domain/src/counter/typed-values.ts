import type { ChartRates } from '../charts/chart.js';
import { lookUpRate, type RateLookup } from '../charts/rate-lookup.js';
import { isPricedAlike, type Collection } from '../collections/collection.js';
import { clrFrom, snfFrom, type ClrConstants } from '../milk/clr.js';
import {
  CLR_RANGE,
  FAT_RANGE,
  LITRES_RANGE,
  RATE_RANGE,
  SNF_RANGE,
  type Readings,
} from '../milk/readings.js';
import { amountFor, isWithin, roundTo } from '../numbers/decimal.js';
import { formatRate, formatReading } from '../numbers/format.js';
import { typedNumber } from '../numbers/typed-number.js';
import type { ProblemCode } from '../problems/problem.js';
import { emptyTyping, finishesItself, shownText, type EntryField, type Typing } from './typing.js';

const RULES = {
  litres: { places: 2, range: LITRES_RANGE, problem: 'litres_out_of_range' },
  fat: { places: 1, range: FAT_RANGE, problem: 'fat_out_of_range' },
  snf: { places: 1, range: SNF_RANGE, problem: 'snf_out_of_range' },
  clr: { places: 1, range: CLR_RANGE, problem: 'clr_out_of_range' },
  rate: { places: 2, range: RATE_RANGE, problem: 'rate_out_of_range' },
} as const;
type NumberField = keyof typeof RULES;

function valueOf(typing: Typing, field: NumberField): number | null {
  const typed = typedNumber(shownText(typing, field));
  const value = typed === null ? null : roundTo(typed, RULES[field].places);
  return value !== null && isWithin(value, RULES[field].range) ? value : null;
}

export interface PricingContext extends Pick<Collection, 'date' | 'shift' | 'milkType'> {
  chart: ChartRates | null;
  constants: ClrConstants;
  /** The entry that is being corrected. */
  original?: Collection;
}

export interface TypedValues {
  litres: number | null;
  readings: Readings | null;
  /** What applies unless a rate is typed. Null until the readings are complete. */
  lookup: RateLookup | null;
  rateOverridden: boolean;
  rate: number | null;
  amount: number | null;
  problems: Partial<Record<EntryField, ProblemCode>>;
}

export function typedValues(typing: Typing, context: PricingContext): TypedValues {
  const problems: TypedValues['problems'] = {};
  for (const field of ['litres', 'fat', typing.typedReading, 'rate'] as const) {
    if (typing.keys[field] && valueOf(typing, field) === null)
      problems[field] = RULES[field].problem;
  }

  const derived = readingsOf(typing, context);
  if (derived && !isWithin(derived.snf, SNF_RANGE)) problems.clr = 'clr_gives_bad_snf';
  const readings = problems.clr ? null : derived;

  const lookup = readings && (keptRate(readings, context) ?? lookUpRate(context.chart, readings));
  const rateOverridden = typing.keys.rate !== '';
  const rate = rateOverridden ? valueOf(typing, 'rate') : (lookup?.rate ?? null);
  const litres = valueOf(typing, 'litres');
  const amount = litres && rate && amountFor(litres, rate);
  return { litres, readings, lookup, rateOverridden, rate, amount, problems };
}

/** The first field that is out of range for good. One still being typed may yet come into range. */
export function settledBadField({ field, keys }: Typing, problems: TypedValues['problems']) {
  return (Object.keys(problems) as EntryField[]).find(
    (name) => name !== field || finishesItself(keys[name]),
  );
}

function readingsOf(typing: Typing, { constants, original }: PricingContext): Readings | null {
  const { typedReading } = typing;
  const fat = valueOf(typing, 'fat');
  const typed = valueOf(typing, typedReading);
  if (fat === null || typed === null) return null;
  // Deriving again could give another figure than the slip has, since the constants can change.
  if (original?.fat === fat && original[typedReading] === typed)
    return { fat, snf: original.snf, clr: original.clr };
  return typedReading === 'snf'
    ? { fat, snf: typed, clr: clrFrom(fat, typed, constants) }
    : { fat, snf: snfFrom(fat, typed, constants), clr: typed };
}

/** A correction keeps the rate on the slip, unless it changes something that the rate depends on. */
function keptRate(readings: Readings, context: PricingContext): RateLookup | null {
  const { original } = context;
  if (!original || original.rateOverridden) return null;
  return isPricedAlike(original, { ...context, ...readings })
    ? { rate: original.rate, cell: null }
    : null;
}

/** A saved entry, back in the form. */
export function typingOf(entry: Collection, code: number | null): Typing {
  const keys = {
    ...emptyTyping().keys,
    code: String(code ?? ''),
    litres: String(entry.qtyL),
    fat: formatReading(entry.fat),
    [entry.typedReading]: formatReading(entry[entry.typedReading]),
    rate: entry.rateOverridden ? formatRate(entry.rate) : '',
  };
  return { field: 'litres', keys, typedReading: entry.typedReading, replacing: true, slip: null };
}
