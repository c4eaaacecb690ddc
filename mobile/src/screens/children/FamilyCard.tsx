import type { ReactNode } from 'react';

import { Button, IconButton } from '../../components/Button';
import { Card } from '../../components/Card';
import { ChildChooser } from '../../components/fields/ChildChooser';
import { SwitchField } from '../../components/fields/SwitchField';
import { TextField } from '../../components/fields/TextField';
import { Inline, Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { newId } from '../../domain/ids';
import type { Child } from '../../domain/records/child';
import type { Editor } from '../../hooks/useEditor';
import { useAppSelector } from '../../hooks/useRecords';
import { selectActiveChildren } from '../../store/people';

export function FamilyCard({ editor: { values, field, set } }: { editor: Editor<Child> }): ReactNode {
  const others = useAppSelector(selectActiveChildren).filter(({ id }) => id !== values.id);
  const siblingIds = others
    .filter(({ householdId }) => householdId === values.householdId)
    .map(({ id }) => id);

  /** Ticking a child joins that household, and brings its contacts if there are none yet. */
  function chooseSiblings(chosenIds: string[]): void {
    const sibling = others.find(({ id }) => chosenIds.includes(id) && !siblingIds.includes(id));
    const inherited = others.filter(({ id }) => siblingIds.includes(id)).flatMap(({ contacts }) => contacts);
    // Another family's contacts must not stay behind after a mistaken tick.
    const own = values.contacts.filter(({ id }) => !inherited.some((contact) => id === `${contact.id}+`));
    set('householdId', sibling?.householdId ?? newId());
    set(
      'contacts',
      sibling && own.length === 0
        ? sibling.contacts.map((contact) => ({ ...contact, id: `${contact.id}+` }))
        : own,
    );
  }

  function addContact(): void {
    set('contacts', [
      ...values.contacts,
      { id: newId(), name: '', relation: '', email: '', phone: '', doNotSend: false },
    ]);
  }

  return (
    <Card title="Family">
      {others.length > 0 && (
        <ChildChooser
          label="Brothers and sisters in your care"
          options={others}
          everyone={false}
          value={siblingIds}
          onChange={chooseSiblings}
        />
      )}
      {values.contacts.map(({ id }, index) => (
        <Stack key={id} role="group" aria-label={`Contact ${index + 1}`}>
          <Inline>
            <Stack grow>
              <Text variant="overline" tone="violet">
                Contact {index + 1}
              </Text>
            </Stack>
            <IconButton
              label={`Remove contact ${index + 1}`}
              icon="trash-outline"
              danger
              onPress={() =>
                set(
                  'contacts',
                  values.contacts.filter((contact) => contact.id !== id),
                )
              }
            />
          </Inline>
          <TextField label="Name" {...field(`contacts.${index}.name`)} autoCapitalize="words" />
          <TextField label="Relation" placeholder="Such as mother" {...field(`contacts.${index}.relation`)} />
          <TextField
            label="E-mail"
            {...field(`contacts.${index}.email`)}
            inputMode="email"
            autoCapitalize="none"
            autoCorrect={false}
          />
          <TextField label="Phone" {...field(`contacts.${index}.phone`)} inputMode="tel" />
          <SwitchField
            label="Do not send"
            hint="This person is never offered when you share."
            {...field(`contacts.${index}.doNotSend`)}
          />
        </Stack>
      ))}
      <Button label="Add a family contact" icon="person-add-outline" variant="soft" onPress={addContact} />
    </Card>
  );
}
