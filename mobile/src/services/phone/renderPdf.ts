import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';

import { A4, paperSize, type FontName } from '../../pages/page';
import { printHtml } from '../../pages/svg';
import { loadAssets, type Printable } from '../outputs';
import { PAGE_FONTS } from '../pageFonts';

/** Neither platform notices when the web view that is printing dies. */
const PATIENCE_MS = 60_000;

let lastJob: Promise<unknown> = Promise.resolve();

async function readFont(font: FontName): Promise<string> {
  const { localUri, uri } = await Asset.fromModule(PAGE_FONTS[font]).downloadAsync();
  return new File(localUri ?? uri).base64();
}

async function attempt(printable: Printable): Promise<string> {
  const { pages, name } = printable;
  const html = printHtml(pages, await loadAssets(printable, readFont), name);
  const paper = pages[0] ? paperSize(pages[0]) : A4.portrait;
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new Error('The PDF took too long to make.')), PATIENCE_MS);
    void printToFileAsync({ html, ...paper, margins: { top: 0, right: 0, bottom: 0, left: 0 } })
      .then(({ uri }) => resolve(uri), reject)
      .finally(() => clearTimeout(timer));
  });
}

/** Gives the address of a new PDF. Jobs take turns, because parallel ones hang on Android. */
export function renderPdf(printable: Printable): Promise<string> {
  const job = lastJob.then(() => attempt(printable).catch(() => attempt(printable)));
  lastJob = job.catch(() => undefined);
  return job;
}
