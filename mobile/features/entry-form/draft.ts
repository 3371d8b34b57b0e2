import {
  emptyTyping,
  rateMayBeOverrun,
  roundTo,
  slipIn,
  typedValues,
  typingOf,
  type Collection,
  type EntryField,
  type Milkman,
  type MilkType,
  type Typing,
} from '@dohani/domain';
import type { Counter } from './use-counter';

/** An entry while it is being typed. */
export interface Draft {
  typing: Typing;
  /** A milkman picked by name, which is the only way to one whose code is pending. */
  pickedId: string | null;
  chosenType: { milkType: MilkType; forMilkmanId: string | null } | null;
  allowsDuplicate: boolean;
  /** The cursor went to Rate by itself, so its digits may have been meant for SNF. */
  ranIntoRate: boolean;
  /** Next was pressed on a value that is out of range. */
  showsProblem: boolean;
}

export const EMPTY_DRAFT: Draft = {
  typing: emptyTyping(),
  pickedId: null,
  chosenType: null,
  allowsDuplicate: false,
  ranIntoRate: false,
  showsProblem: false,
};

export function draftOf(entry: Collection, milkmen: Milkman[]): Draft {
  const code = milkmen.find((milkman) => milkman.id === entry.milkmanId)?.code ?? null;
  return { ...EMPTY_DRAFT, typing: typingOf(entry, code), pickedId: entry.milkmanId };
}

export const isHalfTyped = ({ typing, pickedId }: Draft) =>
  pickedId !== null || Object.values(typing.keys).some(Boolean);

/** Moving the cursor is no change. */
export function differs(draft: Draft, other: Draft): boolean {
  const contentOf = ({ typing, pickedId, chosenType }: Draft) =>
    JSON.stringify([typing.keys, pickedId, chosenType]);
  return contentOf(draft) !== contentOf(other);
}

const UNUSUAL_GROWTH = 3;

/** What a draft means at this counter. */
export function viewOf(draft: Draft, counter: Counter) {
  const { typing, pickedId } = draft;
  const { original } = counter;
  const milkman = counter.milkmen.find((each) =>
    pickedId ? each.id === pickedId : each.code === Number(typing.keys.code),
  );
  const last = milkman && counter.lastEntries[milkman.id];
  const milkType = milkTypeOf(draft, milkman, original?.milkType ?? last?.milkType);
  const chart = counter.charts[milkType];
  const values = typedValues(typing, {
    ...counter.when,
    milkType,
    chart,
    constants: counter.constants,
    original,
  });

  const slip = draft.ranIntoRate && /^\d$/.test(typing.keys.rate) ? 'digit_over' : slipIn(typing);
  const litres = values.litres ?? 0;
  const hasUnusualLitres =
    last !== undefined &&
    litres !== original?.qtyL &&
    litres > roundTo(last.qtyL * UNUSUAL_GROWTH, 2);
  const hasDoubtfulRate = draft.ranIntoRate && rateMayBeOverrun(typing);

  const mayDeliver = Boolean(milkman && (milkman.active || milkman.id === original?.milkmanId));
  const needs: [EntryField, unknown][] = [
    ['code', mayDeliver],
    ['litres', values.litres],
    ['fat', typing.keys.fat && !values.problems.fat],
    [typing.typedReading, values.readings && !slip],
    ['rate', values.rate],
  ];
  const missing = needs.filter(([, isMet]) => !isMet).map(([field]) => field);

  const isSameMilk = (entry: Collection) =>
    entry.milkmanId === milkman?.id && entry.milkType === milkType;
  const twins = counter.shiftEntries.filter(isSameMilk);
  const wasAlreadyTwin = twins.some((entry) => entry.id === original?.id);
  const duplicate = draft.allowsDuplicate || wasAlreadyTwin ? undefined : twins[0];

  return {
    ...values,
    milkman,
    mayDeliver,
    last,
    milkType,
    chart,
    missing,
    duplicate,
    slip,
    hasUnusualLitres,
    hasDoubtfulRate,
  };
}

export type DraftView = ReturnType<typeof viewOf>;

/** The milkman's usual type, unless the key was pressed for this very milkman. */
function milkTypeOf(
  { chosenType }: Draft,
  milkman: Milkman | undefined,
  usual: MilkType | undefined,
): MilkType {
  if (chosenType && chosenType.forMilkmanId === milkman?.id) return chosenType.milkType;
  return usual ?? chosenType?.milkType ?? 'cow';
}
