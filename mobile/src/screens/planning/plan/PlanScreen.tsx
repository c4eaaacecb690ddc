import compact from 'lodash/compact';
import type { ReactNode } from 'react';

import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Pill } from '../../../components/Chip';
import { Gone } from '../../../components/Gone';
import { LinkedRecords } from '../../../components/LinkedRecords';
import { RecordHeader } from '../../../components/RecordHeader';
import { StatusPill } from '../../../components/RecordRow';
import { Screen } from '../../../components/Screen';
import { Passage } from '../../../components/Section';
import { Inline, Stack } from '../../../components/Stack';
import { SyncBadge } from '../../../components/SyncBadge';
import { TagPills } from '../../../components/TagPills';
import { Text } from '../../../components/Text';
import { distinctName } from '../../../domain/children';
import { formatDay } from '../../../domain/dates';
import { childrenOf, namesOf, slotOf } from '../../../domain/planning/calendar';
import { resourcesOf } from '../../../domain/planning/resources';
import { stepsOf } from '../../../domain/planning/steps';
import { AGE_NAMES } from '../../../domain/records/experience';
import { KIND_NAMES, type Plan } from '../../../domain/records/plan';
import { useGo } from '../../../hooks/useGo';
import { useAppSelector, useRecord, useRecords } from '../../../hooks/useRecords';
import type { ScreenProps } from '../../../navigation/routes';
import { selectObservationsDuring, selectPlansExtending } from '../../../store/planning';
import { Faces } from '../Faces';
import { useCalendar } from '../useCalendar';
import { PlanCautions } from './PlanCautions';
import { ReasonLines } from './ReasonLines';
import { usePlanActions } from './usePlanActions';
import { WhatNext } from './WhatNext';

function HowItWent({ plan }: { plan: Plan }): ReactNode {
  const calendar = useCalendar();
  const joined = childrenOf(
    plan.participants.map(({ childId }) => childId),
    calendar,
  );
  return (
    <Card title="How it went">
      <Text selectable>{plan.followUp}</Text>
      <Passage label="Joined in" text={namesOf(joined, calendar)} />
      {joined.map((child) => (
        <Passage
          key={child.id}
          label={distinctName(child, joined)}
          text={plan.participants.find(({ childId }) => childId === child.id)?.note ?? ''}
        />
      ))}
    </Card>
  );
}

function Why({ plan: { reasons, rationale, tagIds } }: { plan: Plan }): ReactNode {
  if (reasons.length + rationale.length + tagIds.length === 0) return null;
  return (
    <Card title="Why">
      <ReasonLines reasons={reasons} />
      <Passage label="Rationale" text={rationale} />
      <TagPills tagIds={tagIds} />
    </Card>
  );
}

function bulleted(lines: readonly string[] = []): string {
  return lines.map((line) => `• ${line}`).join('\n');
}

function WhatToDo({ plan }: { plan: Plan }): ReactNode {
  const experience = useCalendar().experienceOf(plan.experienceId);
  if (plan.experiences.length === 0 && !plan.resources) return null;
  const { steps, variations } = stepsOf(plan);
  return (
    <Card title="What to do">
      {steps.map((step, index) => (
        <Inline key={index} top gap="m">
          <Pill label={String(index + 1)} hue="violet" />
          <Text selectable>{step}</Text>
        </Inline>
      ))}
      {variations.map(({ age, text }, index) => (
        <Passage key={index} label={AGE_NAMES[age]} text={text} />
      ))}
      <Passage label="Take care" text={bulleted(experience?.hazards.flatMap(({ note }) => note || []))} />
      <Passage label="Resources" text={bulleted(resourcesOf(plan))} />
      <Passage label="You might ask" text={bulleted(experience?.questions)} />
      <Passage label="Look for" text={bulleted(experience?.lookFor)} />
    </Card>
  );
}

export function PlanScreen({ route: { params } }: ScreenProps<'Plan'>): ReactNode {
  const { id } = params;
  const go = useGo();
  const calendar = useCalendar();
  const actions = usePlanActions({ overPlan: true });
  const plan = useRecord('plans', id);
  const earlier = useRecords('plans', compact([plan?.extendsPlanId]));
  const later = useAppSelector((state) => selectPlansExtending(state, id));
  const observations = useAppSelector((state) => selectObservationsDuring(state, id));
  if (!plan) return <Gone collection="plans" />;

  const children = childrenOf(plan.childIds, calendar);
  const steps = actions.progress(plan);
  return (
    <Screen
      footer={
        steps.length > 0 && (
          <Inline>
            {steps.map((step) => (
              <Button key={step.label} {...step} grow variant={step === steps.at(-1) ? 'filled' : 'soft'} />
            ))}
          </Inline>
        )
      }
    >
      <RecordHeader
        collection="plans"
        id={id}
        onEdit={() => go.edit('PlanEditor', { id })}
        menu={[
          ...actions.others(plan),
          {
            label: 'Save as my experience',
            icon: 'bulb',
            onPress: () => go.edit('ExperienceEditor', { planId: id }),
          },
        ]}
      />
      <Card>
        <Stack gap="xs">
          <Text role="heading" variant="title">
            {plan.title}
          </Text>
          <Text variant="detail" tone="muted">
            {plan.plannedDate ? formatDay(plan.plannedDate, 'full') : 'No day yet'} ·{' '}
            {slotOf(plan.slotId, calendar.slots).name}
          </Text>
        </Stack>
        <Inline wrap gap="xs">
          <StatusPill status={plan.status} />
          <Pill label={plan.spontaneous ? 'Spontaneous' : KIND_NAMES[plan.kind]} />
          <SyncBadge record={plan} />
        </Inline>
        {children.length > 0 && (
          <Inline wrap>
            <Faces of={children} size={32} />
            <Text variant="detail" tone="secondary">
              For {namesOf(children, calendar)}
            </Text>
          </Inline>
        )}
        <PlanCautions plan={plan} />
      </Card>
      {plan.followUp ? <HowItWent plan={plan} /> : null}
      {plan.status !== 'planned' && <WhatNext plan={plan} />}
      <Why plan={plan} />
      <WhatToDo plan={plan} />
      <LinkedRecords title="It grew from" collection="plans" records={earlier} />
      <LinkedRecords title="Observed during it" collection="observations" records={observations} />
      <LinkedRecords title="What it led to" collection="plans" records={later} />
      {actions.sheet}
    </Screen>
  );
}
