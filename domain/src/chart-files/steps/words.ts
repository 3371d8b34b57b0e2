import { MILK_TYPES, type MilkType } from '../../milk/readings.js';

export type Axis = 'fat' | 'snf' | 'clr';

const AXIS_WORDS: [Axis, RegExp][] = [
  ['fat', /(?<![a-z]|no[nt][ -])fats?(?![a-z])|(फ़?|\u095e)[ैेॅ]ट|वसा/i],
  ['snf', /s\.? ?n\.? ?f|solids?[ -]no[nt]|एस\.? ?एन/i],
  ['clr', /(?<![a-z])(c\.?)?l\.?r(?![a-z])|lacto|एल\.? ?आर/i],
];

const MILK_WORDS: Record<MilkType, RegExp> = {
  cow: /\bcows?\b|^cm?$|गाय/i,
  buffalo: /\bbuff?(alo(es)?)?\b|^bm?$|भैं?स/i,
  mixed: /\bmix(ed)?\b|^mm?$|मिक्स|मिश्रित/i,
};

/** The axes that a heading names, in its order. */
export function axesIn(text: string): Axis[] {
  return AXIS_WORDS.filter(([, words]) => words.test(text))
    .sort(([, a], [, b]) => text.search(a) - text.search(b))
    .map(([axis]) => axis);
}

/** Null unless the text names exactly one. */
export function milkTypeIn(text: string): MilkType | null {
  const [first, second] = MILK_TYPES.filter((type) => MILK_WORDS[type].test(text));
  return first && !second ? first : null;
}

export const namesRate = (text: string) => /rate|price|रेट|दर|भाव|मूल्य|कीमत/i.test(text);

export const namesMoney = (text: string) => /amount|value|\brs\b|inr|₹|राशि|र[ुू]/i.test(text);

export const namesMilkColumn = (text: string) =>
  /type|^milk$|animal|cattle|species|category|प्रकार|^दूध$|पशु/i.test(text);

export const namesSummary = (text: string) =>
  /^((grand |sub ?)?total|average|avg|page|कुल|योग|औसत|पेज)[\s.:]*$/i.test(text);
