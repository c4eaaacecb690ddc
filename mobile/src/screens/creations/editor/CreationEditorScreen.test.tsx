import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as ImagePicker from 'expo-image-picker';

import { phoneStorage } from '../../../../../test/support/phoneStorage';
import {
  findButton,
  photoServices,
  press,
  renderApp,
  signedInPhone,
} from '../../../../../test/support/renderApp';

jest.mock('expo-image-picker');

const SHOT = { canceled: false, assets: [{ uri: 'file:///camera.jpg' }] };

async function photographForAStory(services) {
  ImagePicker.launchCameraAsync.mockClear();
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
  renderApp({ ...photoServices, ...services });
  fireEvent.press((await screen.findAllByText('Creations')).at(-1));
  await press('Story', /Classic story/, /Add up to six photos/, 'Add photos', 'Camera');
  await waitFor(() => expect(ImagePicker.launchCameraAsync).toHaveBeenCalled());
}

test('a photo that arrives after she has moved on keeps what she has written since', async () => {
  let finishEncoding;
  const encoded = new Promise((resolve) => (finishEncoding = resolve));
  ImagePicker.launchCameraAsync.mockResolvedValue(SHOT);
  await photographForAStory({
    storage: await signedInPhone([]),
    encodePhoto: (uri) => encoded.then(() => photoServices.encodePhoto(uri)),
  });

  await press('Next part');
  fireEvent.changeText(await screen.findByLabelText('Text'), 'We dug a river.');
  await press('Done');
  await act(async () => finishEncoding());
  expect(await screen.findByText('1 photo')).toBeVisible();
  expect(await findButton(/We dug a river/)).toBeVisible();
});

test('when the app is killed behind the camera, the photo is in its part on return', async () => {
  const storage = await signedInPhone([]);
  const afterKill = phoneStorage();
  ImagePicker.launchCameraAsync.mockImplementation(() =>
    afterKill.multiSet([...storage.rows]).then(() => new Promise(() => undefined)),
  );
  await photographForAStory({ storage });
  screen.unmount();

  ImagePicker.getPendingResultAsync.mockResolvedValue(SHOT);
  renderApp({ storage: afterKill, ...photoServices });
  await press('Continue');
  expect(await screen.findByRole('radio', { name: 'Photo 1' })).toBeChecked();
});
