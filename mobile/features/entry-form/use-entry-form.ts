import {
  actionBetween,
  editText,
  focusField,
  pressBackspace,
  pressKey,
  withKeys,
  withTypedReading,
  type Collection,
  type EntryField,
  type Typing,
} from '@dohani/domain';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useChoose } from '@/components/dialogs/use-choose';
import type { KeypadKey } from '@/components/keypad/Keypad';
import { useGo } from '@/components/navigation/use-go';
import { useServices, useSetting } from '@/store/hooks';
import { milkmanOption } from '../milkmen/queries';
import { EMPTY_DRAFT, viewOf, type Draft } from './draft';
import {
  afterNext,
  withMilkman,
  withNextMilkType,
  withTyping,
  withUsualReading,
} from './draft-steps';
import type { Counter } from './use-counter';
import { useEntryChecks } from './use-entry-checks';

export interface EntryFormOptions {
  counter: Counter;
  initial: Draft;
  onDraft: (draft: Draft) => void;
  onSaved: (entry: Collection) => void;
}

const isUnchanged = (before: Collection, after: Collection) =>
  !actionBetween(before, after) && before.rateOverridden === after.rateOverridden;

export function useEntryForm({ counter, initial, onDraft, onSaved }: EntryFormOptions) {
  const { t } = useTranslation();
  const { sync } = useServices();
  const go = useGo();
  const choose = useChoose();
  const [, setTypesClr] = useSetting('typesClr');
  const { toEntry, questionsFor } = useEntryChecks(counter, correctInstead);
  const [draft, setDraft] = useState(() => withUsualReading(initial, counter));
  const [hasFailed, setHasFailed] = useState(false);
  // Two quick presses can arrive before one redraw, so handlers read the draft from here.
  const latest = useRef(draft);
  const isWaiting = useRef(false);

  function change(next: Draft) {
    latest.current = next;
    setDraft(next);
    onDraft(next);
  }
  const type = (edit: (typing: Typing) => Typing) =>
    change(withTyping(latest.current, edit(latest.current.typing), counter));
  const clear = () => change(withUsualReading(EMPTY_DRAFT, counter));

  function correctInstead({ id }: Collection) {
    if (!counter.original) clear();
    go.push('Entry', { id });
  }

  async function pressMain() {
    if (isWaiting.current || counter.isStale) return;
    const typed = latest.current;
    const view = viewOf(typed, counter);
    const entry = toEntry(typed, view);
    if (!entry) return change(afterNext(typed, counter));

    // Writing an unchanged entry would overrule what another phone has done to it meanwhile.
    if (counter.original && isUnchanged(counter.original, entry)) return onSaved(entry);

    const ask = questionsFor(entry, view);
    isWaiting.current = true;
    if (!ask || (await ask())) await save(entry, typed);
    // After a "no", the next digit should replace the doubted value.
    else type((typing) => focusField(typing, view.hasUnusualLitres ? 'litres' : typing.field));
    isWaiting.current = false;
  }

  async function save(entry: Collection, typed: Draft) {
    // The form is freed at once, so that the next farmer's first keys are not lost.
    if (!counter.original) {
      clear();
      isWaiting.current = false;
    }
    try {
      await sync().save('collection', entry);
      setHasFailed(false);
      onSaved(entry);
    } catch {
      change(typed);
      setHasFailed(true);
    }
  }

  function press(key: KeypadKey) {
    if (key === 'main') void pressMain();
    else if (key === 'side') change(withNextMilkType(latest.current, counter));
    else if (key !== 'backspace') type((typing) => pressKey(typing, key));
    else if (latest.current.typing.field === 'code' && !latest.current.typing.keys.code)
      change({ ...latest.current, pickedId: null });
    else type(pressBackspace);
  }

  async function findMilkman() {
    const active = counter.milkmen.filter((milkman) => milkman.active);
    const id = await choose(t('collect.findMilkman'), active.map(milkmanOption));
    const milkman = active.find((each) => each.id === id);
    if (milkman) change(withMilkman(latest.current, milkman, counter));
  }

  function swapReading() {
    const other = latest.current.typing.typedReading === 'snf' ? 'clr' : 'snf';
    setTypesClr(other === 'clr');
    type((typing) => {
      const swapped = withTypedReading(typing, other);
      return typing.keys.fat ? focusField(swapped, other) : swapped;
    });
  }

  return {
    draft,
    view: viewOf(draft, counter),
    hasFailed,
    press,
    findMilkman,
    swapReading,
    correctInstead,
    activate: (field: EntryField) => type((typing) => focusField(typing, field)),
    edit: (field: EntryField, text: string) => type((typing) => editText(typing, field, text)),
    restoreChartRate: () => type((typing) => withKeys(typing, { rate: '' })),
    allowDuplicate: () => change({ ...latest.current, allowsDuplicate: true }),
  };
}

export type EntryFormState = ReturnType<typeof useEntryForm>;
