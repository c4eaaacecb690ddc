import { Directory, File, Paths } from 'expo-file-system';
import * as MailComposer from 'expo-mail-composer';
import { printAsync, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import * as SMS from 'expo-sms';
import uniqueId from 'lodash/uniqueId';
import { Platform } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import { phoneOutputs as outputs } from './outputs';
import { KNOWN, observation, PAGE_CONTEXT } from '../../../../test/sharing/service';
import { copyFor } from '../../pages/copy';
import { A4 } from '../../pages/page';
import { observationJob } from '../../pages/records/jobs';

jest.mock('expo-mail-composer');
jest.mock('expo-print');
jest.mock('expo-sharing');
jest.mock('expo-sms');
jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));
jest.mock('expo-asset', () => ({
  Asset: { fromModule: () => ({ downloadAsync: async () => ({ localUri: 'file:///mock/bundle/font' }) }) },
}));

const job = observationJob(observation('mia', 'Mia built a tower.', { photoIds: ['mia'] }));
const PRINTABLE = {
  name: 'Tower',
  pages: copyFor(job, { kind: 'educator' }, KNOWN, PAGE_CONTEXT).pages(),
  photoFiles: { base64: async () => btoa('photo') },
};

/** A file under a random name, as the libraries make. */
function cached(contents) {
  const file = new File(Paths.cache, uniqueId('random'));
  file.write(contents);
  return file.uri;
}

function filesIn(folder = Paths.cache) {
  return folder.list().flatMap((item) => (item instanceof Directory ? filesIn(item) : item.name));
}

beforeEach(() => {
  for (const item of Paths.cache.list()) item.delete();
  new File('file:///mock/bundle/font').write('font');
  jest.clearAllMocks();
  printToFileAsync.mockImplementation(async ({ html }) => ({ uri: cached(html), numberOfPages: 99 }));
});

afterEach(() => jest.useRealTimers());

describe('a PDF', () => {
  it('is A4 with no margins, holds its photos and fonts, and gets its proper name', async () => {
    const file = await outputs.pdf(PRINTABLE);
    const [[{ html, ...paper }]] = printToFileAsync.mock.calls;
    expect(paper).toEqual({ width: 595, height: 842, margins: { top: 0, right: 0, bottom: 0, left: 0 } });
    for (const inlined of ['photo', 'font']) expect(html).toContain(`;base64,${btoa(inlined)}`);
    expect(html).not.toContain('file://');
    expect(file.uri).toMatch(/^file:\/\/\/mock\/cache\/.*\/Tower\.pdf$/);
    expect(filesIn()).toEqual(['Tower.pdf']);
  });

  it('is turned and enlarged by its size in whole points, which is all that Android heeds', async () => {
    await outputs.pdf({ ...PRINTABLE, pages: [{ ...A4.landscape, enlargement: Math.SQRT2, items: [] }] });
    expect(printToFileAsync).toHaveBeenCalledWith(expect.objectContaining({ width: 1191, height: 842 }));
  });

  it('never overwrites another family’s of the same name, and goes at the next tidy', async () => {
    await outputs.pdf(PRINTABLE);
    await outputs.pdf(PRINTABLE);
    expect(filesIn()).toEqual(['Tower.pdf', 'Tower.pdf']);
    await outputs.tidy();
    expect(filesIn()).toEqual([]);
  });

  it('leaves no file when it is for a ZIP', async () => {
    expect(new TextDecoder().decode(await outputs.pdfBytes(PRINTABLE))).toContain('Mia built a tower.');
    expect(filesIn()).toEqual([]);
  });

  it('waits its turn, and a job that hangs is tried once more and then given up', async () => {
    jest.useFakeTimers();
    const hang = () => new Promise(() => undefined);
    printToFileAsync.mockImplementationOnce(hang).mockImplementationOnce(hang);
    const jobs = Promise.allSettled([outputs.pdf(PRINTABLE), outputs.pdf(PRINTABLE)]);
    await jest.advanceTimersByTimeAsync(59_000);
    expect(printToFileAsync).toHaveBeenCalledTimes(1);
    await jest.advanceTimersByTimeAsync(2000);
    expect(printToFileAsync).toHaveBeenCalledTimes(2);
    await jest.advanceTimersByTimeAsync(60_000);
    expect(await jobs).toMatchObject([
      { reason: new Error('The PDF took too long to make.') },
      { value: { name: 'Tower.pdf' } },
    ]);
  });
});

