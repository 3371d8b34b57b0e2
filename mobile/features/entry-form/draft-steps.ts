import {
  askReadingsAgain,
  finishesItself,
  focusField,
  nextMilkType,
  withKeys,
  withTypedReading,
  type Milkman,
  type Typing,
} from '@dohani/domain';
import { viewOf, type Draft } from './draft';
import type { Counter } from './use-counter';

/** After any key: follows a change of milkman, and moves to Rate when the chart has none. */
export function withTyping(draft: Draft, typing: Typing, counter: Counter): Draft {
  const ranIntoRate = draft.ranIntoRate && typing.field === 'rate';
  const typed = { ...draft, typing, ranIntoRate, showsProblem: false };
  if (typing.keys.code !== draft.typing.keys.code) return forMilkman(typed, null, counter);

  const snfJustFinished =
    typing.keys.snf !== draft.typing.keys.snf && finishesItself(typing.keys.snf);
  const needsRate = snfJustFinished && viewOf(typed, counter).missing[0] === 'rate';
  return needsRate ? { ...typed, typing: focusField(typing, 'rate'), ranIntoRate: true } : typed;
}

export function withMilkman(draft: Draft, { id, code }: Milkman, counter: Counter): Draft {
  const typing = focusField(withKeys(draft.typing, { code: String(code ?? '') }), 'litres');
  return forMilkman({ ...draft, typing }, id, counter);
}

/** A rate typed for one milkman never carries over to another. */
function forMilkman(draft: Draft, pickedId: string | null, counter: Counter): Draft {
  const typing = counter.original
    ? draft.typing
    : { ...draft.typing, keys: { ...draft.typing.keys, rate: '' } };
  return withUsualReading({ ...draft, typing, pickedId, allowsDuplicate: false }, counter);
}

export function withNextMilkType(draft: Draft, counter: Counter): Draft {
  const { milkType, milkman } = viewOf(draft, counter);
  const chosenType = { milkType: nextMilkType(milkType), forMilkmanId: milkman?.id ?? null };
  return withUsualReading({ ...draft, chosenType }, counter);
}

/** CLR is typed only under a FAT/CLR chart. A reading that is already typed stays what it is. */
export function withUsualReading(draft: Draft, counter: Counter): Draft {
  const { typing } = draft;
  if (typing.keys[typing.typedReading]) return draft;
  const typesClr = counter.typesClr && viewOf(draft, counter).chart?.mode === 'fat_clr';
  return { ...draft, typing: withTypedReading(typing, typesClr ? 'clr' : 'snf') };
}

/** The large key, while the entry is not yet complete. */
export function afterNext(draft: Draft, counter: Counter): Draft {
  const { typing } = draft;
  const { missing, slip } = viewOf(draft, counter);
  if (slip) {
    const kept = draft.ranIntoRate ? withKeys(typing, { rate: '' }) : typing;
    return { ...draft, typing: askReadingsAgain(kept, slip), ranIntoRate: false };
  }
  if (missing.includes(typing.field)) return { ...draft, showsProblem: true, ranIntoRate: false };
  return { ...draft, typing: focusField(typing, missing[0] ?? typing.field) };
}
