import type { Cleared } from '../../domain/privacy/cleared';
import { joinWords } from '../../domain/text';
import { drawing, type Flow, type Piece } from '../flow/flow';
import { column } from '../flow/stacks';
import { headline, lineHeight, paragraph, type TextStyle } from '../flow/text';
import { inset, type Page } from '../page';
import { rectangle } from '../shapes';
import { contentOf, quoted, type Content, type CreationContext } from './content';
import { contentBox, credit, frameArt, type FrameName } from './frames';
import { centred, kitFor, type Kit } from './kit';
import { photos, wreathed } from './pictures';
import { paragraphsOf, wrap } from '../text/wrap';
import type { Theme } from '../themes/theme';
import { THEMES } from '../themes/themes';
import { sheetsFor } from './templates/layouts';

/** Four by five, the tallest shape that feeds show whole. On a phone it appears at about 0.7 of this size. */
const FEED = { width: 540, height: 675 };
const PANEL = inset(FEED, 0);
const BOX = contentBox('garland', PANEL);
const SMALLEST_TEXT = 17;

/** A poster keeps its own design when all of it fits at a size that can be read. */
function wholePoster(content: Content, theme: Theme): { piece: Piece; frame: FrameName } | undefined {
  const [sheet] = content.template.kind === 'poster' ? sheetsFor(content) : [];
  if (!sheet) return undefined;
  const box = contentBox(sheet.frame, PANEL);
  const piece = [1, 0.8, 0.6, 0.4, 0.2, 0]
    .map((roominess) =>
      kitFor(
        { ...content, children: [], serviceName: '' },
        theme,
        sheet.largestText,
        roominess,
        SMALLEST_TEXT,
      ),
    )
    .map((kit) => sheet.compose(kit)(box.width))
    .find(
      ({ height, draw }) =>
        height <= box.height &&
        draw(0, 0, height).every((item) => item.kind !== 'text' || item.size >= SMALLEST_TEXT),
    );
  return piece && { piece, frame: sheet.frame };
}

/** A poster is its words. Anything else is summed up by what the child said, or by how it begins. */
function gist({ template, sections, recipients }: Kit): string {
  const worded = sections.filter((section) => section.text);
  if (template.kind === 'poster') return worded.map((section) => section.text).join('\n');
  if (template.fills === 'recipients' && recipients.length === 1) return recipients[0]?.awardLine ?? '';
  const voice = worded.find((section) => section.role === 'voice');
  return voice ? quoted(voice.text) : (worded.find((section) => section.role === 'text')?.text ?? '');
}

/** As much of the text as fits the height, ending at a full stop if there is one, or else with an ellipsis. */
function excerpt(text: string, style: TextStyle, height: number): Flow {
  return (width) => {
    let left = Math.floor(height / lineHeight(style));
    const kept = paragraphsOf(text).map((each) => {
      const lines = wrap(each, style.font, width / style.size - 1.2);
      const shown = lines
        .slice(0, Math.max(0, left))
        .map((line) => line.text)
        .join(' ');
      left -= lines.length;
      return left >= 0 ? each : (/^[^“]{40,}[.!?](?= )/.exec(shown)?.[0] ?? (shown && `${shown}…`));
    });
    return column(kept.map((each) => paragraph(each, style)))(width);
  };
}

/** Up to four photos, or a wreath, over the title and a few words. */
function summary(kit: Kit): Piece {
  const { text, recipients, children } = kit;
  const isPoster = kit.template.kind === 'poster';
  const shots = kit.sections.flatMap((section) => section.shots.map((shot) => ({ ...shot, caption: '' })));
  const names = joinWords(children.map((child) => child.firstName));
  const heading = column(
    [
      headline(kit.title, { ...text.title, size: 52 }, shots.length > 0 ? 92 : 120, SMALLEST_TEXT),
      !isPoster && excerpt(names, { ...text.label, size: children.length > 1 ? 22 : 28, spacing: 1.3 }, 60),
    ],
    2,
  )(BOX.width);
  const room = BOX.height - heading.height - (shots.length === 0 ? 40 : isPoster ? 190 : 310);
  const words = excerpt(gist(kit), text.body, isPoster ? room : Math.min(room, 170))(BOX.width);

  const spare = BOX.height - heading.height - words.height - 28;
  const portrait = recipients.length === 1 ? recipients[0]?.picture : undefined;
  const picture =
    shots.length > 0
      ? photos(kit, shots.slice(0, 4), spare - 24)
      : spare > 90 && drawing(Math.min(spare, 340), (box) => wreathed(kit, box, portrait));
  return column([picture, () => heading, () => words], 12, { loose: 10, middle: true })(BOX.width);
}

/** A creation as one image that can be read in a phone's feed. */
export function layOutFeedImage(cleared: Cleared<'creations'>, context: CreationContext): Page {
  const theme = THEMES[cleared.record.themeId];
  const content = { ...contentOf(cleared, context), panel: PANEL };
  const kit = centred(kitFor(content, theme, 22, 1));
  const foot = { ...inset(FEED, 96), y: FEED.height - 44, height: 28 };
  const { piece, frame } = wholePoster(content, theme) ?? { piece: summary(kit), frame: 'garland' };
  const box = contentBox(frame, PANEL);
  const items = [
    ...frameArt(frame, PANEL, theme),
    ...piece.draw(box.x, box.y, box.height),
    ...credit(
      foot,
      kit.serviceName,
      { ...kit.text.label, size: SMALLEST_TEXT, colour: theme.muted },
      kit.logo,
    ),
  ];
  return {
    ...FEED,
    items: [rectangle(PANEL, { fill: theme.paper }), ...(theme.finish?.(items) ?? items)],
  };
}