it('prints a finished PDF, and takes a closed dialog as no failure', async () => {
  printAsync.mockRejectedValueOnce({ code: 'ERR_PRINT_INCOMPLETE' });
  await outputs.print(PRINTABLE);
  expect(printAsync).toHaveBeenCalledWith({
    uri: expect.stringMatching(/Tower\.pdf$/),
    orientation: 'portrait',
  });
  printAsync.mockRejectedValueOnce(new Error('No printer'));
  await expect(outputs.print(PRINTABLE)).rejects.toThrow('No printer');
});

it('shares a captured view by a file:// address, under its proper name', async () => {
  captureRef.mockResolvedValue(cached('pixels').replace(Platform.OS === 'ios' ? 'file://' : '', ''));
  await outputs.share(await outputs.image(PRINTABLE, { current: null }));
  const [[uri, { mimeType }]] = shareAsync.mock.calls;
  expect(uri).toMatch(/^file:\/\/\/.*\/Tower\.jpg$/);
  expect([mimeType, await new File(uri).text()]).toEqual(['image/jpeg', 'pixels']);
});

describe('a composer', () => {
  const file = { name: 'Day.jpg', uri: 'file:///mock/cache/Day.jpg', mimeType: 'image/jpeg' };
  const message = { to: ['sam'], subject: 'Today', body: 'Hi Sam', file };

  it('for mail gets the attachment as a file of the app’s own', async () => {
    MailComposer.isAvailableAsync.mockResolvedValue(true);
    MailComposer.composeAsync.mockResolvedValue({ status: 'sent' });
    expect(await outputs.mail(message)).toBe(true);
    expect(MailComposer.composeAsync.mock.calls).toEqual([
      [{ recipients: ['sam'], subject: 'Today', body: 'Hi Sam', attachments: [file.uri] }],
    ]);
  });

  it('for a message gets one picture, by a content:// address on Android', async () => {
    jest.spyOn(File.prototype, 'contentUri', 'get').mockReturnValue('content://day');
    SMS.isAvailableAsync.mockResolvedValue(true);
    SMS.sendSMSAsync.mockResolvedValue({ result: 'unknown' });
    expect(await outputs.sms(message)).toBe(true);
    const uri = Platform.select({ android: 'content://day', ios: file.uri });
    expect(SMS.sendSMSAsync.mock.calls).toEqual([
      [['sam'], 'Hi Sam', { attachments: { uri, mimeType: 'image/jpeg', filename: 'Day.jpg' } }],
    ]);
  });

  it.each([
    ['mail', MailComposer.isAvailableAsync, MailComposer.composeAsync],
    ['sms', SMS.isAvailableAsync, SMS.sendSMSAsync],
  ])('is reported missing (%s), even when the phone says it has one', async (channel, isAvailable, open) => {
    isAvailable.mockResolvedValueOnce(false).mockResolvedValueOnce(true);
    expect(await outputs[channel](message)).toBe(false);
    expect(open).not.toHaveBeenCalled();
    open.mockRejectedValueOnce(new Error('No app'));
    expect(await outputs[channel](message)).toBe(false);
  });
});

it('streams a ZIP to a file that it closes, and deletes one that is abandoned', async () => {
  const [kept, abandoned] = [await outputs.startZip('Kept'), await outputs.startZip('Abandoned')];
  for (const writer of [kept, abandoned, kept]) await writer.write(new TextEncoder().encode('PK'));
  await abandoned.abandon();
  const file = await kept.finish();
  expect([filesIn(), await new File(file.uri).text()]).toEqual([['Kept.zip'], 'PKPK']);
  for (const writer of [kept, abandoned])
    await expect(writer.write(Uint8Array.of(0))).rejects.toThrow('closed');
  await outputs.discard(file);
  expect(filesIn()).toEqual([]);
});
