import type { Kit } from './kit';
import { tagCode } from '../../domain/tags';
import { backed, tappable, together } from '../flow/boxes';
import type { Flow } from '../flow/flow';
import { wrapped } from '../flow/stacks';
import { paragraph, textWidth, type TextStyle } from '../flow/text';
import { WHITE, type Box, type Item } from '../page';
import { circle, shape } from '../shapes';

/** Each tag ticked off in plain words, with its code after it for those who know the framework. */
export function outcomeList(kit: Kit): Flow {
  const { size, align } = kit.text.caption;
  const code: TextStyle = { ...kit.text.caption, align: undefined, balanced: false };
  const words = { ...code, font: kit.theme.fonts.strong, colour: kit.main.deep };
  const tick = ({ x, y }: Box): Item[] => {
    const [across, down] = [x + size * 0.55, y + size * 0.62];
    const mark = shape('M-4.5 0.5L-1.5 3.5L4.5 -3.5', { stroke: WHITE, strokeWidth: 2.2 }, across, down);
    return [circle(across, down, size * 0.55, { fill: kit.main.deep }), { ...mark, scale: size * 0.055 }];
  };
  const [indent, after] = [size * 1.5, size * 0.8];
  const cells = kit.tags.map((tag) => {
    const label = { flow: paragraph(tag.label, words), width: textWidth(tag.label, words) + size * 0.4 };
    const reference = { flow: paragraph(tagCode(tag), code), width: textWidth(tagCode(tag), code) };
    const ticked = backed(wrapped([label, reference], 0), [0, 0, 0, indent], tick);
    return { flow: together(ticked), width: indent + label.width + reference.width + after };
  });
  return wrapped(cells, size * 0.45, align === 'center');
}

/** Tags that no outcomes block has printed. */
export function tagLine(kit: Kit): Flow | false {
  return (
    kit.sections.every((section) => section.role !== 'outcomes') && tappable('tags', 'tags', outcomeList(kit))
  );
}
