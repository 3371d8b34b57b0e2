import type { Language } from '@dohani/domain';

/** English, then Hindi. Side by side, so that neither can be forgotten. */
type Phrase = readonly [en: string, hi: string];

export interface Phrases {
  [key: string]: Phrase | Phrases;
}

export type InOneLanguage<Tree> = {
  [Key in keyof Tree]: Tree[Key] extends Phrase ? string : InOneLanguage<Tree[Key]>;
};

const isPhrase = (node: Phrase | Phrases): node is Phrase => Array.isArray(node);

export function inLanguage<Tree extends Phrases>(
  tree: Tree,
  language: Language,
): InOneLanguage<Tree> {
  const entries = Object.entries(tree).map(([key, node]) => [
    key,
    isPhrase(node) ? node[language === 'en' ? 0 : 1] : inLanguage(node, language),
  ]);
  return Object.fromEntries(entries) as InOneLanguage<Tree>;
}
