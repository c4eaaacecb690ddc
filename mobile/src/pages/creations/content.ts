import compact from 'lodash/compact';
import partition from 'lodash/partition';
import sortBy from 'lodash/sortBy';

import { templateOf, type Template } from './catalogue';
import { formatAge } from '../../domain/children';
import { formatDay, type Day } from '../../domain/dates';
import type { Cleared, ShownChild } from '../../domain/privacy/cleared';
import type { Block } from '../../domain/records/creation';
import type { Tag } from '../../domain/records/tag';
import { joinWords } from '../../domain/text';
import type { Picture } from '../flow/photo';
import { A4, CLEAR_EDGE, inset, type Box, type Letterhead } from '../page';
import { paragraphsOf } from '../text/wrap';

export type CreationContext = Letterhead & { tagOf: (tagId: string) => Tag | undefined };

export type Role = Exclude<Block['role'], 'private'>;
/** A picture that knows which block it came from. */
export type Shot = Picture & { part: string };
export type Person = ShownChild & { picture?: Picture };
/** A block with something to print. Only a `photos` section has shots, and it has no text. */
export type Section = { id: string; role: Role; text: string; shots: Shot[]; child?: Person };

/** A cleared creation with its ids looked up. */
export type Content = Letterhead & {
  template: Template;
  /** The part of the page that can be printed on. */
  panel: Box;
  title: string;
  date: Day;
  /** The byline. */
  who: string;
  when: string;
  children: Person[];
  recipients: (Person & { awardLine: string })[];
  tags: Tag[];
  sections: Section[];
};

/** One child with their age, or everyone by first name. */
function subjects(children: Person[], date: Day): string {
  const [only] = children;
  if (!only || children.length > 1) return joinWords(children.map((child) => child.firstName));
  return only.dob && date >= only.dob ? `${only.name}, ${formatAge(only.dob, date)}` : only.name;
}

export function contentOf(cleared: Cleared<'creations'>, { tagOf, ...letterhead }: CreationContext): Content {
  const { record, photos } = cleared;
  const template = templateOf(record);
  const tags = compact(record.tagIds.map(tagOf));
  const pictureOf = (photoId = ''): Picture | undefined => photos[photoId] && { photo: photos[photoId] };
  const children = cleared.children.map((child) => {
    const hasNamesake = cleared.children.some(
      (other) => other !== child && other.firstName === child.firstName,
    );
    return {
      ...child,
      firstName: hasNamesake ? child.name : child.firstName,
      picture: pictureOf(child.photoId),
    };
  });
  const childOf = (childId?: string): Person | undefined => children.find((child) => child.id === childId);

  const sectionsOf = ({ id, role, childId, ...block }: Block): Section[] => {
    const child = childOf(childId);
    if (role === 'private' || (childId && !child)) return [];
    const text = paragraphsOf(block.text).join('\n');
    const shots = block.photos.flatMap(({ photoId, ...placing }) => {
      const photo = photos[photoId];
      return photo ? [{ ...placing, photo, part: id }] : [];
    });
    const hasWords = text !== '' || role === 'family' || (role === 'outcomes' && tags.length > 0);
    return compact([
      hasWords && { id, role: role === 'photos' ? 'text' : role, text, shots: [], child },
      shots.length > 0 && { id, role: 'photos', text: '', shots, child },
    ]);
  };

  return {
    ...letterhead,
    template,
    title: paragraphsOf(record.title).join(' ') || template.title,
    panel: inset(A4[template.orientation], CLEAR_EDGE),
    date: record.date,
    who: subjects(children, record.date),
    when: record.date && formatDay(record.date, 'long'),
    children,
    recipients: record.recipients.flatMap(({ childId, awardLine, photoId }) => {
      const child = childOf(childId);
      return child ? [{ ...child, awardLine, picture: pictureOf(photoId) ?? child.picture }] : [];
    }),
    tags,
    sections: record.blocks.flatMap(sectionsOf),
  };
}

/** Adds a hint, or an empty frame, for each of the template's roles that she has not filled. */
export function withHints(content: Content): Content {
  const { template, sections, children, recipients } = content;
  const hints = template.starters.flatMap(({ role, hint }): Section[] => {
    if (role === 'private' || role === 'outcomes' || sections.some((section) => section.role === role))
      return [];
    if (role === 'child') return children.map((child) => ({ id: '', role, text: hint, shots: [], child }));
    if (role !== 'photos') return [{ id: '', role, text: role === 'family' ? '' : hint, shots: [] }];
    const shots = Array.from({ length: template.frames ?? 1 }, () => ({
      part: '',
      caption: template.captioned ? 'A caption' : '',
      photo: { id: '', width: 4, height: 3 },
    }));
    return [{ id: '', role, text: '', shots }];
  });
  const order = template.starters.map((starter) => starter.role);
  const all = sortBy([...sections, ...hints], ({ role }) =>
    order.includes(role) ? order.indexOf(role) : order.length,
  );
  return { ...content, sections: hints.length > 0 ? all : sections, recipients: recipients.slice(0, 1) };
}

export function hasPhotos({ sections }: Content): boolean {
  return sections.some((section) => section.role === 'photos');
}

/** The child's own photo, when it is about one child. */
export function solePicture({ children }: Content): Picture | undefined {
  return children.length === 1 ? children[0]?.picture : undefined;
}

/** The sections that have one of the roles, and the rest. */
export function takeAll(sections: Section[], ...roles: Role[]): [Section[], Section[]] {
  return partition(sections, (section) => roles.includes(section.role));
}

/** The first section with the role, if it is no longer than the limit, and the rest. */
export function takeFirst(
  sections: Section[],
  role: Role,
  limit = Infinity,
): [Section | undefined, Section[]] {
  const first = sections.find((section) => section.role === role);
  if (!first || first.text.length > limit) return [undefined, sections];
  return [first, sections.filter((section) => section !== first)];
}

/** The first photo, and the sections without it. */
export function takeShot(sections: Section[]): [Shot | undefined, Section[]] {
  const first = sections.find((section) => section.role === 'photos');
  const rest = sections.flatMap((section) => {
    if (section !== first) return [section];
    return section.shots.length > 1 ? [{ ...section, shots: section.shots.slice(1) }] : [];
  });
  return [first?.shots[0], rest];
}

/** A list's lines, without any bullets or numbers that she typed herself. */
export function itemsOf({ text }: Section): string[] {
  return text.split('\n').map((line) => line.replace(/^(?:[-*•–]|\d{1,2}[.)]) (?=\S)/, ''));
}

/** The words in quotation marks, unless she typed her own. */
export function quoted(words: string): string {
  return /["“”]|^[‘']/.test(words) ? words : `“${words}”`;
}
