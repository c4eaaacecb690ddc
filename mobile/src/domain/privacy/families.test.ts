import { addresseesOf, familiesOf } from './families';
import { child, contact, MIA, observation } from '../../../../test/sharing/service';
import type { Contact } from '../records/child';
import { blankWeek } from '../records/week';

function hales(rubys: Contact[], maxs: Contact[]) {
  return familiesOf([
    child('Ruby', 'Hale', { contacts: rubys }),
    child('Max', 'Hale', { contacts: maxs }),
  ]).map(({ children, contacts }) => [
    children.map(({ id }) => id).join(),
    contacts
      .flatMap(({ email, phone }) => [email, phone])
      .filter(Boolean)
      .join(),
  ]);
}

const KATE = contact('Kate Hale');

it('puts siblings together when the same people hear about both', () => {
  expect(hales([KATE], [{ ...KATE, email: 'Kate@Example.test' }])).toEqual([
    ['ruby,max', 'kate@example.test'],
  ]);
});

it('keeps half-siblings apart', () => {
  expect(hales([KATE, contact('Ben Ito')], [KATE])).toEqual([
    ['ruby', 'kate@example.test,ben@example.test'],
    ['max', 'kate@example.test'],
  ]);
});

it('never offers a person whom either sibling’s profile marks "do not send"', () => {
  const dan = contact('Dan Hale');
  expect(hales([KATE, { ...dan, doNotSend: true }], [KATE, dan])).toEqual([
    ['ruby,max', 'kate@example.test'],
  ]);
});

it('never offers that person’s address under another name', () => {
  const barred = contact('Dan Hale', { phone: '0491 570 156', doNotSend: true });
  expect(hales([barred], [contact('Dad', { email: 'DAN@example.test', phone: '+61 491 570 156' })])).toEqual([
    ['ruby,max', ''],
  ]);
});

it('addresses a record to its own children’s families, and the program to everyone in care', () => {
  const families = familiesOf([MIA, child('Leo', 'Park', { active: false })]);
  const names = (...records: Parameters<typeof addresseesOf>[0]) =>
    addresseesOf(records, families).map((each) => each.names);
  expect(names({ collection: 'observations', record: observation('leo', 'Dug') })).toEqual(['Leo']);
  expect(names({ collection: 'weeks', record: blankWeek('2027-03-01') })).toEqual(['Mia']);
});
