import { fireEvent, render, screen } from '@testing-library/react-native';
import { Image } from 'expo-image';

import { PageView } from './PageView';
import { block, clearedCreation, CONTEXT, photoBlock } from '../../../../test/pages/fixtures';
import { linesOf } from '../../../../test/pages/inspect';
import { layOutCreation } from '../../pages/creations/layOutCreation';
import { A4 } from '../../pages/page';

jest.mock('../../hooks/usePhotoUri', () => ({
  usePhotoUri: (photoId: string, size: string) =>
    photoId === 'elsewhere' ? null : `file:///${size}/${photoId}`,
}));

const blocks = [block('text', 'Up it went.'), photoBlock({ tower: 'So tall', elsewhere: '' })];
const [page = { ...A4.portrait, items: [] }] = layOutCreation(
  clearedCreation('story-classic', { blocks }),
  CONTEXT,
);

test('draws every laid-out line, at a size that the phone’s text setting cannot change', async () => {
  render(<PageView page={page} width={300} />);
  const drawn = await screen.findAllByText(/./);
  expect(drawn.map(({ props }) => [props.children, props.allowFontScaling])).toEqual(
    linesOf([page]).map(({ text }) => [text, false]),
  );
});

test('a tap names the part under it', async () => {
  const onPressPart = jest.fn();
  render(<PageView page={page} width={300} onPressPart={onPressPart} />);
  await screen.findByText('So tall');
  fireEvent.press(screen.getByRole('button', { name: 'Edit Up it went.' }));
  expect(onPressPart).toHaveBeenCalledWith(expect.objectContaining({ part: 'block0' }));
});

test('is ready once its photos show, without waiting for one that is not on this device', async () => {
  const onReady = jest.fn();
  render(<PageView page={page} width={300} onReady={onReady} />);
  await screen.findByText('So tall');
  expect(onReady).not.toHaveBeenCalled();
  fireEvent(screen.UNSAFE_getByType(Image), 'display');
  expect(onReady).toHaveBeenCalledTimes(1);
});
