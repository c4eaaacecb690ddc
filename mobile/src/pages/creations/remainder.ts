import type { Section } from './content';
import { cornerTitle, spread } from './elements';
import type { Kit, Sheet } from './kit';
import { flourish } from './pictures';
import { sectionFlows } from './sections';
import type { Flow } from '../flow/flow';

/** Whatever has no place on a chart or on cut-outs follows them on a page of its own. */
export function withRemainder(sheets: Sheet[], rest: Section[]): Sheet[] {
  const compose = (kit: Kit): Flow =>
    spread(kit, [cornerTitle(kit, ''), ...sectionFlows(kit, rest), flourish(kit)]);
  return rest.length > 0 ? [...sheets, { frame: 'corner', largestText: 20, compose }] : sheets;
}
