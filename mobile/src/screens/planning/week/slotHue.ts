import type { Slot } from '../../../domain/ideas/slots';
import type { Hue } from '../../../theme/palette';

const HUES: Hue[] = ['orange', 'green', 'pink', 'blue', 'teal', 'amber', 'violet'];

/** Each part of the day keeps one colour through the week. */
export function slotHue(slot: Slot, slots: readonly Slot[]): Hue {
  return HUES[slots.indexOf(slot)] ?? 'grey';
}
