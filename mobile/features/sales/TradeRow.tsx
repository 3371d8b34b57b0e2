import { formatRupees, type Trade } from '@dohani/domain';
import { useTranslation } from 'react-i18next';
import { Badge } from '@/components/feedback/Badge';
import { ListRow } from '@/components/lists/ListRow';
import { useProducts } from '../products/queries';

interface Props {
  trade: Trade;
  partyName: string;
  isUnsent?: boolean;
  onPress: () => void;
}

export function TradeRow({ trade, partyName, isUnsent, onPress }: Props) {
  const { t } = useTranslation();
  const note = isUnsent ? (
    <Badge tone="caution" label={t('common.notSent')} />
  ) : (
    t(`payments.modes.${trade.mode}`)
  );
  return (
    <ListRow
      title={partyName}
      subtitle={useProducts().goodsText(trade.lines)}
      figure={formatRupees(trade.total)}
      note={note}
      onPress={onPress}
    />
  );
}
