import mapValues from 'lodash/mapValues';

import { hasPhotos, type Content } from './content';
import type { FrameName } from './frames';
import type { Flow } from '../flow/flow';
import { MIN_BODY_SIZE, type TextStyle } from '../flow/text';
import type { Ornaments, Swatch, Theme } from '../themes/theme';

type Styles = Record<'title' | 'script' | 'heading' | 'label' | 'body' | 'caption' | 'hand', TextStyle>;

/** All that a template composes with, at one fullness. */
export type Kit = Content & {
  theme: Theme;
  ornaments: Ornaments;
  main: Swatch;
  second: Swatch;
  /** The size of body text, which is also the unit of spacing. */
  size: number;
  text: Styles;
  /** A measurement that runs from the first on a crowded page to the second on a roomy one. */
  grow: (least: number, most: number) => number;
};

/** A run of pages that starts on a fresh one. */
export type Sheet = {
  frame: FrameName;
  /** The size of body text when there is very little of it. */
  largestText: number;
  compose: (kit: Kit) => Flow;
};

export type Layout = Sheet | ((content: Content) => Sheet[]);

/** `roominess` runs from 0 to 1. Text grows later than photos do, so photos get the first of any spare room. */
export function kitFor(
  content: Content,
  theme: Theme,
  largestText: number,
  roominess: number,
  smallestText = MIN_BODY_SIZE,
): Kit {
  const grow = (least: number, most: number): number => least + (most - least) * roominess;
  const isAllWords = ['story', 'experience'].includes(content.template.kind) && !hasPhotos(content);
  const size = smallestText + (largestText * (isAllWords ? 1.25 : 1) - smallestText) * roominess ** 1.7;
  const [main, second] = theme.swatches;
  const { display, body, strong } = theme.fonts;
  return {
    ...content,
    theme,
    ornaments: theme.ornaments(),
    main,
    second,
    size,
    grow,
    text: {
      title: { font: display, size: grow(30, 52), colour: main.deep },
      script: { font: theme.scriptFont, size: grow(19, 27), colour: second.deep, spacing: 1.2 },
      heading: { font: display, size: size * 1.2, colour: main.deep, spacing: 1.25 },
      label: { font: strong, size: 6 + size * 0.42, colour: second.deep },
      body: { font: body, size, colour: theme.ink },
      caption: {
        font: body,
        size: Math.max(smallestText, Math.min(15, size * 0.78)),
        colour: theme.muted,
        spacing: 1.25,
      },
      hand: { font: 'PatrickHand_400Regular', size: size * 1.35, colour: theme.ink, spacing: 1.2 },
    },
  };
}

/** The kit with a change made to every one of its text styles. */
export function restyled(kit: Kit, change: Partial<TextStyle>): Kit {
  return { ...kit, text: mapValues(kit.text, (style) => ({ ...style, ...change })) };
}

export function centred(kit: Kit): Kit {
  return restyled(kit, { align: 'center', balanced: true });
}
