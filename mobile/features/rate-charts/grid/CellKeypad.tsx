import { formatRate, type GridMode } from '@dohani/domain';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useIsCovered } from '@/components/dialogs/sheets';
import { ProblemNotice } from '@/components/feedback/Notice';
import { Keypad } from '@/components/keypad/Keypad';
import { KeypadField } from '@/components/keypad/KeypadField';
import { cellText } from '../chart-wording';
import type { useCellTyping } from './use-cell-typing';

type Props = ReturnType<typeof useCellTyping> & { mode: GridMode };

export function CellKeypad({ selected, storedRate, text, isValid, press, setText, mode }: Props) {
  const { t } = useTranslation();
  const isCovered = useIsCovered();
  if (!selected) return null;
  return (
    <View className="gap-1 pb-1">
      <View className="gap-1 px-3 pt-2">
        {!isValid && <ProblemNotice problem={{ code: 'rate_out_of_range' }} />}
        <KeypadField
          key={`${selected.fat} ${selected.col}`}
          isActive
          takesFocus={!isCovered}
          label={cellText(t, selected, mode)}
          text={text ?? ''}
          placeholder={text === null && storedRate ? formatRate(storedRate) : t('charts.noRate')}
          hasError={!isValid}
          onEdit={setText}
          onEnter={() => press('main')}
        />
      </View>
      <Keypad
        onKey={press}
        mainLabel={t('common.next')}
        sideIcon="checkmark"
        sideLabel={t('common.done')}
      />
    </View>
  );
}
