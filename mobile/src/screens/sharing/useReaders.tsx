import { useMemo, useState, type ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { Chip } from '../../components/Chip';
import { Segmented } from '../../components/Segmented';
import { Inline, Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import type { Audience } from '../../domain/privacy/cleared';
import { addresseesOf, type Addressee } from '../../domain/privacy/families';
import { useAppSelector } from '../../hooks/useRecords';
import type { ShareJob } from '../../pages/job';
import { selectFamilies } from '../../store/sharing';

/** Who a copy is for, with their name as it would end "Image for…". */
export type Reader = { audience: Audience; name: string; family?: Addressee };

/** What fits beside the other two choices on a small phone. */
const LONGEST_LABEL = 15;

const WALL: Reader[] = [{ audience: { kind: 'wall' }, name: 'the wall' }];
const EDUCATOR: Reader[] = [{ audience: { kind: 'educator' }, name: 'you or your coordinator' }];

export type Readers = {
  /** Whose copies are shown, printed and saved. */
  readers: Reader[];
  /** Who gets an e-mail or a message. A wall has no address, so the families stand in for it. */
  recipients: Reader[];
  chooser: ReactNode;
};

/** Her choice of who a job is for. Social media is not among the choices, since it must pass its warning. */
export function useReaders(job: ShareJob): Readers {
  const households = useAppSelector(selectFamilies);
  const families = useMemo(
    () =>
      addresseesOf(job.records, job.audiences.includes('family') ? households : []).map((family) => ({
        audience: family.audience,
        name: `${family.names}’s family`,
        family,
      })),
    [job, households],
  );
  const kinds = job.audiences
    .filter((kind) => kind !== 'social')
    .filter((kind) => kind !== 'family' || families.length > 0);
  const [kind = kinds[0] ?? 'educator', setKind] = useState<(typeof kinds)[number]>();
  const [chosenId, setChosenId] = useState<string>();
  const chosen = useMemo(() => {
    const one = families.filter(({ family }) => family.childId === chosenId);
    return one.length > 0 ? one : families;
  }, [families, chosenId]);

  const readers = { family: chosen, wall: WALL, educator: EDUCATOR }[kind];
  const labels = {
    family:
      families.length > 1
        ? 'Families'
        : (families.find(({ name }) => name.length <= LONGEST_LABEL)?.name ?? 'Family'),
    wall: 'Wall display',
    educator: 'Me or coordinator',
  };
  const options = [{ childId: undefined, names: 'A copy each' }, ...families.map(({ family }) => family)];

  return {
    readers,
    recipients: kind === 'wall' && families.length > 0 ? families : readers,
    chooser: (
      <Stack gap="xs">
        <Text variant="overline" tone="muted">
          {kinds.length > 1 ? 'Who is it for?' : `For ${readers[0]?.name} only`}
        </Text>
        <Stack gap="s">
          {kinds.length > 1 && (
            <Segmented
              options={kinds.map((value) => ({ value, label: labels[value] }))}
              value={kind}
              onChange={setKind}
            />
          )}
          {kind === 'family' && families.length > 1 && (
            <ScrollView horizontal showsHorizontalScrollIndicator={false}>
              <Inline role="radiogroup" aria-label="Which family">
                {options.map(({ childId, names }) => (
                  <Chip
                    key={childId ?? names}
                    label={names}
                    single
                    checked={childId === chosenId}
                    onPress={() => setChosenId(childId)}
                  />
                ))}
              </Inline>
            </ScrollView>
          )}
        </Stack>
      </Stack>
    ),
  };
}
