import { shiftAt, shiftKey, type DatedShift } from '@dohani/domain';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { AppState } from 'react-native';
import { storedJson } from '@/services/stored-json';
import { ownerOf } from '@/services/sync/link';
import { useMember, useServices } from '@/store/hooks';
import { EMPTY_DRAFT, isHalfTyped, type Draft } from '../entry-form/draft';

interface KeptDraft {
  when: DatedShift;
  draft: Draft;
}

const CLOCK_CHECK_MS = 5000;

const IDLE_MS = 30 * 60_000;

/** A chosen shift ends when the clock's shift has changed and the counter has stood idle. */
function choiceHolds(usedAt: Date | null, now: Date): boolean {
  if (!usedAt) return false;
  return (
    shiftKey(shiftAt(usedAt)) === shiftKey(shiftAt(now)) ||
    Math.abs(now.getTime() - usedAt.getTime()) < IDLE_MS
  );
}

const unlessSame = (next: DatedShift) => (now: DatedShift) =>
  shiftKey(next) === shiftKey(now) ? now : next;

/** The shift that the counter is on, and the half-typed entry that holds it there across a restart. */
export function useCounterShift() {
  const { device, session } = useServices();
  const { clock } = session;
  const stored = storedJson<KeptDraft>(device.preferences, `draft ${ownerOf(useMember())}`);
  const [byClock, setByClock] = useState(() => shiftAt(clock.now()));
  const [when, setWhen] = useState(byClock);
  const [needsDate, setNeedsDate] = useState(() => clock.isInDoubt());
  const [firstDraft, setFirstDraft] = useState<Draft | null>(null);
  // Refs, so that a key press redraws the form alone.
  const draft = useRef(EMPTY_DRAFT);
  /** When a shift that was chosen by hand was last used. */
  const choiceUsedAt = useRef<Date | null>(null);

  function followClock() {
    const now = shiftAt(clock.now());
    setByClock(unlessSame(now));
    if (isHalfTyped(draft.current) || choiceHolds(choiceUsedAt.current, clock.now())) return;
    choiceUsedAt.current = null;
    setWhen(unlessSame(now));
    setNeedsDate(clock.isInDoubt());
  }

  function keep(kept: KeptDraft) {
    draft.current = kept.draft;
    // Failing to keep a draft must not get in the way of saving the entry itself.
    stored.write(isHalfTyped(kept.draft) ? kept : null).catch(() => undefined);
  }

  const onTick = useEffectEvent(followClock);
  const restore = useEffectEvent(() =>
    stored
      .read()
      .catch(() => null)
      .then((kept) => {
        draft.current = kept?.draft ?? EMPTY_DRAFT;
        if (kept) setWhen(kept.when);
        setFirstDraft(draft.current);
      }),
  );

  useEffect(() => {
    void restore();
    const timer = setInterval(onTick, CLOCK_CHECK_MS);
    const returns = AppState.addEventListener('change', onTick);
    return () => {
      clearInterval(timer);
      returns.remove();
    };
  }, []);

  return {
    when,
    isCurrent: shiftKey(when) === shiftKey(byClock),
    needsDate,
    firstDraft,
    choose: (chosen: DatedShift) => {
      const followsClock =
        shiftKey(chosen) === shiftKey(shiftAt(clock.now())) && !clock.isInDoubt();
      choiceUsedAt.current = followsClock ? null : clock.now();
      setWhen(chosen);
      setNeedsDate(false);
      keep({ when: chosen, draft: draft.current });
    },
    onDraft: (next: Draft) => {
      keep({ when, draft: next });
      choiceUsedAt.current &&= clock.now();
      if (isHalfTyped(next)) return;
      setFirstDraft(EMPTY_DRAFT);
      followClock();
    },
  };
}
