import type { ReactNode } from 'react';

import { Notice } from '../../../components/Notice';
import { formatDay } from '../../../domain/dates';
import { namesOf } from '../../../domain/planning/calendar';
import type { Plan } from '../../../domain/records/plan';
import { placeIn } from '../../../store/planning';
import { Cautions } from '../../ideas/Cautions';
import { useCalendar } from '../useCalendar';

/** What she should know about a plan on the day that it is set for. */
export function PlanCautions({ plan }: { plan: Plan }): ReactNode {
  const calendar = useCalendar();
  const { cautions, away } = placeIn(calendar, plan);
  return (
    <>
      {plan.plannedDate && away.length > 0 ? (
        <Notice
          text={`${namesOf(away, calendar)} ${away.length > 1 ? 'are' : 'is'} not here on ${formatDay(plan.plannedDate, 'weekday')}.`}
        />
      ) : null}
      <Cautions cautions={cautions} />
    </>
  );
}
