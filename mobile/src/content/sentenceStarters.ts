import uniq from 'lodash/uniq';
import upperFirst from 'lodash/upperFirst';

import type { BlockRole } from '../domain/records/creation';

// Each is only the opening of a sentence: what the child did is hers to write. WHO stands for a name,
// "you" or "the children", so its verb must suit all three.

const BY_ROLE: Partial<Record<BlockRole, string[]>> = {
  text: ['Today I watched WHO', 'It all began when', 'What surprised me was', 'In the end, WHO'],
  child: ['WHO chose to', 'I noticed WHO', 'WHO joined in by'],
  learning: ['I noticed WHO', 'This mattered because', 'For the first time, WHO'],
  next: ['Next, we could', 'To build on this, I will', 'At home, you might like to'],
  private: ['Next time I would', 'I want to find out'],
};

/** For text that speaks to families instead of telling a story. */
const NOTICES = ['Please join us for', 'A friendly reminder that', 'This week we are', 'Thank you for'];

const BY_OUTCOME: Record<string, [learning: string, next: string]> = {
  '1.1': ['I could tell WHO felt safe when', 'To help WHO feel at home, I will'],
  '1.2': ['WHO showed independence by', 'I will step back so that WHO can'],
  '1.3': ['WHO showed pride in', 'I will invite WHO to share'],
  '1.4': ['WHO showed care for others by', 'WHO could help a friend to'],
  '2.1': ['WHO helped our group by', 'WHO could take the lead in'],
  '2.2': ['WHO showed respect for difference by', 'We will find out how other families'],
  '2.3': ['WHO thought about fairness when', 'We will decide together how to'],
  '2.4': ['WHO cared for the natural world by', 'Outdoors, we will look after'],
  '3.1': ['WHO handled a big feeling by', 'We will practise naming feelings when'],
  '3.2': ['WHO used strength and control to', 'For a new physical challenge, I will'],
  '3.3': ['WHO made a healthy or safe choice when', 'In our daily routines, WHO can'],
  '4.1': ['WHO kept trying when', 'To feed this curiosity, I will'],
  '4.2': ['WHO tested an idea by', 'A question to explore next is'],
  '4.3': ['WHO drew on earlier learning to', 'WHO could try the same idea with'],
  '4.4': ['WHO found a new way to use', 'The materials I will add are'],
  '5.1': ['WHO got a message across by', 'New words we will use are'],
  '5.2': ['WHO responded to the story by', 'We will look for books about'],
  '5.3': ['WHO expressed an idea through', 'WHO could show this idea by'],
  '5.4': ['WHO noticed a pattern or symbol in', 'We will hunt for patterns in'],
  '5.5': ['WHO used technology to', 'Together we will look up'],
};

type Writing = { role: BlockRole; tagIds: readonly string[]; who: string; isNotice?: boolean };

/** Openings for a block, those for its tagged outcomes first. A whole outcome counts as its first part. */
export function sentenceStarters({ role, tagIds, who, isNotice }: Writing): string[] {
  const forOutcomes = tagIds.flatMap((tagId) => {
    const [, outcome, part = '.1'] = /^(?:eylf|mtop)-(\d)(\.\d)?$/.exec(tagId) ?? [];
    const [learning, next] = BY_OUTCOME[`${outcome}${part}`] ?? [];
    if (role === 'next') return next ?? [];
    return (role === 'learning' ? learning : undefined) ?? [];
  });
  const general = isNotice && role === 'text' ? NOTICES : (BY_ROLE[role] ?? []);
  return [...uniq(forOutcomes).slice(0, 4), ...general].map((starter) =>
    upperFirst(starter.replace('WHO', () => who)),
  );
}
