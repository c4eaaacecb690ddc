import { jpegOf, readFont } from './pageImages';
import { printHtml } from '../../mobile/src/pages/svg';
import { loadAssets, type OutFile, type Outputs, type Printable } from '../../mobile/src/services/outputs';

const IMAGE_WIDTH = 1080;
const ZIP = 'export.zip';

function outFile(name: string, blob: Blob): OutFile {
  return { name, uri: URL.createObjectURL(blob), mimeType: blob.type };
}

function follow(link: Partial<HTMLAnchorElement>): void {
  Object.assign(document.createElement('a'), link).click();
}

async function download({ name, uri }: OutFile): Promise<void> {
  follow({ href: uri, download: name });
}

/** A link cannot carry an attachment, so the file is downloaded for her to attach. */
async function compose(href: string, file: OutFile): Promise<boolean> {
  await download(file);
  follow({ href });
  return true;
}

/** Loaded on first use, which keeps its libraries out of start-up and away from Expo Go. */
async function pdfOf(printable: Printable): Promise<Uint8Array<ArrayBuffer>> {
  return (await import('./paintPdf')).paintPdf(printable);
}

async function print(printable: Printable): Promise<void> {
  const srcdoc = printHtml(printable.pages, await loadAssets(printable, readFont), printable.name);
  document.getElementById('printing')?.remove();
  const frame = Object.assign(document.createElement('iframe'), { id: 'printing', srcdoc });
  frame.style.cssText = 'position:fixed;visibility:hidden';
  await new Promise((resolve) => document.body.appendChild(frame).addEventListener('load', resolve));
  await frame.contentDocument?.fonts.ready;
  frame.contentWindow?.print();
}

async function removeZip(): Promise<void> {
  const disk = await navigator.storage.getDirectory();
  await disk.removeEntry(ZIP).catch(() => undefined);
}

export const browserOutputs: Outputs = {
  pdf: async (printable) =>
    outFile(`${printable.name}.pdf`, new Blob([await pdfOf(printable)], { type: 'application/pdf' })),
  pdfBytes: pdfOf,
  image: async (printable) => outFile(`${printable.name}.jpg`, await jpegOf(printable, IMAGE_WIDTH)),
  print,
  share: download,
  mail: ({ to, subject, body, file }) =>
    compose(
      `mailto:${to.map(encodeURIComponent).join()}?subject=${encodeURIComponent(subject)}&body=${encodeURIComponent(body)}`,
      file,
    ),
  sms: ({ to, body, file }) => compose(`sms:${to.join()}?body=${encodeURIComponent(body)}`, file),
  async startZip(name) {
    const handle = await (await navigator.storage.getDirectory()).getFileHandle(ZIP, { create: true });
    const stream = await handle.createWritable();
    return {
      write: (bytes) => stream.write(bytes as Uint8Array<ArrayBuffer>),
      finish: async () => stream.close().then(async () => outFile(`${name}.zip`, await handle.getFile())),
      abandon: () => stream.abort().finally(removeZip),
    };
  },
  async freeBytes() {
    const { quota = Infinity, usage = 0 } = await navigator.storage.estimate();
    return quota - usage;
  },
  discard: removeZip,
  tidy: removeZip,
};
