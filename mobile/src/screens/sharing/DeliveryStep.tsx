import { useState, type ReactNode } from 'react';

import { Failure } from './Failure';
import { LeftOut } from './LeftOut';
import { Questions } from './Questions';
import { CHANNELS, useCompose, type Channel, type Delivery } from './useCompose';
import type { Gate } from './useGate';
import { usePicture } from './usePicture';
import { WhoIsMarked } from './WhoIsMarked';
import { Button } from '../../components/Button';
import { RowGroup } from '../../components/Card';
import { Notice } from '../../components/Notice';
import { Row } from '../../components/Row';
import { Grid } from '../../components/Stack';
import { toggled } from '../../domain/lists';
import type { Contact } from '../../domain/records/child';
import { joinWords } from '../../domain/text';
import { useServices, useSession } from '../../hooks/useSession';
import { assetsOf } from '../../pages/page';

export type StepProps = {
  channels: Channel[];
  gate: Gate;
  onAddContact: (childId: string) => void;
  /** Puts the step in a screen or a sheet. */
  frame: (content: ReactNode, footer: ReactNode) => ReactNode;
};

type Props = StepProps & { delivery: Delivery; onOpened: (what: string) => void };

/** One message: who it goes to, what they will get, and the buttons that open a composer. */
export function DeliveryStep({ delivery, channels, gate, onAddContact, onOpened, frame }: Props): ReactNode {
  const { copy, family } = delivery;
  const { outputs } = useServices();
  const { photoFiles } = useSession();
  const shown = channels.includes('sms') ? copy.image() : copy.pages();
  const picture = usePicture(shown);
  const { compose, lacking, shareInstead, busy, failure } = useCompose(
    delivery,
    {
      mail: () => outputs.pdf({ name: copy.name, pages: copy.pages(), photoFiles }),
      sms: () => picture.capture(copy.name),
    },
    onOpened,
  );
  const [untickedIds, setUntickedIds] = useState<string[]>([]);

  const addressesOf = (contact: Contact, by = channels): string[] =>
    by.map((channel) => contact[CHANNELS[channel].field]).filter(Boolean);
  const offered = family?.contacts.filter((contact) => addressesOf(contact).length > 0) ?? [];
  const ticked = offered.filter(({ id }) => !untickedIds.includes(id));
  const canOpen = (channel: Channel): boolean =>
    (channel === 'sms' ? picture.ready : shown.length > 0) &&
    !gate.waitsOn(copy.questions) &&
    (!family || ticked.some((contact) => addressesOf(contact, [channel]).length > 0));

  return frame(
    <>
      {!family && copy.audience.kind === 'educator' && (
        <Notice
          kind="warning"
          text="This copy leaves nothing out. Address it to yourself or your coordinator only."
        />
      )}
      {family && offered.length === 0 && (
        <Notice
          kind="warning"
          text={`There is no ${joinWords(
            channels.map((channel) => CHANNELS[channel].address),
            'or',
          )} to use for ${family.names}’s family.`}
          action={{ label: 'Add a contact', onPress: () => onAddContact(family.childId) }}
        />
      )}
      {offered.length > 0 && (
        <RowGroup>
          {offered.map((contact) => (
            <Row
              key={contact.id}
              title={[contact.name, contact.relation].filter(Boolean).join(' · ')}
              subtitle={addressesOf(contact).join(' · ')}
              checked={ticked.includes(contact)}
              onPress={() => setUntickedIds(toggled(untickedIds, contact.id))}
            />
          ))}
        </RowGroup>
      )}
      <Questions questions={copy.questions} gate={gate} />
      <LeftOut account={copy} gate={gate} />
      <WhoIsMarked photoIds={assetsOf(shown).photoIds} gate={gate} />
      {picture.preview}
    </>,
    <>
      <Failure reason={failure} />
      {lacking && canOpen(lacking) && (
        <Notice
          kind="warning"
          text={`This device has no ${CHANNELS[lacking].app} app set up.`}
          action={{ label: 'Share another way', onPress: () => shareInstead(lacking) }}
        />
      )}
      <Grid columns={channels.length} gap="s">
        {channels.map((channel) => (
          <Button
            key={channel}
            label={
              channels.length > 1 ? CHANNELS[channel].label : `Open ${CHANNELS[channel].label.toLowerCase()}`
            }
            icon={CHANNELS[channel].icon}
            busy={busy}
            disabled={!canOpen(channel)}
            onPress={() => compose(channel, ticked)}
          />
        ))}
      </Grid>
    </>,
  );
}
