import { Buffer } from 'buffer';

import { create, type Font } from 'fontkit';
import memoize from 'lodash/memoize';
import PDFDocument from 'pdfkit';

import { fontBytes } from './pageImages';
import {
  ALIGNMENT,
  assetsOf,
  baselineOf,
  layersOf,
  paperSize,
  type PagePhoto,
  type Shape,
  type TextLine,
} from '../../mobile/src/pages/page';
import { roundedPath } from '../../mobile/src/pages/shapes';
import type { Printable } from '../../mobile/src/services/outputs';

type Picture = PDFKit.Mixins.ImageSrc;
/** The published types lack these two, which spare opening a picture or a font each time it is used. */
type Pdf = PDFKit.PDFDocument & {
  openImage: (bytes: Uint8Array) => Picture;
  font: (font: Font, size: number) => Pdf;
};

/** About 430 dots an inch. */
const PIXELS_PER_POINT = 6;

const openFont = memoize((bytes: Uint8Array) => create(bytes) as Font);

function paintShape(
  pdf: Pdf,
  { path, scale = 1, fill, stroke, strokeWidth = 1, dash, opacity }: Shape,
): void {
  pdf.scale(scale).lineWidth(strokeWidth).lineCap('round').lineJoin('round');
  if (opacity) pdf.opacity(opacity);
  if (dash) pdf.addContent(`[${dash}] 0 d`);
  // PDF allows no change of colour between a path and its painting.
  if (fill) pdf.fillColor(fill);
  if (stroke) pdf.strokeColor(stroke);
  if (fill && stroke) pdf.path(path).fillAndStroke();
  else if (fill) pdf.path(path).fill();
  else if (stroke) pdf.path(path).stroke();
}

function paintPhoto(pdf: Pdf, photo: PagePhoto, source: Picture | undefined): void {
  if (!source) return;
  const { x, y, width, height } = photo.image;
  pdf.path(roundedPath(photo, ...photo.corners)).clip();
  pdf
    .rotate(photo.rotation, { origin: [x + width / 2, y + height / 2] })
    .image(source, x, y, { width, height });
}

/** For scripts and emoji that the page fonts lack: only the browser can reach the device's own fonts. */
function paintLineAsPicture(pdf: Pdf, line: TextLine): void {
  const [width, height] = [line.width + 2 * line.size, line.height + 2 * line.size];
  const canvas = document.createElement('canvas');
  [canvas.width, canvas.height] = [width * PIXELS_PER_POINT, height * PIXELS_PER_POINT];
  const pen = canvas.getContext('2d') as CanvasRenderingContext2D;
  pen.scale(PIXELS_PER_POINT, PIXELS_PER_POINT);
  pen.font = `${line.size}px ${line.font}, sans-serif`;
  pen.fillStyle = line.colour;
  pen.textAlign = line.align;
  pen.direction = line.rtl ? 'rtl' : 'ltr';
  pen.fillText(line.text, line.size + line.width * ALIGNMENT[line.align], line.size + baselineOf(line));
  pdf.image(canvas.toDataURL(), -line.size, -line.size, { width, height });
}

async function paintLine(pdf: Pdf, line: TextLine): Promise<void> {
  const font = openFont(await fontBytes(line.font));
  const hasGlyph = (character: string): boolean => font.hasGlyphForCodePoint(character.codePointAt(0) ?? 0);
  if (![...line.text].every(hasGlyph)) return paintLineAsPicture(pdf, line);
  pdf.font(font, line.size).fillColor(line.colour);
  const left = (line.width - pdf.widthOfString(line.text)) * ALIGNMENT[line.align];
  pdf.text(line.text, left, baselineOf(line), { baseline: 'alphabetic', lineBreak: false });
}

/** A browser cannot print to a file as a phone does, so this draws the same pages straight into a PDF. */
export async function paintPdf({ name, pages, photoFiles }: Printable): Promise<Uint8Array<ArrayBuffer>> {
  const pdf = new PDFDocument({
    autoFirstPage: false,
    font: '',
    lang: 'en-AU',
    info: { Title: name },
  }) as Pdf;
  const chunks: Uint8Array[] = [];
  const ended = new Promise((resolve) =>
    pdf.on('data', (chunk: Uint8Array) => chunks.push(chunk)).on('end', resolve),
  );
  const sources: Partial<Record<string, Picture>> = {};
  for (const photoId of assetsOf(pages).photoIds) {
    const bytes = await photoFiles.bytes(photoId, 'full');
    if (bytes) sources[photoId] = pdf.openImage(bytes);
  }

  for (const page of pages) {
    const { width, height } = paperSize(page);
    const { back, photos, front, lines } = layersOf(page);
    pdf.addPage({ size: [width, height], margin: 0 }).scale(page.enlargement ?? 1);
    for (const item of [...back, ...photos, ...front, ...lines]) {
      pdf
        .save()
        .translate(item.x, item.y)
        .rotate(item.tilt ?? 0);
      if (item.kind === 'shape') paintShape(pdf, item);
      else if (item.kind === 'photo') paintPhoto(pdf, item, sources[item.photoId]);
      else await paintLine(pdf, item);
      pdf.restore();
    }
  }
  pdf.end();
  await ended;
  return Buffer.concat(chunks);
}
