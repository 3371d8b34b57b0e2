import { monthOf } from '@dohani/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PeriodChip } from '@/components/fields/PeriodChip';
import { Row } from '@/components/layout/Row';
import { Screen } from '@/components/layout/Screen';
import { Toolbar } from '@/components/layout/Toolbar';
import { List } from '@/components/lists/List';
import { useGo } from '@/components/navigation/use-go';
import { fullDayText } from '@/i18n/wording';
import { useToday } from '@/store/hooks';
import { useParties } from '../parties/queries';
import { OlderRecordsNotice } from '../sync/OlderRecordsNotice';
import { useUnsentIdsQuery } from '../sync/queries';
import { useSalesInfiniteQuery } from './queries';
import { TradeRow } from './TradeRow';

export function SaleListScreen() {
  const { t } = useTranslation();
  const go = useGo();
  const customers = useParties('customer');
  const unsentIds = useUnsentIdsQuery().data;
  const [period, setPeriod] = useState(monthOf(useToday()));
  return (
    <Screen title={t('sales.list')}>
      <Toolbar>
        <Row>
          <PeriodChip value={period} onChange={setPeriod} />
        </Row>
        <OlderRecordsNotice table="sales" {...period} />
      </Toolbar>
      <List
        query={useSalesInfiniteQuery(period)}
        add={{ label: t('sales.new'), onPress: () => go.navigate('SaleForm') }}
        empty={{ icon: 'bag-handle-outline', title: t('sales.empty') }}
        group={({ date }) => ({ title: fullDayText(t, date) })}
        row={(sale) => (
          <TradeRow
            trade={sale}
            partyName={sale.partyId ? customers.nameOf(sale.partyId) : t('sales.walkIn')}
            isUnsent={unsentIds?.includes(sale.id)}
            onPress={() => go.navigate('Sale', { id: sale.id })}
          />
        )}
      />
    </Screen>
  );
}
