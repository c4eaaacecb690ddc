import type { LogKind } from '../../domain/day/log';
import { MOMENT_NAMES } from '../../domain/day/timeline';
import type { Look } from '../../theme/looks';

export const LOG_LOOKS: Record<LogKind, Look & { title: string; noun: string }> = {
  attendance: { title: MOMENT_NAMES.attendance, noun: 'attendance', icon: 'time', hue: 'green' },
  arrival: { title: 'Check in', noun: 'check-in', icon: 'log-in', hue: 'green' },
  departure: { title: 'Check out', noun: 'check-out', icon: 'log-out', hue: 'amber' },
  meal: { title: MOMENT_NAMES.meal, noun: 'meal', icon: 'restaurant', hue: 'orange' },
  sleep: { title: MOMENT_NAMES.sleep, noun: 'sleep', icon: 'moon', hue: 'violet' },
  waking: { title: 'Woke up', noun: 'waking time', icon: 'sunny', hue: 'violet' },
  toilet: { title: MOMENT_NAMES.toilet, noun: 'toileting note', icon: 'water', hue: 'teal' },
  medication: { title: MOMENT_NAMES.medication, noun: 'medication note', icon: 'medkit', hue: 'blue' },
  activity: { title: MOMENT_NAMES.activity, noun: 'activity', icon: 'camera', hue: 'pink' },
};
