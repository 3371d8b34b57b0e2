import type { ReactNode } from 'react';
import { Keyboard, Platform } from 'react-native';

/** Shows a bottom sheet. Resolves with what it is closed with, or undefined when it is dismissed. */
export type OpenSheet = <Answer = void>(
  title: string,
  draw: (close: (answer?: Answer) => void) => ReactNode,
) => Promise<Answer | undefined>;

export interface Sheet {
  title: string;
  content: ReactNode;
  dismiss: () => void;
}

/** iOS is still removing a modal that reports itself hidden, and drops a picker or share sheet opened then. */
const IOS_DISMISSAL_MS = 100;

function onceRemoved(next: () => void) {
  if (Platform.OS === 'ios') setTimeout(next, IOS_DISMISSAL_MS);
  else next();
}

export interface ShownSheets {
  /** The last one is in front. */
  sheets: Sheet[];
  isLeaving: boolean;
}

/** A sheet can open another over it. The last to close answers only once it has slid away. */
export function sheetStack(show: (shown: ShownSheets) => void) {
  let sheets: Sheet[] = [];
  let answerAfterLeaving: (() => void) | undefined;

  function finishLeaving() {
    if (!answerAfterLeaving) return;
    onceRemoved(answerAfterLeaving);
    answerAfterLeaving = undefined;
    show({ sheets, isLeaving: false });
  }

  function close(sheet: Sheet, answer: () => void) {
    if (!sheets.includes(sheet)) return;
    sheets = sheets.filter((other) => other !== sheet);
    const isLast = sheets.length === 0;
    if (isLast) answerAfterLeaving = answer;
    else answer();
    show({ sheets: isLast ? [sheet] : sheets, isLeaving: isLast });
  }

  const open: OpenSheet = (title, draw) =>
    new Promise((resolve) => {
      finishLeaving();
      Keyboard.dismiss();
      const sheet: Sheet = {
        title,
        content: draw((answer) => close(sheet, () => resolve(answer))),
        dismiss: () => close(sheet, () => resolve(undefined)),
      };
      sheets = [...sheets, sheet];
      show({ sheets, isLeaving: false });
    });

  return { open, finishLeaving, dismissAll: () => sheets.forEach((sheet) => sheet.dismiss()) };
}
