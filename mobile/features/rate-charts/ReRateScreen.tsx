import { formatRupees, subtract, sum, type ReRatingPreview } from '@dohani/domain';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/buttons/Button';
import { toast } from '@/components/feedback/toast';
import { Facts, Figures } from '@/components/layout/Facts';
import { Screen } from '@/components/layout/Screen';
import { Toolbar } from '@/components/layout/Toolbar';
import { List } from '@/components/lists/List';
import { ListRow } from '@/components/lists/ListRow';
import { useGo } from '@/components/navigation/use-go';
import { useIsOffline } from '@/store/hooks';
import { useMilkmanLabel } from '../milkmen/queries';
import { useReRateMutation, useReRatingPreviewQuery } from './queries';

export function ReRateScreen() {
  const { t } = useTranslation();
  const go = useGo();
  const isOffline = useIsOffline();
  const milkmanLabel = useMilkmanLabel();
  const query = useReRatingPreviewQuery();
  const preview = query.currentData;
  const [reRate] = useReRateMutation();
  const codeOf = ({ milkmanId }: { milkmanId: string }) => milkmanLabel(milkmanId).code ?? 0;

  async function apply() {
    await reRate().unwrap();
    toast(t('reRate.done'));
    go.goBack();
  }

  return (
    <Screen
      title={t('reRate.title')}
      footer={
        preview?.entries ? (
          <Button
            label={t('reRate.apply', { count: preview.entries })}
            disabled={isOffline}
            onPress={apply}
          />
        ) : null
      }
    >
      <List
        query={{
          ...query,
          currentData: preview && [...preview.milkmen].sort((a, b) => codeOf(a) - codeOf(b)),
        }}
        header={preview && <Summary {...preview} />}
        empty={{ icon: 'checkmark-done-outline', title: t('reRate.empty') }}
        row={({ milkmanId, entries, oldAmount, newAmount }) => (
          <ListRow
            {...milkmanLabel(milkmanId)}
            subtitle={t('milk.entries', { count: entries })}
            figure={formatRupees(newAmount)}
            note={t('reRate.was', { amount: formatRupees(oldAmount) })}
          />
        )}
      />
    </Screen>
  );
}

const LEFT_ALONE = ['typedRates', 'inFinalBills', 'withoutRate'] as const;

function Summary(preview: ReRatingPreview) {
  const { t } = useTranslation();
  const before = sum(preview.milkmen.map((milkman) => milkman.oldAmount));
  const after = sum(preview.milkmen.map((milkman) => milkman.newAmount));
  return (
    <Toolbar>
      {preview.entries > 0 && (
        <Figures
          facts={[
            { label: t('reRate.old'), value: formatRupees(before) },
            { label: t('reRate.new'), value: formatRupees(after) },
            {
              label: t('reRate.difference'),
              value: formatRupees(subtract(after, before)),
              isMain: true,
            },
          ]}
        />
      )}
      <Facts
        facts={LEFT_ALONE.map((kind) => ({
          label: t(`reRate.${kind}`),
          value: preview[kind] > 0 && String(preview[kind]),
        }))}
      />
    </Toolbar>
  );
}
