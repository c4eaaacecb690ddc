import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as ImagePicker from 'expo-image-picker';
import { openSettings } from 'expo-linking';

import { phoneStorage } from '../../../test/support/phoneStorage';
import { findButton, photoServices, press, renderApp, signedInPhone } from '../../../test/support/renderApp';
import { blankChild } from '../domain/records/child';
import { blankDailyRecord } from '../domain/records/dailyRecord';

jest.mock('expo-image-picker');
jest.mock('expo-linking');

const MIA = { collection: 'children', record: { ...blankChild(), firstName: 'Mia', dob: '2022-06-01' } };

async function reachForTheCamera(narrative) {
  await press('Observe Mia');
  fireEvent.changeText(await screen.findByLabelText('What happened'), narrative);
  await press('Add photo');
  await press('Camera');
}

test('acceptance 11: a denied camera is explained with a link to Settings, and the record still saves', async () => {
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain: false });
  const storage = await signedInPhone([MIA]);
  renderApp({ storage });

  await reachForTheCamera('Mia built a tower.');
  expect(await screen.findByText(/isn’t allowed to use the camera/)).toBeVisible();
  await press('Open Settings');
  expect(openSettings).toHaveBeenCalled();
  expect(ImagePicker.launchCameraAsync).not.toHaveBeenCalled();

  await press('Save');
  await screen.findByText('Observation saved');
  expect([...storage.rows].find(([key]) => key.includes('/observations/'))[1]).toMatch(
    /built a tower.*"final"/,
  );
});

test('when the app is killed behind the camera, the words and the photo are there on return', async () => {
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
  const storage = await signedInPhone([MIA]);
  const afterKill = phoneStorage();
  ImagePicker.launchCameraAsync.mockImplementation(() =>
    afterKill.multiSet([...storage.rows]).then(() => new Promise(() => undefined)),
  );
  renderApp({ storage, ...photoServices });
  await reachForTheCamera('Mia is about to');
  await waitFor(() => expect(ImagePicker.launchCameraAsync).toHaveBeenCalled());
  screen.unmount();

  ImagePicker.getPendingResultAsync.mockResolvedValue({
    canceled: false,
    assets: [{ uri: 'file:///camera.jpg' }],
  });
  renderApp({ storage: afterKill, ...photoServices });
  await press('Continue');
  expect(await screen.findByLabelText('What happened')).toHaveDisplayValue('Mia is about to');
  expect(await findButton('Photo 1')).toBeVisible();
});

test('she can log today and observe while the older months are still being read', async () => {
  const old = { collection: 'dailyRecords', record: blankDailyRecord(MIA.record.id, '2025-03-04') };
  const storage = await signedInPhone([MIA, old]);
  const multiGet = (keys) =>
    keys.some((key) => key.includes('2025-03')) ? new Promise(jest.fn()) : storage.multiGet(keys);
  renderApp({ storage: { ...storage, multiGet } });

  await press('Medication');
  fireEvent.press(await screen.findByRole('checkbox', { name: 'Mia' }));
  fireEvent.changeText(screen.getByLabelText('What was given'), 'Two puffs');
  await press('Save');
  await screen.findByText(/^Medication note saved/);
  await press('Observe Mia');
  fireEvent.changeText(await screen.findByLabelText('What happened'), 'Mia built a tower.');
  await press('Save');
  await screen.findByText('Observation saved');
  expect([...storage.rows.values()].join()).toMatch(/2025-03-04.*Two puffs.*built a tower/);
});

test('a failed read offers Retry, and a failed write says so', async () => {
  const storage = await signedInPhone([MIA]);
  storage.faults.reads = 1;
  renderApp({ storage });
  await press('Retry');
  await press('Observe Mia');

  storage.faults.writes = Infinity;
  fireEvent.changeText(await screen.findByLabelText('What happened'), 'Mia built a tower.');
  await press('Save');
  await screen.findByText(/aren’t saved on this device/);
  expect(screen.queryByText('Observation saved')).toBeNull();

  storage.faults.writes = 0;
  await press('Retry');
  await waitFor(() => expect(screen.queryByText(/aren’t saved on this device/)).toBeNull());
});
