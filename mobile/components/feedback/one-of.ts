import { itemsIn, type Items } from '../lists/List';
import type { Query } from './Loaded';

/** Narrows the query for a list to the one record that a screen is about. */
export function oneOf<Item extends { id: string }>(
  list: Query<Items<Item>>,
  id: string | undefined,
): Query<Item> {
  const currentData =
    list.currentData && (itemsIn(list.currentData).find((item) => item.id === id) ?? null);
  return { ...list, currentData };
}
