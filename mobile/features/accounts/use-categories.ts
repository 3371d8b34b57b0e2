import { useTranslation } from 'react-i18next';

const USUAL = ['transport', 'power', 'wages', 'rent'] as const;

/** A usual category is stored under its English name, so that both languages add up together. */
export function useCategories() {
  const { t } = useTranslation();
  const names = USUAL.map((key) => ({
    stored: t(`accounts.categories.${key}`, { lng: 'en' }),
    shown: t(`accounts.categories.${key}`),
  }));
  return {
    usual: names.map(({ stored }) => stored),
    shown: (category = '') => names.find(({ stored }) => stored === category)?.shown ?? category,
    stored: (typed: string) => names.find(({ shown }) => shown === typed)?.stored ?? typed,
  };
}
