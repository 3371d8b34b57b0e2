import { formatRupees, type Collection } from '@dohani/domain';
import { useTranslation } from 'react-i18next';
import type { Action } from '@/components/buttons/use-action';
import { Badge } from '@/components/feedback/Badge';
import { ListRow } from '@/components/lists/ListRow';
import { dotted, readingsText } from '@/i18n/wording';
import { useMilkmanLabel } from '../milkmen/queries';

interface Props {
  entry: Collection;
  isUnsent?: boolean;
  onPress: Action;
}

export function EntryRow({ entry, isUnsent, onPress }: Props) {
  const { t } = useTranslation();
  const rate = formatRupees(entry.rate);

  function note() {
    if (isUnsent) return <Badge tone="caution" label={t('common.notSent')} />;
    if (entry.finalBillNumber)
      return <Badge tone="muted" icon="lock-closed-outline" label={t('register.billed')} />;
    if (entry.rateOverridden)
      return <Badge tone="plum" label={t('register.typedRate', { rate })} />;
    if (entry.corrected) return <Badge tone="muted" label={t('register.only.corrected')} />;
    return t('milk.perLitre', { rate });
  }

  return (
    <ListRow
      {...useMilkmanLabel()(entry.milkmanId)}
      subtitle={dotted(t(`milk.type.${entry.milkType}`), readingsText(t, entry))}
      figure={formatRupees(entry.amount)}
      note={note()}
      onPress={onPress}
    />
  );
}
