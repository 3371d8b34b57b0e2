import {
  formatRange,
  MILK_TYPES,
  readChartFile,
  type ChartAnswers,
  type ChartQuestion,
  type ChartReading,
} from '@dohani/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/buttons/Button';
import { EmptyState } from '@/components/feedback/EmptyState';
import { ProblemNotice } from '@/components/feedback/Notice';
import { Body } from '@/components/layout/Body';
import { Screen } from '@/components/layout/Screen';
import type { PickedFile } from '@/services/device';
import { useServices } from '@/store/hooks';
import { ImportPreview } from './ImportPreview';

interface Attempt {
  file: PickedFile;
  answers: ChartAnswers;
  reading: ChartReading;
}

export function ImportChartScreen() {
  const { t } = useTranslation();
  const { files } = useServices().device;
  const [attempt, setAttempt] = useState<Attempt | null>(null);
  const read = (file: PickedFile, answers: ChartAnswers) =>
    setAttempt({ file, answers, reading: readChartFile(file, answers) });

  async function pickFile() {
    const file = await files.pickChart();
    if (file) read(file, {});
  }

  if (attempt?.reading.kind === 'chart')
    return <ImportPreview fileName={attempt.file.name} found={attempt.reading} />;
  const reading = attempt?.reading;
  return (
    <Screen
      title={t('chartImport.title')}
      footer={
        <Button
          look={attempt ? 'outline' : 'main'}
          icon="document-text-outline"
          label={t(attempt ? 'chartImport.chooseAnother' : 'chartImport.choose')}
          onPress={pickFile}
        />
      }
    >
      <Body>
        {!attempt && (
          <EmptyState
            icon="document-text-outline"
            title={t('chartImport.prompt')}
            hint={t('chartImport.promptHint')}
          />
        )}
        {reading?.kind === 'refused' && (
          <EmptyState
            icon="alert-circle-outline"
            title={t('chartImport.refused')}
            hint={attempt?.file.name}
          >
            <ProblemNotice problem={reading.problem} />
          </EmptyState>
        )}
        {attempt && (reading?.kind === 'which_milk' || reading?.kind === 'which_is_fat') && (
          <Question
            question={reading}
            onAnswer={(answer) => read(attempt.file, { ...attempt.answers, ...answer })}
          />
        )}
      </Body>
    </Screen>
  );
}

function Question({
  question,
  onAnswer,
}: {
  question: ChartQuestion;
  onAnswer: (answer: ChartAnswers) => void;
}) {
  const { t } = useTranslation();
  if (question.kind === 'which_is_fat') {
    return (
      <EmptyState
        icon="help-outline"
        title={t('chartImport.whichIsFat')}
        hint={t('chartImport.whichIsFatHint')}
      >
        {(['first', 'second'] as const).map((fatPlace) => (
          <Button
            key={fatPlace}
            label={t(`chartImport.places.${fatPlace}`, { range: formatRange(question[fatPlace]) })}
            onPress={() => onAnswer({ fatPlace })}
          />
        ))}
      </EmptyState>
    );
  }

  function nameOf(milk: string) {
    const type = MILK_TYPES.find((each) => each === milk);
    return type ? t(`milk.type.${type}`) : milk || t('chartImport.unnamedMilk');
  }
  return (
    <EmptyState
      icon="help-outline"
      title={t('chartImport.whichMilk')}
      hint={t('chartImport.whichMilkHint')}
    >
      {question.choices.map((milk) => (
        <Button key={milk} label={nameOf(milk)} onPress={() => onAnswer({ milk })} />
      ))}
    </EmptyState>
  );
}
