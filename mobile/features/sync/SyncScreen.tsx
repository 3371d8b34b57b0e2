import { useTranslation } from 'react-i18next';
import { Button } from '@/components/buttons/Button';
import { ProblemNotice } from '@/components/feedback/Notice';
import { Screen } from '@/components/layout/Screen';
import { Toolbar } from '@/components/layout/Toolbar';
import { List } from '@/components/lists/List';
import { Text } from '@/components/Text';
import { timeText } from '@/i18n/wording';
import { useAppSelector, useServices } from '@/store/hooks';
import { useLastSyncQuery, useSyncItemsQuery } from './queries';
import { ReplacedEdit, UnsentWrite } from './SyncItems';

export function SyncScreen() {
  const { t } = useTranslation();
  const { sync } = useServices();
  const problem = useAppSelector((state) => state.connection.problem);
  const syncedAt = useLastSyncQuery().data?.syncedAt;
  return (
    <Screen
      title={t('sync.title')}
      footer={<Button icon="sync" label={t('sync.now')} onPress={() => sync().run()} />}
    >
      <Toolbar>
        {syncedAt ? (
          <Text size="small" tone="muted" className="text-center">
            {t('sync.last', { time: timeText(t, syncedAt) })}
          </Text>
        ) : null}
        {problem?.code !== 'offline' && <ProblemNotice problem={problem} />}
      </Toolbar>
      <List
        query={useSyncItemsQuery()}
        row={(item) =>
          'winner' in item ? <ReplacedEdit edit={item} /> : <UnsentWrite write={item} />
        }
        empty={{
          icon: 'cloud-done-outline',
          title: t('sync.allSent'),
          hint: t('sync.allSentHint'),
        }}
      />
    </Screen>
  );
}
