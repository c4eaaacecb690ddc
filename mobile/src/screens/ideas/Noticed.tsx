import { useEffect, useMemo, useState, type ReactNode } from 'react';

import { Chip } from '../../components/Chip';
import { Field } from '../../components/fields/Field';
import { Inline, Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { TOPIC_NAMES } from '../../content/topicNames';
import { mentionsIn } from '../../content/vocabulary';
import { focusesOf, withFocus, withoutFocus, type KindedFocus } from '../../domain/ideas/focuses';
import { notice, type Offer } from '../../domain/ideas/notice';
import { newId } from '../../domain/ids';
import { toggled } from '../../domain/lists';
import type { Child } from '../../domain/records/child';
import type { Observation } from '../../domain/records/observation';
import { tagText } from '../../domain/tags';
import { useAppSelector, useRecord } from '../../hooks/useRecords';
import { useSave } from '../../hooks/useSave';
import { useTags } from '../../hooks/useTags';
import { selectNames } from '../../store/ideas/reasons';

type Props = {
  observation: Observation;
  onChange: (links: Pick<Observation, 'tagIds' | 'focusIds'>) => void;
};

const HEADINGS = { interest: 'Interests', schema: 'Play schemas', goal: 'Goals', outcome: 'Outcomes' };
const PAUSE_MS = 350;

/** The text as it stood when she last paused, so no keystroke waits and half-typed words are not read. */
function useAtPause(text: string): string {
  const [paused, setPaused] = useState(text);
  useEffect(() => {
    const timer = setTimeout(() => setPaused(text), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [text]);
  return paused;
}

/** Offers what the narrative seems to show. A tap applies one, and a second tap takes it back. */
export function Noticed({ observation, onChange }: Props): ReactNode {
  const { childId, date, tagIds, focusIds } = observation;
  const save = useSave();
  const child = useRecord('children', childId);
  const names = useAppSelector(selectNames);
  const narrative = useAtPause(observation.narrative);
  const noticed = useMemo(
    () => child && notice({ narrative, date }, child, { read: mentionsIn, names, topicNames: TOPIC_NAMES }),
    [narrative, date, child, names],
  );
  const outcomes = useTags(noticed?.tagIds ?? []);
  /** For each interest or goal that a tap here added or woke, how to put the child back. */
  const [reversals, setReversals] = useState<Record<string, (changed: Child) => Child>>({});
  if (!child || !noticed) return null;

  const toggle = async ({ kind, label, focus: known }: Offer): Promise<void> => {
    const focus: KindedFocus = known ?? {
      id: newId(),
      kind: kind === 'goal' ? kind : 'interest',
      label,
      since: date,
      source: 'observed',
    };
    let record: Child | undefined;
    if (focusIds.includes(focus.id)) record = reversals[focus.id]?.(child);
    else if (!known || known.restingSince) {
      record = withFocus(child, { ...focus, restingSince: undefined });
      setReversals({
        ...reversals,
        [focus.id]: (changed) => (known ? withFocus : withoutFocus)(changed, focus),
      });
    }
    if (record && !(await save([{ collection: 'children', record }]))) return;
    onChange({ tagIds, focusIds: toggled(focusIds, focus.id) });
  };

  const linkedEarlier = focusesOf(child)
    .filter(({ id }) => focusIds.includes(id) && !noticed.offers.some(({ focus }) => focus?.id === id))
    .map((focus) => ({ kind: focus.kind, label: focus.label, focus }));
  const chips = [
    ...[...noticed.offers, ...linkedEarlier].map((offer) => ({
      kind: offer.kind,
      label: offer.label,
      checked: focusIds.includes(offer.focus?.id ?? ''),
      onPress: () => toggle(offer),
    })),
    ...outcomes.map((tag) => ({
      kind: 'outcome',
      label: tagText(tag),
      checked: tagIds.includes(tag.id),
      onPress: () => onChange({ focusIds, tagIds: toggled(tagIds, tag.id) }),
    })),
  ];
  if (chips.length === 0) return null;

  return (
    <Field label={`Tap what this shows about ${child.firstName}`}>
      <Stack gap="s">
        {Object.entries(HEADINGS).map(([group, heading]) => {
          const shown = chips.filter(({ kind }) => kind === group);
          return (
            shown.length > 0 && (
              <Stack key={group} gap="xs" role="group" aria-label={heading}>
                <Text variant="overline" tone="muted">
                  {heading}
                </Text>
                <Inline wrap>
                  {shown.map(({ label, checked, onPress }, place) => (
                    <Chip
                      key={place}
                      label={label}
                      icon={checked ? 'checkmark' : 'add'}
                      checked={checked}
                      onPress={onPress}
                    />
                  ))}
                </Inline>
              </Stack>
            )
          );
        })}
      </Stack>
    </Field>
  );
}
