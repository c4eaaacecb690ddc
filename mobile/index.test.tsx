import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, render, screen, waitFor, within } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';

import { demoRecords } from '../dev/demo/records';
import { findButton, signedInPhone } from '../test/support/renderApp';
import { mondayOf, shiftDay, today } from './src/domain/dates';
import { SCREENS } from './src/root/screens';
import { Tabs } from './src/root/Tabs';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), registerRootComponent: jest.fn() }));

const date = today();
const monday = mondayOf(date);
const records = demoRecords(date);
const idIn = (name) => records.find(({ collection }) => collection === name).record.id;
const childId = idIn('children');
const SHARED = [
  'observations',
  'evaluations',
  'plans',
  'weeks',
  'dailyRecords',
  'reflections',
  'programWebs',
  'creations',
];

/** What each screen is opened with, where it needs anything. A list opens it once for each. */
const PARAMS = {
  Child: ['observations', 'evaluations', 'plans', 'dailyRecords'].map((segment) => ({
    id: childId,
    segment,
    date: shiftDay(monday, -6),
  })),
  ChildEditor: [{}, { id: childId }],
  Observation: { id: idIn('observations') },
  ObservationEditor: [{ childId }, { id: idIn('observations') }],
  Evaluation: { id: idIn('evaluations') },
  EvaluationEditor: { childId },
  Reflection: { id: idIn('reflections') },
  Plan: { id: idIn('plans') },
  PlanEditor: [{}, { id: idIn('plans') }],
  EvaluatePlan: { id: idIn('plans') },
  FillWeek: { monday: shiftDay(monday, 7) },
  WeekNotes: { monday, note: 'focus' },
  WallProgram: { monday },
  WorkingCopy: { monday },
  PackPreview: { start: shiftDay(monday, -21), end: date, reflectionIds: [] },
  Experience: { id: 'mud-kitchen' },
  Learning: { childId },
  FocusEditor: { childId, kind: 'interest' },
  Creation: { id: idIn('creations') },
  CreationEditor: { id: idIn('creations') },
  DayLog: ['arrival', 'meal', 'sleep', 'activity'].map((kind) => ({ kind, date })),
  ProgramWeb: { id: idIn('programWebs') },
  WebNode: { webId: idIn('programWebs') },
  Framework: { id: 'eylf' },
  Tag: { id: 'eylf-4.2' },
  TagEditor: { frameworkId: 'eylf' },
  Article: { id: 'eylf-outcomes' },
  Share: SHARED.map((collection) => ({ collection, id: idIn(collection) })),
  Conflict: { collection: 'reflections', id: `${idIn('reflections')}-copy` },
};

Object.assign(process.env, {
  EXPO_PUBLIC_FIREBASE_API_KEY: 'key',
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: 'demo-fairywren',
  EXPO_PUBLIC_FIREBASE_APP_ID: 'app',
});
jest.requireActual('./index');
const [[App]] = registerRootComponent.mock.calls;

/** Nothing is measured here, so every view that waits for its size is given a phone's. */
async function layOut() {
  const nativeEvent = { layout: { x: 0, y: 0, width: 390, height: 600 } };
  const waiting = screen.root.findAll(({ type, props }) => type === 'View' && props.onLayout);
  await act(async () => waiting.forEach(({ props }) => props.onLayout({ nativeEvent, persist: jest.fn() })));
}

let complaints;

beforeEach(() => {
  complaints = jest.spyOn(console, 'error').mockImplementation().mockClear();
});

test('the release entry opens on Sign in', async () => {
  render(<App />);
  expect(await findButton('Sign in')).toBeVisible();
  expect(complaints.mock.calls).toEqual([]);
});

describe('signed in to the release entry', () => {
  beforeAll(() => {
    const { collection, record } = records.find((each) => each.collection === 'reflections');
    const copy = { ...record, id: PARAMS.Conflict.id, title: 'On second thoughts' };
    return signedInPhone([...records, { collection, record: copy, conflictOf: record.id }], AsyncStorage);
  });

  async function openHome() {
    render(<App />);
    await screen.findByText('Mia Green');
    return screen.UNSAFE_getByType(Tabs).props.navigation;
  }

  test.each([
    ['Planning', /week$/],
    ['Creations', /^Certificate/],
    ['Settings', 'Sign out'],
  ])('the %s tab renders, with each of its views', async (tab, words) => {
    const navigation = await openHome();
    act(() => navigation.navigate('Tabs', { screen: tab }));
    await screen.findAllByText(words);
    for (const view of screen.queryAllByRole('tab')) {
      await layOut();
      fireEvent.press(view);
    }
    await layOut();
    expect(complaints.mock.calls).toEqual([]);
  });

  test.each(Object.keys(SCREENS))('%s renders', async (name) => {
    const navigation = await openHome();
    for (const params of [PARAMS[name] ?? {}].flat()) {
      act(() => navigation.push(name, params));
      const shown = await waitFor(() => within(screen.UNSAFE_getByType(SCREENS[name].screen())));
      await layOut();
      expect(shown.queryAllByText(/./).length).toBeGreaterThan(0);
      expect(shown.queryByText(/is gone$|^All settled/)).toBeNull();
      act(() => navigation.popToTop());
    }
    expect(complaints.mock.calls).toEqual([]);
  });
});
