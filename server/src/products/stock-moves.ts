import type { Day, Goods } from '@dohani/domain';

/** A quantity below zero leaves the stock. */
export type StockMove = Goods & { date: Day };

const reversed = (moves: StockMove[]) => moves.map((move) => ({ ...move, qty: -move.qty }));

export const goodsIn = (date: Day, goods: Goods[]): StockMove[] =>
  goods.map((each) => ({ ...each, date }));

export const goodsOut = (date: Day, goods: Goods[]) => reversed(goodsIn(date, goods));

/** Undoes the old version of a record, and does the new one. Either may be missing. */
export function movesBetween<Version>(
  before: Version | null | undefined,
  after: Version | null,
  movesOf: (version: Version) => StockMove[],
): StockMove[] {
  return [...(before ? reversed(movesOf(before)) : []), ...(after ? movesOf(after) : [])];
}
