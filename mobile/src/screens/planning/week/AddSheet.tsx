import sortBy from 'lodash/sortBy';
import { useDeferredValue, useState, type ReactNode } from 'react';

import { Button } from '../../../components/Button';
import { RowGroup } from '../../../components/Card';
import { FewAtATime } from '../../../components/FewAtATime';
import { TextField } from '../../../components/fields/TextField';
import { Section } from '../../../components/Section';
import { Sheet } from '../../../components/Sheet';
import { Inline } from '../../../components/Stack';
import { dayName, formatDay } from '../../../domain/dates';
import type { Idea } from '../../../domain/ideas/idea';
import type { Opening } from '../../../domain/planning/board';
import { childrenOf, groupIn, namesOf } from '../../../domain/planning/calendar';
import { startPlan, type PlanStart } from '../../../domain/planning/startPlan';
import { LIMITS } from '../../../domain/records/fields';
import { useAppSelector } from '../../../hooks/useRecords';
import { selectIdeas, selectIdeasAbout } from '../../../store/ideas/suggestions';
import { SlotField } from '../SlotField';
import { useCalendar } from '../useCalendar';
import { useSavePlans } from '../useSavePlans';
import { IdeaRow } from './IdeaRow';

type Props = { opening: Opening; onWrite: (start: PlanStart) => void; onClose: () => void };

/** Adds a suggestion in one tap, or her own idea from its title alone. */
export function AddSheet({ opening, onWrite, onClose }: Props): ReactNode {
  const { date, childId } = opening;
  const calendar = useCalendar();
  const savePlans = useSavePlans();
  const [slotId, setSlotId] = useState(opening.slotId);
  const [typed, setTyped] = useState('');
  const title = typed.trim();
  const words = useDeferredValue(title);
  const childIds = childId ? [childId] : groupIn(slotId, date, calendar).map(({ id }) => id);
  const ideas = useAppSelector((state) =>
    words
      ? selectIdeasAbout(state, calendar.today, date, words, childIds)
      : selectIdeas(state, calendar.today, date, slotId),
  );
  const offered = childId
    ? sortBy(
        ideas.filter((idea) => idea.childIds.includes(childId)),
        ({ reasons }) => !reasons.some((reason) => reason.childId === childId),
      )
    : ideas;
  const own = { date, slotId, childIds, title };

  function add(idea?: Idea): Promise<boolean> {
    onClose();
    return savePlans([startPlan({ ...own, ...idea }, calendar)], `Added to ${dayName(date)}`);
  }

  const when = formatDay(date, 'weekday');
  return (
    <Sheet
      title={
        childId ? `For ${namesOf(childrenOf([childId], calendar), calendar)} on ${when}` : `Add to ${when}`
      }
      onClose={onClose}
      header={
        <TextField
          label="Your own idea"
          placeholder="Type a title, or choose below"
          limit={LIMITS.line}
          value={typed}
          onChange={setTyped}
        />
      }
      footer={
        <Inline>
          <Button
            label="Write it in full"
            variant="soft"
            grow
            onPress={() => {
              onClose();
              onWrite(own);
            }}
          />
          {title ? (
            <Button
              label="Add"
              icon="checkmark"
              grow
              disabled={title.length > LIMITS.line}
              onPress={() => add()}
            />
          ) : null}
        </Inline>
      }
    >
      <SlotField value={slotId} onChange={setSlotId} />
      {offered.length > 0 && (
        <Section title={words ? 'From the library' : 'Ideas for this day'}>
          <FewAtATime items={offered} step={5}>
            {(shown) => (
              <RowGroup>
                {shown.map((idea) => (
                  <IdeaRow key={idea.experience.id} idea={idea}>
                    <Button
                      label="Add"
                      name={`Add ${idea.experience.title}`}
                      variant="soft"
                      small
                      onPress={() => add(idea)}
                    />
                  </IdeaRow>
                ))}
              </RowGroup>
            )}
          </FewAtATime>
        </Section>
      )}
    </Sheet>
  );
}
