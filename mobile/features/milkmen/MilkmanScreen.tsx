import type { Milkman } from '@dohani/domain';
import { useTranslation } from 'react-i18next';
import { RoundButton } from '@/components/buttons/RoundButton';
import { Notice } from '@/components/feedback/Notice';
import { oneOf } from '@/components/feedback/one-of';
import { Body } from '@/components/layout/Body';
import { Facts } from '@/components/layout/Facts';
import { LoadedScreen, Screen } from '@/components/layout/Screen';
import { useGo } from '@/components/navigation/use-go';
import type { ScreenProps } from '@/constants/screens';
import { useCan } from '@/store/hooks';
import { LedgerButtons, MilkmanLedger } from '../ledgers/MilkmanLedger';
import { useMilkmenQuery } from './queries';

export function MilkmanScreen({ route }: ScreenProps<'Milkman'>) {
  const { t } = useTranslation();
  return (
    <LoadedScreen title={t('milk.milkman')} query={oneOf(useMilkmenQuery(), route.params.id)}>
      {(milkman) => <Details milkman={milkman} />}
    </LoadedScreen>
  );
}

function Details({ milkman }: { milkman: Milkman }) {
  const { t } = useTranslation();
  const go = useGo();
  const seesLedger = useCan('readLedgers');
  // Until the server has a milkman, whoever added him can still mend a slip.
  const mayEdit = useCan('editMilkmen') || milkman.code === null;
  const about = (
    <>
      {!milkman.active && <Notice tone="muted" text={t('common.inactive')} />}
      <Facts
        facts={[
          { label: t('milk.code'), value: String(milkman.code ?? t('milkmen.codePending')) },
          { label: t('common.phone'), value: milkman.phone },
          { label: t('milkmen.address'), value: milkman.address },
          { label: t('common.bankAccount'), value: milkman.bankAccount },
          { label: t('common.ifsc'), value: milkman.ifsc },
        ]}
      />
    </>
  );
  return (
    <Screen
      title={milkman.name}
      footer={seesLedger && milkman.code && <LedgerButtons milkman={milkman} />}
      action={
        mayEdit && (
          <RoundButton
            icon="create-outline"
            label={t('common.edit')}
            onPress={() => go.navigate('MilkmanForm', { id: milkman.id })}
          />
        )
      }
    >
      {seesLedger && milkman.code ? (
        <MilkmanLedger milkman={milkman}>{about}</MilkmanLedger>
      ) : (
        <Body>{about}</Body>
      )}
    </Screen>
  );
}
