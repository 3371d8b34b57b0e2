import {
  formatRupees,
  lineSchema,
  totalOfLines,
  TRADE_MODES,
  tradeSchema,
  type PartyKind,
  type Trade,
} from '@dohani/domain';
import { useTranslation } from 'react-i18next';
import { ChoiceField } from '@/components/fields/Choices';
import { DayField } from '@/components/fields/DayField';
import { PickerField } from '@/components/fields/PickerField';
import { useCheckedForm } from '@/components/forms/use-checked-form';
import { useRecordId } from '@/components/forms/use-record-id';
import { dotted } from '@/i18n/wording';
import { useToday } from '@/store/hooks';
import { useParties } from '../parties/queries';
import { LinesField } from '../products/LinesField';

/** The form for a sale or a purchase, with the lines that are complete so far. */
export function useTradeForm(trade: Trade | undefined) {
  const { t } = useTranslation();
  const form = useCheckedForm(tradeSchema, {
    id: useRecordId(),
    partyId: null,
    date: useToday(),
    mode: 'cash',
    lines: [],
    ...trade,
  });
  const lines = (form.values.lines ?? []).flatMap((line) =>
    lineSchema.isValidSync(line) ? lineSchema.cast(line) : [],
  );
  return { form, lines, saveLabel: dotted(t('common.save'), formatRupees(totalOfLines(lines))) };
}

interface Props {
  form: ReturnType<typeof useTradeForm>['form'];
  kind: PartyKind;
  warningFor?: (productId: string) => string | undefined;
}

export function TradeFields({ form, kind, warningFor }: Props) {
  const { t } = useTranslation();
  const nobody = {
    value: null,
    label: t(kind === 'customer' ? 'sales.walkIn' : 'purchases.noSupplier'),
  };
  return (
    <>
      <PickerField<string | null>
        {...form.field('partyId')}
        label={t(`payments.parties.${kind}`)}
        options={[nobody, ...useParties(kind).options(form.values.partyId)]}
      />
      <LinesField
        {...form.field('lines')}
        prices={kind === 'customer' ? 'listed' : 'typed'}
        errorAt={(path) => form.errorAt(`lines.${path}`)}
        warningFor={warningFor}
      />
      <ChoiceField
        {...form.field('mode')}
        label={t('payments.mode')}
        options={TRADE_MODES}
        nameOf={(mode) => t(`payments.modes.${mode}`)}
      />
      <DayField {...form.field('date')} label={t('common.date')} />
    </>
  );
}
