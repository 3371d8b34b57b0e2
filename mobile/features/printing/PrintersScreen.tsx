import { formatRupees } from '@dohani/domain';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { Button } from '@/components/buttons/Button';
import { RoundButton } from '@/components/buttons/RoundButton';
import { useSheet } from '@/components/dialogs/sheets';
import { useConfirmDelete } from '@/components/dialogs/use-confirm';
import { EmptyState } from '@/components/feedback/EmptyState';
import { Notice } from '@/components/feedback/Notice';
import { ChoiceField } from '@/components/fields/Choices';
import { SwitchField } from '@/components/fields/SwitchField';
import { TextField } from '@/components/fields/TextField';
import { SheetForm } from '@/components/forms/SheetForm';
import { useCheckedForm } from '@/components/forms/use-checked-form';
import { Body } from '@/components/layout/Body';
import { Facts } from '@/components/layout/Facts';
import { Screen } from '@/components/layout/Screen';
import { networkPrinterSchema, PAPER_WIDTHS, type Printer } from '@/services/printer/printer';
import { useServices, useSetting } from '@/store/hooks';
import { usePrint } from './PrintHost';
import { useBluetooth } from './use-bluetooth';

export function PrintersScreen() {
  const { t } = useTranslation();
  const { thermal } = useServices().device;
  const print = usePrint();
  const confirmDelete = useConfirmDelete();
  const [printer, setPrinter] = useSetting('printer');
  const testPage = {
    title: t('printers.testPage'),
    facts: [],
    tables: [],
    sums: [{ label: t('common.amount'), value: formatRupees(123456.78), isMain: true }],
  };

  async function forget() {
    if (await confirmDelete(t('printers.forgetMessage'))) setPrinter(null);
  }

  return (
    <Screen
      title={t('printers.title')}
      action={
        printer && <RoundButton icon="trash-outline" label={t('common.delete')} onPress={forget} />
      }
      footer={
        (printer || !thermal) && (
          <Button
            icon="print-outline"
            label={t('printers.printTest')}
            onPress={() => print({ slip: testPage })}
          />
        )
      }
    >
      <Body>
        {printer ? (
          <ChosenPrinter printer={printer} onChange={setPrinter} />
        ) : (
          <EmptyState
            icon="print-outline"
            title={t(thermal ? 'printers.empty' : 'printers.browser')}
            hint={t(thermal ? 'printers.emptyHint' : 'printers.browserHint')}
          />
        )}
        {thermal && (
          <PrinterPickers
            onPick={(picked) => setPrinter({ ...picked, paperMm: printer?.paperMm ?? 58 })}
          />
        )}
      </Body>
    </Screen>
  );
}

function ChosenPrinter({
  printer,
  onChange,
}: {
  printer: Printer;
  onChange: (printer: Printer) => void;
}) {
  const { t } = useTranslation();
  const [printsEverySlip, setPrintsEverySlip] = useSetting('printsEverySlip');
  return (
    <>
      <Facts facts={[{ label: t(`printers.kinds.${printer.kind}`), value: printer.name }]} />
      <ChoiceField
        label={t('printers.paper')}
        options={PAPER_WIDTHS}
        nameOf={(mm) => t('printers.mm', { mm })}
        value={printer.paperMm}
        onChange={(paperMm) => onChange({ ...printer, paperMm })}
      />
      <SwitchField
        label={t('printers.everySlip')}
        value={printsEverySlip}
        onChange={setPrintsEverySlip}
      />
    </>
  );
}

function PrinterPickers({ onPick }: { onPick: (printer: Omit<Printer, 'paperMm'>) => void }) {
  const { t } = useTranslation();
  const openSheet = useSheet();
  const bluetooth = useBluetooth();

  async function scan() {
    const paired = await bluetooth.pickPaired();
    if (paired) onPick({ kind: 'bluetooth', ...paired });
  }

  async function typeAddress() {
    const address = await openSheet<string>(t('printers.kinds.network'), (close) => (
      <AddressSheet onAddress={close} />
    ));
    if (address) onPick({ kind: 'network', name: address, address });
  }

  return (
    <>
      {bluetooth.isDenied && (
        <Notice
          icon="bluetooth"
          text={t('printers.grantInSettings')}
          onPress={() => Linking.openSettings()}
        />
      )}
      {bluetooth.isOffered && (
        <Button look="outline" icon="bluetooth" label={t('printers.scan')} onPress={scan} />
      )}
      <Button look="outline" icon="wifi" label={t('printers.addNetwork')} onPress={typeAddress} />
    </>
  );
}

function AddressSheet({ onAddress }: { onAddress: (address: string) => void }) {
  const { t } = useTranslation();
  const form = useCheckedForm(networkPrinterSchema, { address: '' });
  return (
    <SheetForm form={form} action={t('common.save')} onSave={({ address }) => onAddress(address)}>
      <TextField
        {...form.field('address')}
        label={t('printers.address')}
        hint={t('printers.addressHint')}
        autoCapitalize="none"
        autoFocus
      />
    </SheetForm>
  );
}
