import { PROBLEMS, type Language, type ProblemCode } from '@dohani/domain';
import { createInstance } from 'i18next';
import { inLanguage, type InOneLanguage } from './phrases';
import { problemsInHindi } from './problems-in-hindi';
import * as translations from './translations';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: {
      translation: InOneLanguage<typeof translations> & { problems: Record<ProblemCode, string> };
    };
  }
}

export async function createI18n(language: Language) {
  const i18n = createInstance();
  await i18n.init({
    lng: language,
    resources: {
      en: { translation: { ...inLanguage({ ...translations }, 'en'), problems: PROBLEMS } },
      hi: { translation: { ...inLanguage({ ...translations }, 'hi'), problems: problemsInHindi } },
    },
    // React and the print templates do their own escaping.
    interpolation: { escapeValue: false },
  });
  return i18n;
}
