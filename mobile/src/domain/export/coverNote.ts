import { RELATIVES, TITLES } from '../privacy/words';
import type { Contact } from '../records/child';
import { fold, joinWords } from '../text';

type Facts = {
  /** What is attached, such as "Learning story". */
  title: string;
  /** The children it is about, if it is going to their family. */
  names?: string;
  to: Contact[];
  educatorName: string;
  serviceName: string;
};

/** "Sarah Green" is greeted as Sarah, but "Mrs Green" and "Nanna Jo" as they stand. */
function greetingName({ name }: Contact): string {
  const [first = ''] = name.split(/\s+/);
  const key = fold(first).replace('.', '');
  return TITLES.has(key) || RELATIVES.has(key) ? name : first;
}

/** The friendly text that a composer opens with. A message's is one short line. */
export function coverNote(
  channel: 'mail' | 'sms',
  { title, names, to, educatorName, serviceName }: Facts,
): string {
  const greeting = to.length > 0 ? `Hi ${joinWords(to.map(greetingName))},` : 'Hello,';
  const what = names ? `the ${title.toLowerCase()} for ${names}` : `the ${title.toLowerCase()}`;
  if (channel === 'sms') return `${greeting} here is ${what}. ${educatorName}`.trim();
  const invitation = names ? ' I’d love to hear what you notice at home.' : '';
  const signature = ['Warm regards,', educatorName, serviceName].filter(Boolean).join('\n');
  return `${greeting}\n\nHere is ${what}.${invitation}\n\n${signature}`;
}
