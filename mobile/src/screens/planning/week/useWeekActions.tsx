import compact from 'lodash/compact';
import type { ReactNode } from 'react';

import type { MenuAction } from '../../../components/ActionSheet';
import { shiftDay, type Day } from '../../../domain/dates';
import { carriedOver, copiedForward } from '../../../domain/planning/rearrange';
import { isOverdue } from '../../../domain/records/plan';
import { countOf } from '../../../domain/text';
import { useGo } from '../../../hooks/useGo';
import { useAppSelector } from '../../../hooks/useRecords';
import { useSave } from '../../../hooks/useSave';
import { useSnackbar } from '../../../hooks/useSnackbar';
import { selectPlansOfWeek } from '../../../store/planning';
import { useCalendar } from '../useCalendar';
import { useSavePlans } from '../useSavePlans';
import { CarryOverSheet } from './CarryOverSheet';

type WeekActions = {
  menu: MenuAction[];
  carryOver?: MenuAction;
  printOuts: [wall: MenuAction, ...MenuAction[]];
};

/** What can be done with a week as a whole. */
export function useWeekActions(monday: Day, setSheet: (sheet: ReactNode) => void): WeekActions {
  const go = useGo();
  const save = useSave();
  const show = useSnackbar();
  const savePlans = useSavePlans();
  const calendar = useCalendar();
  const plans = useAppSelector((state) => selectPlansOfWeek(state, monday));
  const lastWeek = useAppSelector((state) => selectPlansOfWeek(state, shiftDay(monday, -7)));
  const leftOver = lastWeek.filter((plan) => isOverdue(plan, calendar.today));
  const toCome = plans.filter(
    ({ status, plannedDate = '' }) => status === 'planned' && plannedDate >= calendar.openFrom,
  );

  function copy(): unknown {
    const copies = copiedForward(lastWeek, plans, calendar);
    return copies.length > 0
      ? savePlans(copies, `${countOf(copies.length, 'plan')} copied`)
      : show({ message: 'Last week has nothing more to copy to the days ahead' });
  }

  const carryOver: MenuAction | undefined =
    carriedOver(leftOver.slice(0, 1), monday, calendar).length > 0
      ? {
          label: 'Carry over',
          detail: `${countOf(leftOver.length, 'plan')} from the week before ${leftOver.length > 1 ? 'are' : 'is'} not marked done.`,
          icon: 'arrow-redo',
          onPress: () =>
            setSheet(<CarryOverSheet plans={leftOver} monday={monday} onClose={() => setSheet(null)} />),
        }
      : undefined;

  return {
    carryOver,
    menu: compact([
      { label: 'Copy last week', icon: 'copy', onPress: copy },
      carryOver,
      {
        label: 'Days and parts of the day',
        detail: 'Rename them, or add a weekend',
        icon: 'options',
        onPress: () => go.edit('WeekLayout'),
      },
      toCome.length > 0 && {
        label: 'Clear the plans still to come',
        icon: 'trash',
        danger: true,
        onPress: () =>
          save(
            toCome.map(({ id }) => ({ collection: 'plans', deleteId: id })),
            { message: `${countOf(toCome.length, 'plan')} cleared`, undo: true },
          ),
      },
    ]),
    printOuts: [
      {
        label: 'Wall program',
        detail: 'One page for families to read',
        icon: 'easel',
        onPress: () => go.to('WallProgram', { monday }),
      },
      {
        label: 'Working copy',
        detail: 'Your steps, cautions and resources list',
        icon: 'clipboard',
        onPress: () => go.to('WorkingCopy', { monday }),
      },
      {
        label: 'Coordinator pack',
        detail: 'Your planning cycle, ready for a visit',
        icon: 'briefcase',
        onPress: () => go.to('CoordinatorPack'),
      },
    ],
  };
}
