import { useDeferredValue, type ReactNode } from 'react';

import { Chip } from '../../../components/Chip';
import { Field } from '../../../components/fields/Field';
import { Inline } from '../../../components/Stack';
import type { Experience } from '../../../domain/records/experience';
import type { Plan } from '../../../domain/records/plan';
import { useAppSelector } from '../../../hooks/useRecords';
import { useToday } from '../../../hooks/useToday';
import { selectIdeasAbout } from '../../../store/ideas/suggestions';

const MOST = 3;

type Props = { about: string; plan: Plan; onChoose: (experience: Experience) => void };

/** The library's closest experiences. One tap writes the plan out from any of them. */
export function LibraryMatches({ about, plan, onChoose }: Props): ReactNode {
  const today = useToday();
  const words = useDeferredValue(about);
  const ideas = useAppSelector((state) =>
    selectIdeasAbout(state, today, plan.plannedDate ?? today, words, plan.childIds),
  );
  if (ideas.length === 0) return null;
  return (
    <Field label="Or fill it in from the library">
      <Inline wrap role="radiogroup" aria-label="Matching experiences">
        {ideas.slice(0, MOST).map(({ experience }) => (
          <Chip
            key={experience.id}
            label={experience.title}
            icon="bulb-outline"
            single
            checked={experience.id === plan.experienceId}
            onPress={() => onChoose(experience)}
          />
        ))}
      </Inline>
    </Field>
  );
}
