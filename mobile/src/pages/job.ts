import type { Letterhead, Page } from './page';
import type { Filed } from '../domain/collections';
import type { Day } from '../domain/dates';
import type { Audience, Cleared } from '../domain/privacy/cleared';
import type { Profile } from '../domain/records/profile';
import type { Tag } from '../domain/records/tag';

/** What pages may use besides cleared records. None of it is about a child. */
export type PageContext = Letterhead & {
  tagOf: (tagId: string) => Tag | undefined;
  profile: Pick<Profile, 'slots' | 'workingDays'>;
};

/** Something that can be printed, saved or sent. */
export type ShareJob = {
  /** What it is, such as "Wall program". It goes in file names as it stands, so it names no child. */
  title: string;
  date: Day;
  /** Who it can be for, starting with the natural choice. */
  audiences: Audience['kind'][];
  /** The main record comes first. If that one is withheld, there is nothing to share. */
  records: Filed[];
  /** It is given only the records that were not withheld. */
  layOut: (cleared: Cleared[], context: PageContext) => Page[];
  /** All that the pages say, as one picture to be read on a phone. Without it, the pages are the picture. */
  card?: (cleared: Cleared[], context: PageContext) => Page | undefined;
  /** The same for social media, where a few large words are all that can be read. */
  image?: (cleared: Cleared[], context: PageContext) => Page | undefined;
};
