import { isSchoolAge } from './children';
import type { Day } from './dates';
import type { Child } from './records/child';
import type { Framework, Tag } from './records/tag';

const BUILT_IN_IDS = ['eylf', 'mtop', 'nqs'];

export function isBuiltIn(frameworkId: string): boolean {
  return BUILT_IN_IDS.includes(frameworkId);
}

export function frameworkShortName(framework: Framework): string {
  return isBuiltIn(framework.id) ? framework.id.toUpperCase() : framework.name;
}

/** "EYLF 4.2". The built-in frameworks share codes, so theirs carry the framework's name. */
export function tagCode(tag: Tag): string {
  return isBuiltIn(tag.frameworkId) ? `${tag.frameworkId.toUpperCase()} ${tag.code}` : tag.code;
}

export function tagText(tag: Tag): string {
  return `${tagCode(tag)} ${tag.label}`;
}

/** The learning framework that a child comes under on a day. */
export function frameworkFor(child: Pick<Child, 'dob' | 'schoolFrom'>, on: Day): 'eylf' | 'mtop' {
  return isSchoolAge(child, on) ? 'mtop' : 'eylf';
}

/** The two learning frameworks match code for code, except that MTOP folds EYLF's last two into others. */
const FOLDED_IN_MTOP: Record<string, string> = { 'mtop-5.4': 'mtop-5.2', 'mtop-5.5': 'mtop-5.3' };

/** The tags, with each learning outcome given in the framework that the child comes under. */
export function tagIdsFor(
  child: Pick<Child, 'dob' | 'schoolFrom'>,
  on: Day,
  tagIds: readonly string[],
): string[] {
  const own = tagIds.map((id) => id.replace(/^(eylf|mtop)-/, `${frameworkFor(child, on)}-`));
  return [...new Set(own.map((id) => FOLDED_IN_MTOP[id] ?? id))];
}
