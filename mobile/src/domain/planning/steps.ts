import { AGE_BANDS, AGE_NAMES, type AgeBand } from '../records/experience';
import type { Plan } from '../records/plan';

type Variation = { age: AgeBand; text: string };

/** A variation is kept among a plan's experiences, where she can reword it, as "Toddlers: …". */
export function variationLine({ age, text }: Variation): string {
  return `${AGE_NAMES[age]}: ${text}`;
}

/** A plan's experiences, parted into its steps and its variations for each age. */
export function stepsOf({ experiences }: Pick<Plan, 'experiences'>): {
  steps: string[];
  variations: Variation[];
} {
  const ageOf = (line: string): AgeBand | undefined =>
    AGE_BANDS.find((age) => line.startsWith(`${AGE_NAMES[age]}:`));
  return {
    steps: experiences.filter((line) => !ageOf(line)),
    variations: experiences.flatMap((line) => {
      const age = ageOf(line);
      return age ? { age, text: line.slice(line.indexOf(':') + 1).trim() } : [];
    }),
  };
}
