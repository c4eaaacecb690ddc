import uniq from 'lodash/uniq';
import { useState } from 'react';

import { coverNote } from '../../domain/export/coverNote';
import type { Addressee } from '../../domain/privacy/families';
import type { Contact } from '../../domain/records/child';
import { useAppSelector } from '../../hooks/useRecords';
import { useServices } from '../../hooks/useSession';
import { useTask } from '../../hooks/useTask';
import type { Copy } from '../../pages/copy';
import type { OutFile } from '../../services/outputs';
import { selectPageContext } from '../../store/sharing';

export type Channel = 'mail' | 'sms';

export const CHANNELS = {
  mail: { label: 'E-mail', icon: 'mail', app: 'mail', address: 'e-mail address', field: 'email' },
  sms: { label: 'Message', icon: 'chatbubble', app: 'messaging', address: 'phone number', field: 'phone' },
} as const;

/** A copy and who it goes to. With no family, she addresses it herself. */
export type Delivery = { title: string; copy: Copy; family?: Addressee };

type Composer = {
  compose: (channel: Channel, contacts: Contact[], attach: () => Promise<OutFile>) => Promise<void>;
  /** Set when the device has no app for the channel. */
  fallback?: { channel: Channel; share: () => Promise<void> };
  busy: boolean;
  failure?: string;
};

export function useCompose({ title, copy, family }: Delivery, onOpened: (what: string) => void): Composer {
  const { outputs } = useServices();
  const { educatorName, serviceName } = useAppSelector(selectPageContext);
  const { run, busy, failure } = useTask();
  const [fallback, setFallback] = useState<Composer['fallback']>();

  const compose: Composer['compose'] = (channel, contacts, attach) =>
    run(async () => {
      const { field, label } = CHANNELS[channel];
      const to = contacts.filter((contact) => contact[field]);
      const file = await attach();
      const opened = await outputs[channel]({
        to: uniq(
          to.map(({ email, phone }) => (channel === 'mail' ? email : phone.replace(/\(0\)|[^\d+]/g, ''))),
        ),
        subject: copy.subject,
        body: coverNote(channel, { title, names: family?.names, to, educatorName, serviceName }),
        file,
      });
      const share = (): Promise<void> => run(() => outputs.share(file).then(() => onOpened('Share sheet')));
      if (opened) onOpened(label);
      else setFallback({ channel, share });
    });

  return { compose, fallback, busy, failure };
}
