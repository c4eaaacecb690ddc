const PAUSE_MS = 2000;
const MOST_STEPS = 100;

export type History<T> = { undo: T[]; redo: T[]; last?: { run?: string; at: number } };
export type Direction = 'undo' | 'redo';

/** Notes the value before an edit. Edits of one run, with no pause between them, undo together. */
export function recorded<T>(history: History<T>, before: T, at: number, run?: string): History<T> {
  const { undo, last } = history;
  const continues = run !== undefined && last?.run === run && at - last.at < PAUSE_MS;
  return { undo: continues ? undo : [...undo, before].slice(-MOST_STEPS), redo: [], last: { run, at } };
}

/** The run that a keystroke belongs to: one sentence, or one line, of one field. */
export function typingRun(field: string, text: string): string {
  return `${field}/${text.split(/(?:[.!?]\s|\n)\s*(?=\S)/).length}`;
}

export function stepped<T>(
  history: History<T>,
  current: T,
  direction: Direction,
): { history: History<T>; value: T } {
  const { undo, redo } = history;
  const value = history[direction].at(-1);
  if (value === undefined) return { history, value: current };
  return direction === 'undo'
    ? { value, history: { undo: undo.slice(0, -1), redo: [...redo, current] } }
    : { value, history: { undo: [...undo, current], redo: redo.slice(0, -1) } };
}
