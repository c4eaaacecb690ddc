import groupBy from 'lodash/groupBy';
import { useDeferredValue, useRef, useState, type ReactNode } from 'react';

import { Button, IconButton } from '../../../components/Button';
import { RowGroup } from '../../../components/Card';
import { EmptyState } from '../../../components/EmptyState';
import { Notice } from '../../../components/Notice';
import { Row } from '../../../components/Row';
import { Screen } from '../../../components/Screen';
import { Section } from '../../../components/Section';
import { Grid } from '../../../components/Stack';
import { dayName, formatDay } from '../../../domain/dates';
import { swapped } from '../../../domain/ideas/fillWeek';
import { toggled } from '../../../domain/lists';
import { namesOf, slotOf } from '../../../domain/planning/calendar';
import { startPlan } from '../../../domain/planning/startPlan';
import { countOf } from '../../../domain/text';
import { useGo } from '../../../hooks/useGo';
import { useSession } from '../../../hooks/useSession';
import { useWide } from '../../../hooks/useWide';
import type { ScreenProps } from '../../../navigation/routes';
import { selectProposals } from '../../../store/ideas/suggestions';
import { selectBoard } from '../../../store/planning';
import { LOOKS } from '../../../theme/looks';
import { useCalendar } from '../useCalendar';
import { useSavePlans } from '../useSavePlans';
import { IdeaRow } from './IdeaRow';

/** Proposals for the week's empty places. Nothing is saved until she accepts them. */
export function FillWeekScreen({ route: { params } }: ScreenProps<'FillWeek'>): ReactNode {
  const { monday } = params;
  const go = useGo();
  const wide = useWide();
  const { store } = useSession();
  const calendar = useCalendar();
  const savePlans = useSavePlans();
  const [proposals, setProposals] = useState(() =>
    selectProposals(store.getState(), calendar.today, monday, calendar.openFrom),
  );
  const [waiting] = useState(() => selectBoard(store.getState(), calendar.today, monday).unserved);
  const [skipped, setSkipped] = useState<number[]>([]);
  const accepted = useRef(false);
  // The days in view are drawn first.
  const daysDrawn = useDeferredValue(7, wide ? 4 : 2);

  if (proposals.length === 0) {
    return (
      <Screen>
        <EmptyState
          look={LOOKS.weeks}
          title="No empty places"
          text="Every part of each day still to come has a plan, or has no children booked."
          action={{ label: 'Back to the week', onPress: go.back }}
        />
      </Screen>
    );
  }

  const kept = proposals.filter((_, index) => !skipped.includes(index));
  const unserved = waiting.filter(({ id }) => !kept.some(({ idea }) => idea.childIds.includes(id)));

  async function accept(): Promise<void> {
    if (accepted.current) return;
    accepted.current = true;
    const plans = kept.map(({ idea, date, slotId }) => startPlan({ ...idea, date, slotId }, calendar));
    accepted.current = await savePlans(plans, `${countOf(plans.length, 'plan')} added`);
    if (accepted.current) go.back();
  }

  function proposalRow({ idea, date, slotId }: (typeof proposals)[number], index: number): ReactNode {
    const slot = slotOf(slotId, calendar.slots);
    const { title } = idea.experience;
    const toggle = (): void => setSkipped(toggled(skipped, index));
    return skipped.includes(index) ? (
      <Row
        key={slotId}
        title={slot.name}
        subtitle="Left empty"
        tone="muted"
        trailing={
          <Button label="Put back" name={`Put back ${title}`} variant="plain" small onPress={toggle} />
        }
      />
    ) : (
      <IdeaRow
        key={slotId}
        idea={idea}
        slot={slot}
        onOpen={() => go.to('Experience', { id: idea.experience.id, date, preview: true })}
      >
        <Button
          label="Swap"
          name={`Swap ${title}`}
          variant="soft"
          small
          onPress={() => setProposals(swapped(proposals, index))}
        />
        <IconButton label={`Leave out ${title}`} icon="close" tone="muted" onPress={toggle} />
      </IdeaRow>
    );
  }

  return (
    <Screen
      wide
      footer={
        <Button
          label={`Add ${countOf(kept.length, 'plan')} to my week`}
          icon="checkmark"
          disabled={kept.length === 0}
          onPress={accept}
        />
      }
    >
      {unserved.length > 0 ? (
        <Notice
          kind="warning"
          text={`This leaves nothing planned for ${namesOf(unserved, calendar, 'or')}.`}
        />
      ) : (
        <Notice kind="success" text="Every child has something. Swap or leave out whatever doesn’t suit." />
      )}
      <Grid columns={wide ? 2 : 1} gap="l">
        {Object.entries(groupBy(proposals, 'date'))
          .slice(0, daysDrawn)
          .map(([day, onDay]) => (
            <Section key={day} title={`${dayName(day)} ${formatDay(day, 'short')}`}>
              <RowGroup>
                {onDay.map((proposal) => proposalRow(proposal, proposals.indexOf(proposal)))}
              </RowGroup>
            </Section>
          ))}
      </Grid>
    </Screen>
  );
}
