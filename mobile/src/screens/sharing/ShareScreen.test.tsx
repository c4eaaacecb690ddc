import { act, fireEvent, screen } from '@testing-library/react-native';

import { MIA, observation } from '../../../../test/sharing/service';
import { findButton, renderApp, signedInPhone } from '../../../../test/support/renderApp';
import { DISK_FULL } from '../../domain/export/failures';

async function press(name, times = 1) {
  const button = await findButton(name);
  await act(async () => {
    for (let count = 0; count < times; count += 1) fireEvent.press(button);
  });
}

test('a full disk is explained, a double tap shares once, and with no mail app the share sheet stands in', async () => {
  const outputs = {
    pdf: jest.fn(async ({ name }) => ({ name })),
    mail: async () => false,
    share: jest.fn(async () => undefined),
    tidy: async () => undefined,
  };
  const storage = await signedInPhone([
    { collection: 'children', record: MIA },
    { collection: 'observations', record: observation('mia', 'A tall tower.') },
  ]);
  renderApp({ storage, outputs, network: { watch: () => () => undefined } });
  for (const name of [/Mia Green/, /A tall tower/, 'Share']) await press(name);

  outputs.pdf.mockRejectedValueOnce(new Error('write failed: ENOSPC (No space left on device)'));
  await press('Save PDF');
  await screen.findByText(DISK_FULL);

  await press('E-mail');
  await press('Open e-mail');
  await press('Share another way', 2);
  await screen.findByText('Share sheet opened');
  expect(outputs.share.mock.calls).toEqual([[{ name: '2027-03-04 Observation - Mia' }]]);
});
