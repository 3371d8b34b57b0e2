import type { ClrConstants, Collection, DatedShift, Milkman } from '@dohani/domain';
import type { Query } from '@/components/feedback/Loaded';
import { useMember, useSetting } from '@/store/hooks';
import { useMilkmenQuery } from '../milkmen/queries';
import { useChartsInForceQuery, type ChartsInForce } from '../rate-charts/queries';
import { useLastEntriesQuery, useShiftEntriesQuery, type LastEntry } from './queries';

/** All that is needed to take milk in one shift, in memory, so that no key press reads storage. */
export interface Counter {
  when: DatedShift;
  milkmen: Milkman[];
  lastEntries: Record<string, LastEntry>;
  shiftEntries: Collection[];
  charts: ChartsInForce;
  constants: ClrConstants;
  typesClr: boolean;
  /** Just after the shift is changed, the charts are still the previous shift's. */
  isStale: boolean;
  /** The entry that is being corrected. */
  original?: Collection;
}

export function useCounter(when: DatedShift, original?: Collection): Query<Counter> {
  const constants = useMember().business;
  const [typesClr] = useSetting('typesClr');
  const milkmen = useMilkmenQuery();
  // These two are read again after each save, and only their result should cause a redraw.
  const last = useLastEntriesQuery(undefined, {
    selectFromResult: ({ data, error }) => ({ data, error }),
  });
  const entries = useShiftEntriesQuery(when, {
    selectFromResult: ({ data, error }) => ({ data, error }),
  });
  const charts = useChartsInForceQuery(when);
  const queries = [milkmen, last, entries, charts];

  return {
    error: queries.find((query) => query.error)?.error,
    refetch: () => Promise.all(queries.map((query) => query.refetch())),
    currentData: milkmen.data &&
      last.data &&
      entries.data &&
      charts.data && {
        when,
        milkmen: milkmen.data,
        lastEntries: last.data,
        shiftEntries: entries.data,
        charts: charts.data,
        constants,
        typesClr,
        isStale: !charts.currentData,
        original,
      },
  };
}
