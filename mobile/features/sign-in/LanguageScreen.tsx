import { LANGUAGES } from '@dohani/domain';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/buttons/Button';
import { useSetting } from '@/store/hooks';
import { Welcome } from './Welcome';

export function LanguageScreen() {
  const { t } = useTranslation();
  const [, setLanguage] = useSetting('language');
  return (
    <Welcome
      pictureSize={200}
      title={LANGUAGES.map((lng) => t('common.appName', { lng })).join(' · ')}
      subtitle={LANGUAGES.map((lng) => t('signIn.chooseLanguage', { lng })).join('\n')}
    >
      {LANGUAGES.map((lng) => (
        <Button
          key={lng}
          label={t('signIn.languageName', { lng })}
          onPress={() => setLanguage(lng)}
        />
      ))}
    </Welcome>
  );
}
