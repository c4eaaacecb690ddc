import compact from 'lodash/compact';
import uniq from 'lodash/uniq';

import type { Filed } from '../../domain/collections';
import { today, type Day } from '../../domain/dates';
import { wasDropped } from '../../domain/planning/board';
import { THEME_IDS } from '../../domain/records/creation';
import type { Plan } from '../../domain/records/plan';
import { layOutDocument } from '../../pages/document/layOutDocument';
import type { ShareJob } from '../../pages/job';
import { coordinatorPack, type Pack } from '../../pages/planning/coordinatorPack';
import { planDocument } from '../../pages/planning/planDocument';
import { wallProgram } from '../../pages/planning/wallProgram';
import { workingCopy } from '../../pages/planning/workingCopy';
import { documentsOf, planImage } from '../../pages/records/jobs';
import { THEMES } from '../../pages/themes/themes';
import { selectExperience } from '../../store/ideas/library';
import { selectReasonText } from '../../store/ideas/reasons';
import { selectProfile } from '../../store/people';
import { placeIn, selectBoard, selectCalendar, selectPlansOfWeek, selectWeek } from '../../store/planning';
import type { RootState } from '../../store/state';

function reasonsOf(state: RootState, { reasons }: Plan): string[] {
  return uniq(compact(reasons.map((reason) => selectReasonText(state, reason))));
}

export function planJob(state: RootState, plan: Plan): ShareJob {
  return {
    title: 'Plan',
    date: plan.plannedDate ?? today(),
    audiences:
      plan.childIds.length === 1
        ? ['family', 'wall', 'educator', 'social']
        : ['educator', 'family', 'wall', 'social'],
    records: [{ collection: 'plans', record: plan }],
    image: planImage,
    layOut: documentsOf('plans', (cleared, context) =>
      planDocument(cleared, context, {
        reasons: reasonsOf(state, plan),
        cautions: placeIn(selectCalendar(state, today()), plan).cautions,
        experience: selectExperience(state, plan.experienceId),
      }),
    ),
  };
}

export function weekJob(state: RootState, monday: Day): ShareJob {
  const plans = selectPlansOfWeek(state, monday).filter((plan) => !wasDropped(plan));
  const theme = THEMES[selectProfile(state).wallThemeId ?? THEME_IDS[0]];
  return {
    title: 'Wall program',
    date: monday,
    audiences: ['wall', 'family', 'social'],
    records: [
      { collection: 'weeks', record: selectWeek(state, monday) },
      // The gate asks about every word that it is given, so it gets none that a program never prints.
      ...plans.map((plan): Filed => ({
        collection: 'plans',
        record: { ...plan, experiences: [], resources: '' },
      })),
    ],
    layOut: (cleared, context) => wallProgram(cleared, context, theme),
  };
}

/** It has no records for the gate to clear, so the gate lets nobody else have it. */
const HERS_ONLY = { audiences: ['educator'], records: [] } satisfies Partial<ShareJob>;

export function workingCopyJob(state: RootState, monday: Day): ShareJob {
  const week = {
    board: selectBoard(state, today(), monday),
    focus: selectWeek(state, monday).focus,
    reasonsOf: (plan: Plan) => reasonsOf(state, plan),
  };
  return {
    ...HERS_ONLY,
    title: 'Working copy',
    date: monday,
    layOut: (_cleared, context) => layOutDocument(workingCopy(week, context), context),
  };
}

export function packJob(pack: Pack): ShareJob {
  return {
    ...HERS_ONLY,
    title: 'Coordinator pack',
    date: pack.end,
    layOut: (_cleared, context) => layOutDocument(coordinatorPack(pack, context), context),
  };
}
