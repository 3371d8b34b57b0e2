import { LANGUAGES } from '@dohani/domain';
import { useTranslation } from 'react-i18next';
import { ChoiceField } from '@/components/fields/Choices';
import { useSetting } from '@/store/hooks';

export function LanguageField() {
  const { t } = useTranslation();
  const [language, setLanguage] = useSetting('language');
  return (
    <ChoiceField
      label={t('settings.language')}
      options={LANGUAGES}
      nameOf={(lng) => t('signIn.languageName', { lng })}
      value={language}
      onChange={setLanguage}
    />
  );
}
