import once from 'lodash/once';
import uniq from 'lodash/uniq';
import uniqBy from 'lodash/uniqBy';

import type { PageContext, ShareJob } from './job';
import type { Page } from './page';
import { safeName } from '../domain/export/fileNames';
import { keyOf, type Audience, type Cleared, type Known, type Question } from '../domain/privacy/cleared';
import { clear } from '../domain/privacy/gate';
import { summarise } from '../domain/summary';
import { joinWords } from '../domain/text';

/** A job as one audience gets it. */
export type Copy = {
  audience: Audience;
  /** A file name, without its extension. */
  name: string;
  /** "Learning story - The tallest tower". */
  subject: string;
  /** The records that were not withheld. */
  cleared: Cleared[];
  leftOut: string[];
  questions: Question[];
  /** Laid out when first asked for. There are none when everything was withheld. */
  pages: () => Page[];
  /** What a message, an image or a post shows. */
  image: () => Page[];
};

/** An educator's own child may be in her care, so social media gets only her first name too. */
function contextFor({ kind }: Audience, context: PageContext): PageContext {
  const { educatorName, logo } = context;
  return {
    ...context,
    educatorName: kind === 'social' ? educatorName.replace(/\s.*/, '') : educatorName,
    logo: kind !== 'educator' && logo?.childIds?.length ? undefined : logo,
  };
}

/** The main record's own title or, where it has none, whom it is about. */
function topicOf(cleared: Cleared[]): string {
  const [main] = cleared;
  if (!main) return '';
  const alike = cleared.filter(({ collection }) => collection === main.collection);
  if ('childId' in main.record) {
    return joinWords(uniq(alike.flatMap(({ children }) => children.map(({ firstName }) => firstName))));
  }
  const isTitled = 'theme' in main.record || ('title' in main.record && main.record.title);
  return isTitled && alike.length === 1 ? summarise(main).title : '';
}

/** Puts each of a job's records through the privacy gate. Its pages and file name come from the result. */
export function copyFor(job: ShareJob, audience: Audience, known: Known, given: PageContext): Copy {
  const all = job.records.map((filed) => clear(filed, audience, known));
  const cleared = all[0]?.withheld ? [] : all.filter(({ withheld }) => !withheld);
  const context = contextFor(audience, given);
  const topic = topicOf(cleared);
  const subject = topic.startsWith(`${job.title} `) ? topic : [job.title, topic].filter(Boolean).join(' - ');
  // A report with no records has not been through the gate, so only she may have it.
  const isEmpty = cleared.length === 0 && audience.kind !== 'educator';
  const pages = once(() => (isEmpty ? [] : job.layOut(cleared, context)));
  return {
    audience,
    name: safeName(`${job.date} ${subject}`),
    subject,
    cleared,
    ...accountOf(all),
    pages,
    image: once(() => {
      const draw = audience.kind === 'social' ? job.image : job.card;
      const image = isEmpty ? undefined : draw?.(cleared, context);
      return image ? [image] : pages();
    }),
  };
}

export type Account = Pick<Copy, 'leftOut' | 'questions'>;

/** What several records or copies left out and ask, each said once. */
export function accountOf(parts: Account[]): Account {
  return {
    leftOut: uniq(parts.flatMap(({ leftOut }) => leftOut)),
    questions: uniqBy(
      parts.flatMap(({ questions }) => questions),
      keyOf,
    ),
  };
}
