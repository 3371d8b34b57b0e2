import { array, object, type InferType, type Schema } from 'yup';
import { LIMITS } from '../limits.js';
import { amountFor, sum } from '../numbers/decimal.js';
import { problem, type Problem } from '../problems/problem.js';
import { choiceField, dayField, idField, syncedFields } from '../validation/fields.js';
import { wholeRecordRules } from '../validation/whole-record.js';
import { priceField, quantityField } from './product.js';

export const TRADE_MODES = ['cash', 'upi', 'card', 'credit'] as const;

const goodsSchema = object({ productId: idField(), qty: quantityField() });
export type Goods = InferType<typeof goodsSchema>;

export const lineSchema = goodsSchema.shape({ price: priceField() });
export type TradeLine = InferType<typeof lineSchema>;

const linesField = <Line>(line: Schema<Line>) =>
  array(line)
    .required(problem('no_lines'))
    .min(1, problem('no_lines'))
    .max(LIMITS.linesPerSale, problem('too_many_lines'));

const tradeFields = object({
  id: idField(),
  /** Null for a walk-in. */
  partyId: idField().nullable().default(null),
  date: dayField(),
  mode: choiceField(TRADE_MODES),
  lines: linesField(lineSchema.required()),
});
/** What a sale and a purchase have in common. */
export type TradeWrite = InferType<typeof tradeFields>;

export interface Trade extends TradeWrite {
  total: number;
}

function creditProblem({ mode, partyId }: TradeWrite): Problem | null {
  return mode === 'credit' && !partyId ? { field: 'partyId', code: 'credit_needs_party' } : null;
}

export const tradeSchema = wholeRecordRules(tradeFields, creditProblem);

export const saleSchema = wholeRecordRules(tradeFields.shape(syncedFields), creditProblem);
export type SaleWrite = InferType<typeof saleSchema>;
export type Sale = SaleWrite & Trade;

/** Each line is rounded first, so that the printed lines add up to the total. */
export function totalOfLines(lines: readonly TradeLine[]): number {
  return sum(lines.map((line) => amountFor(line.qty, line.price)));
}

/** What a sale takes from the stock. */
export const goodsSoldIn = (sale: Sale | null | undefined): Goods[] =>
  sale && !sale.deletedAt ? sale.lines : [];

export function quantityOf(productId: string, goods: readonly Goods[]): number {
  return sum(goods.filter((each) => each.productId === productId).map((each) => each.qty));
}

export const processingSchema = object({
  id: idField(),
  date: dayField(),
  milkInL: quantityField(),
  outputs: linesField(goodsSchema.required()),
});
export type ProcessingBatch = InferType<typeof processingSchema>;
