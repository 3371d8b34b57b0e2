import type { ReactNode } from 'react';
import type { Query } from '../feedback/Loaded';
import { LoadedScreen } from '../layout/Screen';

interface Props<Existing> {
  id: string | undefined;
  query: Query<Existing>;
  form: (existing?: Existing) => ReactNode;
}

/** Shows an empty form, or waits for the record with this id and shows it filled in. */
export function AddOrEdit<Existing>({ id, query, form }: Props<Existing>) {
  return id ? (
    <LoadedScreen title="" query={query}>
      {form}
    </LoadedScreen>
  ) : (
    form()
  );
}
