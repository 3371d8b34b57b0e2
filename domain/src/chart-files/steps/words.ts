import { MILK_TYPES, type MilkType } from '../../milk/readings.js';

export type Axis = 'fat' | 'snf' | 'clr';

const AXIS_WORDS: [Axis, RegExp][] = [
  ['fat', /(?<![a-z]|no[nt][ -])fats?(?![a-z])|(फ़?|\u095e)[ैेॅ]ट|वसा(?! ?रहित)/i],
  ['snf', /s\.? ?n\.? ?f|solids?[ -]no[nt]|एस\.? ?एन(\.? ?एफ)?|वसा ?रहित/i],
  ['clr', /(?<![a-z])(c\.?)?l\.?r(?![a-z])|lacto|लैक्टो|(सी\.? ?)?एल\.? ?आर/i],
];
const ANY_AXIS = new RegExp(AXIS_WORDS.map(([, words]) => words.source).join('|'), 'i');

const MILK_WORDS: Record<MilkType, RegExp> = {
  // Not the गाय in a name such as गायत्री.
  cow: /\bcows?\b|^cm\b|गाय(ों)?(?![\u0900-\u0963])/i,
  buffalo: /\bbuff?(al+ow?(es)?)?\b|^bm\b|भ[ैे][ंँ]?स/i,
  mixed: /\bmix(ed)?\b|^mm$|मिक्स|मिश्रित/i,
};

export const namesAxis = (text: string) => ANY_AXIS.test(text);

export const withoutAxis = (text: string) => text.replace(ANY_AXIS, '');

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

/** True of "Cow" and "गाय का दूध", but not of "same as cow". */
export function isMilkName(text: string): boolean {
  const type = milkTypeIn(text);
  return type !== null && /^(milk|का|दूध|[\s.:()])*$/i.test(text.replace(MILK_WORDS[type], ''));
}

/** A column of milk types may hold initials, or the dairy's own words such as "A2". */
export function milkInColumn(text: string): string {
  const word = text.toLowerCase();
  return milkTypeIn(word) ?? MILK_TYPES.find((type) => type[0] === word) ?? word;
}

export const namesRate = (text: string) => /rate|price|रेट|दर|भाव|मूल्य|कीमत/i.test(text);

export const namesMoney = (text: string) => /amount|value|\brs\b|inr|₹|राशि|र[ुू]/i.test(text);

export const namesRevision = (text: string) => /new|revised|नई|नया|नयी|संशोधित/i.test(text);

/** "Rate chart no" and "Rate date" head no rates. */
export const namesReference = (text: string) =>
  /(\b|_)(no|id|code|date|chart)\.?$|^no\b|क्रमांक|संख्या|कोड|दिनांक/i.test(text);

export const namesMilkColumn = (text: string) =>
  /(?<!(rate|chart).?)type|^milk( name)?$|animal|cattle|species|category|^c\/b$|प्रकार|^दूध$|पशु/i.test(
    text,
  );

export const namesSummary = (text: string) =>
  /^((grand |sub ?)?total|average|avg|page|कुल|योग|औसत|पेज)[\s.:]*$/i.test(text);

export const startsNote = (text: string) => /^(note|n\.b\b|नोट|सूचना)/i.test(text);
