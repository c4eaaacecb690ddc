import compact from 'lodash/compact';
import { useState, type ReactNode } from 'react';

import type { MenuAction } from '../../../components/ActionSheet';
import { today } from '../../../domain/dates';
import { asDone } from '../../../domain/planning/evaluate';
import type { Plan } from '../../../domain/records/plan';
import { useGo } from '../../../hooks/useGo';
import { useSavePlans } from '../useSavePlans';
import { MoveSheet } from './MoveSheet';
import { RepeatSheet } from './RepeatSheet';

type PlanActions = {
  /** The steps that take a plan from planned to evaluated. */
  progress: (plan: Plan) => MenuAction[];
  others: (plan: Plan) => MenuAction[];
  /** The sheet that an action opened, to be drawn by the caller. */
  sheet: ReactNode;
};

/** What can be done with a plan, from the week or from its own screen. */
export function usePlanActions({ overPlan }: { overPlan: boolean }): PlanActions {
  const go = useGo();
  const savePlans = useSavePlans();
  const [sheet, setSheet] = useState<ReactNode>(null);
  const onClose = (): void => setSheet(null);
  return {
    sheet,
    progress: (plan) =>
      compact([
        plan.status === 'planned' && {
          label: 'Mark done',
          icon: 'checkmark',
          onPress: () => savePlans([asDone(plan, today())], 'Marked done'),
        },
        plan.status !== 'evaluated' && {
          label: 'Evaluate',
          icon: 'ribbon',
          onPress: () => go.edit('EvaluatePlan', { id: plan.id, overPlan }),
        },
      ]),
    others: (plan) => [
      {
        label: 'Move',
        icon: 'arrow-redo',
        onPress: () => setSheet(<MoveSheet plan={plan} onClose={onClose} />),
      },
      {
        label: 'Repeat',
        icon: 'repeat',
        onPress: () => setSheet(<RepeatSheet plan={plan} onClose={onClose} />),
      },
      {
        label: 'Extend',
        icon: 'trending-up',
        onPress: () => go.edit('PlanEditor', { from: { kind: 'plan', id: plan.id } }),
      },
    ],
  };
}
