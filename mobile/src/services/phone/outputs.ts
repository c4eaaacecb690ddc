import { File, Paths } from 'expo-file-system';
import * as MailComposer from 'expo-mail-composer';
import { printAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import * as SMS from 'expo-sms';
import { Platform } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import type { Message, OutFile, Outputs, Printable } from '../outputs';
import { adopt, discard, startZip, tidy } from './outFiles';
import { renderPdf } from './renderPdf';

async function pdf(printable: Printable): Promise<OutFile> {
  return adopt(await renderPdf(printable), `${printable.name}.pdf`, 'application/pdf');
}

/** It prints a finished PDF, because Android's dialog would lay HTML out again on paper of its own choice. */
async function print(printable: Printable): Promise<void> {
  const [first] = printable.pages;
  const orientation = first && first.width > first.height ? 'landscape' : 'portrait';
  await printAsync({ uri: (await pdf(printable)).uri, orientation }).catch((error: unknown) => {
    // This is how iOS reports that she closed the dialog.
    if ((error as { code?: string }).code !== 'ERR_PRINT_INCOMPLETE') throw error;
  });
}

/** Android says that a composer is available and then throws when no app is set up. */
function opens(composer: Promise<unknown>): Promise<boolean> {
  return composer.then(
    () => true,
    () => false,
  );
}

async function mail({ to, subject, body, file }: Message): Promise<boolean> {
  if (!(await MailComposer.isAvailableAsync())) return false;
  return opens(MailComposer.composeAsync({ recipients: to, subject, body, attachments: [file.uri] }));
}

async function sms({ to, body, file }: Message): Promise<boolean> {
  if (!(await SMS.isAvailableAsync())) return false;
  // Android hands the address unchanged to the messaging app, which cannot read this app's own paths.
  const uri = Platform.OS === 'android' ? new File(file.uri).contentUri : file.uri;
  const attachments = { uri, mimeType: file.mimeType, filename: file.name };
  return opens(SMS.sendSMSAsync(to, body, { attachments }));
}

export const phoneOutputs: Outputs = {
  pdf,
  async pdfBytes(printable) {
    const file = new File(await renderPdf(printable));
    return file.bytes().finally(() => file.delete());
  },
  async image({ name }, view) {
    const path = await captureRef(view, { format: 'jpg', quality: 0.92 });
    // iOS gives a bare path.
    return adopt(path.replace(/^\//, 'file:///'), `${name}.jpg`, 'image/jpeg');
  },
  print,
  share: ({ uri, mimeType, name }) => shareAsync(uri, { mimeType, dialogTitle: name }),
  mail,
  sms,
  startZip,
  freeBytes: async () => Paths.availableDiskSpace,
  discard,
  tidy,
};
