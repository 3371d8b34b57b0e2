import { cellAfter, rateField, typedNumber, type CellPlace, type RateGrid } from '@dohani/domain';
import { useState } from 'react';
import type { KeypadKey } from '@/components/keypad/Keypad';

/** Typing a rate into the selected cell. It is kept when the selection moves on. */
export function useCellTyping(
  grid: RateGrid,
  onRate: (place: CellPlace, rate: number | null) => void,
) {
  const [selected, setSelected] = useState<CellPlace | null>(null);
  /** Null until a key is pressed. Empty text empties the cell. */
  const [text, setText] = useState<string | null>(null);
  const rate = text ? typedNumber(text) : 0;
  const isValid = rate === 0 || rateField().isValidSync(rate);

  function select(next: CellPlace | null) {
    if (!isValid) return;
    if (selected && text !== null) onRate(selected, rate ? rateField().cast(rate) : null);
    setText(null);
    setSelected(next);
  }

  function press(key: KeypadKey) {
    if (key === 'main') select(selected && cellAfter(grid, selected));
    else if (key === 'side') select(null);
    else if (key === 'backspace') setText((now) => (now ?? '').slice(0, -1));
    else setText((now) => (now ?? '') + key);
  }

  const stored =
    selected && grid.cells.find((cell) => cell.fat === selected.fat && cell.col === selected.col);
  return { selected, storedRate: stored?.rate, text, isValid, select, press, setText };
}
