/** One page of a pull: the rows with `since < stamp <= upTo`. */
export interface StampWindow {
  since: number;
  upTo: number;
  /** Rows dated before this are left out, unless they changed after `firstClock`. */
  from: string;
  firstClock: number;
}

interface Condition {
  where: string;
  values: unknown[];
}

export function changedIn(businessId: string, { since, upTo }: StampWindow): Condition {
  return {
    where: 'business_id = ? AND stamp > ? AND stamp <= ?',
    values: [businessId, since, upTo],
  };
}

export function datedAndChangedIn(businessId: string, window: StampWindow): Condition {
  const { where, values } = changedIn(businessId, window);
  return {
    where: `${where} AND (date >= ? OR stamp > ?)`,
    values: [...values, window.from, window.firstClock],
  };
}
