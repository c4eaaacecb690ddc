/** Rewrites the width tables that pages are measured with. Run `npm run fonts`. */
import { writeFileSync } from 'node:fs';

import { create } from 'fontkit';
import groupBy from 'lodash/groupBy';
import mapValues from 'lodash/mapValues';

import { fontFile } from './fontFile';
import { FONT_NAMES, type FontName } from '../../mobile/src/pages/page';

/** Latin with its accents, Vietnamese, punctuation and currency signs. */
const MEASURED = /[ -~\u00a0-\u017f\u01a0-\u01b0\u1e00-\u1eff\u2010-\u2026\u20ab\u20ac]/;

function metricsOf(name: FontName): object {
  const font = create(fontFile(name));
  if ('fonts' in font) throw new Error(`${name} is a collection of fonts`);
  const byWidth = groupBy(
    font.characterSet.filter((code) => MEASURED.test(String.fromCodePoint(code))),
    (code) => Math.ceil((100 * (font.glyphForCodePoint(code)?.advanceWidth ?? 0)) / font.unitsPerEm),
  );
  return {
    baseline: Number(((font.ascent + font.descent) / 2 / font.unitsPerEm).toFixed(3)),
    widths: mapValues(byWidth, (codes) => String.fromCodePoint(...codes)),
  };
}

const metrics = Object.fromEntries(FONT_NAMES.map((name) => [name, metricsOf(name)]));
writeFileSync('mobile/src/pages/text/fontMetrics.json', `${JSON.stringify(metrics, null, 2)}\n`);
