import type { Period } from '@dohani/domain';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/feedback/Notice';
import type { DatedTable } from '@/services/sync/load-older';
import { deviceData } from '@/store/device-data';
import { useLastSyncQuery } from './queries';

type Props = Period & { table: DatedTable };

const { useCoverQuery } = deviceData.injectEndpoints({
  endpoints: (build) => ({
    cover: build.query<null, Props>({
      // After each sync, a load that failed is tried again.
      providesTags: (_, error) => (error ? ['position'] : []),
      query:
        ({ table, ...period }) =>
        (_, sync) =>
          sync.cover(table, period).then(() => null),
    }),
  }),
});

/** Loads a period from before the first pull, and says so for as long as the list is incomplete. */
export function OlderRecordsNotice({ table, from, to }: Props) {
  const { t } = useTranslation();
  const heldFrom = useLastSyncQuery().data?.from;
  const { isFetching, isError } = useCoverQuery(
    { table, from, to },
    { skip: !heldFrom || from >= heldFrom },
  );
  if (isFetching)
    return <Notice tone="muted" icon="cloud-download-outline" text={t('sync.loadingOlder')} />;
  return isError ? <Notice text={t('sync.olderNeedsNetwork')} /> : null;
}
