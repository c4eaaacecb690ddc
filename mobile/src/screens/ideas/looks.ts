import type { TopicId } from '../../content/topicNames';
import type { CycleStep } from '../../domain/ideas/cycles';
import type { Experience } from '../../domain/records/experience';
import { LOOKS, type Look } from '../../theme/looks';

/** Each part of the planning cycle. */
export const STEP_LOOKS: Record<CycleStep['kind'], Look> = {
  observation: LOOKS.observations,
  interest: { icon: 'sparkles', hue: 'teal' },
  goal: { icon: 'flag', hue: 'orange' },
  evaluation: LOOKS.evaluations,
  suggestion: { icon: 'home', hue: 'pink' },
  plan: LOOKS.plans,
  review: { icon: 'checkmark-done', hue: 'green' },
};

const TOPIC_LOOKS: Record<string, Look> = {
  diggers: { icon: 'construct', hue: 'amber' },
  vehicles: { icon: 'car', hue: 'blue' },
  building: { icon: 'cube', hue: 'orange' },
  minibeasts: { icon: 'bug', hue: 'green' },
  gardening: { icon: 'flower', hue: 'green' },
  nature: { icon: 'leaf', hue: 'green' },
  water: { icon: 'water', hue: 'blue' },
  sand: { icon: 'hand-left', hue: 'amber' },
  dinosaurs: { icon: 'footsteps', hue: 'teal' },
  animals: { icon: 'paw', hue: 'orange' },
  wildlife: { icon: 'binoculars', hue: 'teal' },
  sea: { icon: 'fish', hue: 'blue' },
  space: { icon: 'planet', hue: 'violet' },
  weather: { icon: 'rainy', hue: 'blue' },
  light: { icon: 'flashlight', hue: 'amber' },
  cooking: { icon: 'restaurant', hue: 'orange' },
  music: { icon: 'musical-notes', hue: 'pink' },
  art: { icon: 'brush', hue: 'pink' },
  stories: { icon: 'book', hue: 'violet' },
  pretend: { icon: 'storefront', hue: 'pink' },
  helpers: { icon: 'medkit', hue: 'teal' },
  fantasy: { icon: 'color-wand', hue: 'violet' },
  ballGames: { icon: 'football', hue: 'green' },
  movement: { icon: 'walk', hue: 'orange' },
  numbers: { icon: 'extension-puzzle', hue: 'blue' },
  tinkering: { icon: 'cog', hue: 'teal' },
  settling: { icon: 'home', hue: 'pink' },
  turnTaking: { icon: 'people', hue: 'violet' },
  feelings: { icon: 'happy', hue: 'amber' },
  talking: { icon: 'chatbubbles', hue: 'teal' },
  selfHelp: { icon: 'shirt', hue: 'orange' },
  school: { icon: 'school', hue: 'blue' },
} satisfies Partial<Record<TopicId, Look>>;

export function lookOf({ topicIds: [topicId = ''] }: Experience): Look {
  return TOPIC_LOOKS[topicId] ?? LOOKS.experiences;
}
