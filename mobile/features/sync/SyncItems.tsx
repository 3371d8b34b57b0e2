import { can, formatRupees } from '@dohani/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/buttons/Button';
import { useConfirm } from '@/components/dialogs/use-confirm';
import { Badge } from '@/components/feedback/Badge';
import { Notice, ProblemNotice } from '@/components/feedback/Notice';
import { Row } from '@/components/layout/Row';
import { ListRow } from '@/components/lists/ListRow';
import { useGo } from '@/components/navigation/use-go';
import { dayText, dotted, readingsText, shiftText } from '@/i18n/wording';
import type { LostEdit } from '@/services/sync/lost-edits';
import type { KindAndRecord, Unsent } from '@/services/sync/outbox';
import { useMember, useServices } from '@/store/hooks';
import { useMilkmanLabel } from '../milkmen/queries';
import { useProducts } from '../products/queries';

const EDITORS = {
  milkman: { screen: 'MilkmanForm', permission: 'addMilkmen' },
  collection: { screen: 'Entry', permission: 'collect' },
  sale: { screen: 'SaleForm', permission: 'sell' },
} as const;

function RecordRow({ write: { kind, record }, note }: { write: KindAndRecord; note: ReactNode }) {
  const { t } = useTranslation();
  const milkmanLabel = useMilkmanLabel();
  const { goodsText } = useProducts();
  const deleted = record.deletedAt && t('sync.deleted');
  if (kind === 'milkman') {
    return (
      <ListRow
        icon="person-outline"
        title={record.name}
        subtitle={dotted(
          deleted,
          !record.active && t('common.inactive'),
          record.phone,
          record.address,
          record.bankAccount,
          record.ifsc,
        )}
        note={note}
      />
    );
  }
  if (kind === 'sale') {
    return (
      <ListRow
        icon="bag-handle-outline"
        title={t('sales.sale')}
        subtitle={dotted(
          deleted,
          dayText(t, record.date),
          t(`payments.modes.${record.mode}`),
          goodsText(record.lines),
        )}
        figure={formatRupees(record.total)}
        note={note}
      />
    );
  }
  const subtitle = dotted(
    deleted,
    shiftText(t, record),
    t(`milk.type.${record.milkType}`),
    readingsText(t, record),
  );
  return (
    <ListRow
      {...milkmanLabel(record.milkmanId)}
      subtitle={subtitle}
      figure={formatRupees(record.amount)}
      note={note}
    />
  );
}

export function UnsentWrite({ write }: { write: Unsent }) {
  const { t } = useTranslation();
  const { sync } = useServices();
  const { role } = useMember();
  const go = useGo();
  const confirm = useConfirm();
  if (!write.problem)
    return <RecordRow write={write} note={<Badge tone="caution" label={t('common.notSent')} />} />;

  async function discard() {
    const message = t(write.serverRecord ? 'sync.discardEdit' : 'sync.discardNew');
    if (
      await confirm({
        title: t('sync.discardTitle'),
        message,
        action: t('sync.discard'),
        isDestructive: true,
      })
    )
      await sync().discard(write);
  }

  const editor = EDITORS[write.kind];
  return (
    <View>
      <RecordRow write={write} note={<Badge tone="bad" label={t('sync.failed')} />} />
      <View className="gap-2 p-3">
        <ProblemNotice problem={write.problem} />
        <Row>
          <Button
            inRow
            look="outline"
            label={t('sync.retry')}
            onPress={() => sync().retry(write)}
          />
          {can(role, editor.permission) && (
            <Button
              inRow
              look="outline"
              label={t('common.edit')}
              onPress={() => go.navigate(editor.screen, { id: write.record.id })}
            />
          )}
          <Button inRow look="danger" label={t('sync.discard')} onPress={discard} />
        </Row>
      </View>
    </View>
  );
}

export function ReplacedEdit({ edit }: { edit: LostEdit }) {
  const { t } = useTranslation();
  const { sync } = useServices();
  return (
    <View>
      <RecordRow write={edit.mine} note={<Badge tone="muted" label={t('sync.yours')} />} />
      <RecordRow write={edit.winner} note={<Badge tone="good" label={t('sync.kept')} />} />
      <View className="gap-2 p-3">
        <Notice text={t('sync.replaced')} />
        <Button look="outline" label={t('sync.seen')} onPress={() => sync().acknowledge(edit)} />
      </View>
    </View>
  );
}
