import uniq from 'lodash/uniq';
import { useState } from 'react';

import { formatDay } from '../../domain/dates';
import { coverNote } from '../../domain/export/coverNote';
import type { Addressee } from '../../domain/privacy/families';
import type { Contact } from '../../domain/records/child';
import { useAppSelector } from '../../hooks/useRecords';
import { useServices } from '../../hooks/useSession';
import { useTask } from '../../hooks/useTask';
import type { Copy } from '../../pages/copy';
import type { ShareJob } from '../../pages/job';
import type { OutFile } from '../../services/outputs';
import { selectPageContext } from '../../store/sharing';

export type Channel = 'mail' | 'sms';

export const CHANNELS = {
  mail: { label: 'E-mail', icon: 'mail', app: 'mail', address: 'e-mail address', field: 'email' },
  sms: { label: 'Message', icon: 'chatbubble', app: 'messaging', address: 'phone number', field: 'phone' },
} as const;

/** A copy and who it goes to. With no family, she addresses it herself. */
export type Delivery = { job: ShareJob; copy: Copy; family?: Addressee };

type Composer = {
  compose: (channel: Channel, contacts: Contact[]) => Promise<void>;
  /** The channel that the device turned out to have no app for. */
  lacking?: Channel;
  shareInstead: (channel: Channel) => Promise<void>;
  busy: boolean;
  failure?: string;
};

/** Each attachment is made as it leaves, so it always matches what she is looking at. */
export function useCompose(
  { job, copy, family }: Delivery,
  attach: Record<Channel, () => Promise<OutFile>>,
  onOpened: (what: string) => void,
): Composer {
  const { outputs } = useServices();
  const { educatorName, serviceName } = useAppSelector(selectPageContext);
  const { run, busy, failure } = useTask();
  const [lacking, setLacking] = useState<Channel>();

  const compose: Composer['compose'] = (channel, contacts) =>
    run(async () => {
      const { field, label } = CHANNELS[channel];
      const to = contacts.filter((contact) => contact[field]);
      const names = family?.isForEveryone ? undefined : family?.names;
      const opened = await outputs[channel]({
        to: uniq(
          to.map(({ email, phone }) => (channel === 'mail' ? email : phone.replace(/\(0\)|[^\d+]/g, ''))),
        ),
        subject: `${copy.subject}, ${formatDay(job.date)}`,
        body: coverNote(channel, { title: job.title, names, to, educatorName, serviceName }),
        file: await attach[channel](),
      });
      if (opened) onOpened(label);
      else setLacking(channel);
    });

  const shareInstead: Composer['shareInstead'] = (channel) =>
    run(async () => {
      await outputs.share(await attach[channel]());
      onOpened('Share sheet');
    });

  return { compose, lacking, shareInstead, busy, failure };
}
