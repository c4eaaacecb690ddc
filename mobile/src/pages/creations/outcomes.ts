import type { Kit } from './kit';
import { tagCode } from '../../domain/tags';
import { backed, tappable, together } from '../flow/boxes';
import type { Flow } from '../flow/flow';
import { wrapped } from '../flow/stacks';
import { paragraph, textWidth, type TextStyle } from '../flow/text';
import { WHITE } from '../page';
import { filled, oval, stamp, stroked } from '../themes/art';

/** Each tag ticked off in plain words, with its code after it for those who know the framework. */
export function outcomeList(kit: Kit): Flow {
  const { size, align } = kit.text.caption;
  const code: TextStyle = { ...kit.text.caption, align: undefined, balanced: false };
  const words = { ...code, font: kit.theme.fonts.strong, colour: kit.main.deep };
  const tick = [
    ...filled(oval(0, 0, 10), kit.main.deep),
    ...stroked('M-4.5 0.5L-1.5 3.5L4.5 -3.5', WHITE, 2.2),
  ];
  const [indent, after] = [size * 1.5, size * 0.8];
  const cells = kit.tags.map((tag) => {
    const label = { flow: paragraph(tag.label, words), width: textWidth(tag.label, words) + size * 0.4 };
    const reference = { flow: paragraph(tagCode(tag), code), width: textWidth(tagCode(tag), code) };
    const ticked = backed(wrapped([label, reference], 0), [0, 0, 0, indent], ({ x, y }) =>
      stamp(tick, x + size * 0.55, y + size * 0.62, size * 0.055),
    );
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
