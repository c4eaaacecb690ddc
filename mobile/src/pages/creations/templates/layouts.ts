import type { TemplateId } from '../catalogue';
import type { Content } from '../content';
import type { Layout, Sheet } from '../kit';
import { CERTIFICATES } from './certificates';
import { CUT_OUTS } from './cutOuts';
import { DISPLAYS } from './displays';
import { EXPERIENCES } from './experiences';
import { POSTERS } from './posters';
import { STORIES } from './stories';

const LAYOUTS: Record<TemplateId, Layout> = {
  ...STORIES,
  ...EXPERIENCES,
  ...POSTERS,
  ...DISPLAYS,
  ...CUT_OUTS,
  ...CERTIFICATES,
};

export function sheetsFor(content: Content): Sheet[] {
  const layout = LAYOUTS[content.template.id];
  return typeof layout === 'function' ? layout(content) : [layout];
}
