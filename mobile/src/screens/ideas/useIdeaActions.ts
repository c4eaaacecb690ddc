import type { Action } from '../../components/Button';
import type { Day } from '../../domain/dates';
import type { Idea } from '../../domain/ideas/idea';
import { toggled } from '../../domain/lists';
import { useGo } from '../../hooks/useGo';
import { useAppSelector } from '../../hooks/useRecords';
import { useSave } from '../../hooks/useSave';
import { selectProfile } from '../../store/people';
import type { IconName } from '../../theme/looks';

type IdeaActions = Record<'plan' | 'favourite', Action & { icon: IconName }>;

export function useIdeaActions({ experience: { id }, childIds, reasons }: Idea, date: Day): IdeaActions {
  const go = useGo();
  const save = useSave();
  const profile = useAppSelector(selectProfile);
  const isFavourite = profile.favouriteExperienceIds.includes(id);
  const record = { ...profile, favouriteExperienceIds: toggled(profile.favouriteExperienceIds, id) };
  return {
    plan: {
      label: 'Plan it',
      icon: 'calendar',
      onPress: () => go.edit('PlanEditor', { experienceId: id, childIds, reasons, date }),
    },
    favourite: {
      label: isFavourite ? 'Remove from favourites' : 'Add to favourites',
      icon: isFavourite ? 'heart' : 'heart-outline',
      onPress: () => save([{ collection: 'profile', record }]),
    },
  };
}
