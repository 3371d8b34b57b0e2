import { formatQuantity } from '@dohani/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { Button } from '@/components/buttons/Button';
import { ProblemNotice } from '@/components/feedback/Notice';
import { Text } from '@/components/Text';
import { usePalette } from '@/components/theme';
import { useAppSelector, useServices } from '@/store/hooks';
import { useMilkmenQuery } from '../milkmen/queries';
import { useParties } from '../parties/queries';
import { useProductsQuery } from '../products/queries';
import { Welcome } from '../sign-in/Welcome';
import { useLastSyncQuery } from './queries';

/** Holds the screens back until the first pull is whole: half of the charts would misprice milk. */
export function FirstSyncGate({ children }: { children: ReactNode }) {
  const { isSynced } = useLastSyncQuery(undefined, {
    selectFromResult: ({ data }) => ({ isSynced: data && Boolean(data.syncedAt) }),
  });
  if (isSynced === undefined) return null;
  return isSynced ? <WithNames>{children}</WithNames> : <Progress />;
}

/** Keeps these lists in memory, so that no screen draws a row before it has the row's name. */
function WithNames({ children }: { children: ReactNode }) {
  const lists = [useMilkmenQuery(), useProductsQuery(), useParties('customer').query];
  return lists.every((list) => list.currentData ?? list.error) ? children : null;
}

function Progress() {
  const { t } = useTranslation();
  const { session } = useServices();
  const { ink } = usePalette();
  const { isSyncing, received, problem } = useAppSelector((state) => state.connection);
  return (
    <Welcome title={t('sync.first')} subtitle={t('sync.firstHint')}>
      {problem && !isSyncing ? (
        <>
          <ProblemNotice problem={problem} />
          <Button label={t('common.retry')} onPress={() => session.sync?.run()} />
          <Button look="outline" label={t('settings.signOut')} onPress={() => session.signOut()} />
        </>
      ) : (
        <>
          <ActivityIndicator size="large" color={ink} aria-label={t('common.loading')} />
          {received > 0 && (
            <Text bold className="text-center">
              {t('sync.received', { total: formatQuantity(received) })}
            </Text>
          )}
        </>
      )}
    </Welcome>
  );
}
