import { amountFor, formatRupees, type Delivery } from '@dohani/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/buttons/Button';
import { Badge } from '@/components/feedback/Badge';
import { DayField } from '@/components/fields/DayField';
import { FilterChip } from '@/components/fields/FilterChip';
import { Row } from '@/components/layout/Row';
import { Screen } from '@/components/layout/Screen';
import { Toolbar } from '@/components/layout/Toolbar';
import { itemsIn, List } from '@/components/lists/List';
import { ListRow } from '@/components/lists/ListRow';
import { useGo } from '@/components/navigation/use-go';
import { useIsOffline, useToday } from '@/store/hooks';
import { useParties } from '../parties/queries';
import { useProducts } from '../products/queries';
import { useDeliveriesQuery, useRecordDeliveriesMutation, useRouteOptions } from './queries';

export function DeliveriesScreen() {
  const { t } = useTranslation();
  const go = useGo();
  const isOffline = useIsOffline();
  const customers = useParties('customer');
  const { goodsText } = useProducts();
  const [date, setDate] = useState(useToday());
  const [routeId, setRouteId] = useState<string | null>(null);
  const [unticked, setUnticked] = useState<string[]>([]);
  const query = useDeliveriesQuery({ date, routeId: routeId ?? undefined });
  const [record] = useRecordDeliveriesMutation();
  const due = itemsIn(query.currentData).filter((stop) => stop.status === 'due');
  const skipped = due.filter((stop) => unticked.includes(stop.saleId));
  const ticked = due.filter((stop) => !skipped.includes(stop));
  const idsOf = (stops: Delivery[]) => stops.map((stop) => stop.subscriptionId);

  function row(stop: Delivery) {
    const { saleId, status } = stop;
    const words = {
      title: customers.nameOf(stop.customerId),
      subtitle: goodsText([stop]),
      figure: formatRupees(amountFor(stop.qty, stop.price)),
    };
    if (status !== 'due') {
      return (
        <ListRow
          {...words}
          note={
            <Badge
              tone={status === 'recorded' ? 'good' : 'muted'}
              label={t(`delivery.statuses.${status}`)}
            />
          }
          onPress={() => go.navigate(status === 'recorded' ? 'Sale' : 'SaleForm', { id: saleId })}
        />
      );
    }
    const isTicked = !unticked.includes(saleId);
    return (
      <ListRow
        {...words}
        isTicked={isTicked}
        onPress={() =>
          setUnticked(isTicked ? [...unticked, saleId] : unticked.filter((id) => id !== saleId))
        }
      />
    );
  }

  return (
    <Screen
      title={t('delivery.list')}
      footer={
        due.length > 0 && (
          <Button
            label={t('delivery.record', { count: ticked.length })}
            disabled={isOffline}
            onPress={() =>
              record({ date, subscriptionIds: idsOf(ticked), skippedIds: idsOf(skipped) }).unwrap()
            }
          />
        )
      }
    >
      <Toolbar>
        <DayField label={t('common.date')} value={date} onChange={setDate} />
        <Row>
          <FilterChip
            label={t('delivery.route')}
            options={useRouteOptions()}
            value={routeId}
            onChange={setRouteId}
          />
        </Row>
      </Toolbar>
      <List
        query={query}
        row={row}
        empty={{
          icon: 'bicycle-outline',
          title: t('delivery.empty'),
          children: (
            <Button
              icon="add"
              label={t('delivery.addSubscription')}
              onPress={() => go.navigate('SubscriptionForm')}
            />
          ),
        }}
      />
    </Screen>
  );
}
