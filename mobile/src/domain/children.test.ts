import fc from 'fast-check';

import { ageBandOf, ageInMonths, distinctName, formatAge, isOverCareAge } from './children';
import { shiftDay, today } from './dates';
import { blankChild, childSchema } from './records/child';

test.each([
  ['2024-03-20', '2027-03-19', '2 years 11 months'],
  ['2024-03-20', '2027-03-20', '3 years'],
  ['2026-03-01', '2027-01-08', '10 months'],
  ['2025-12-08', '2027-01-08', '1 year 1 month'],
  ['2027-01-01', '2027-01-08', 'Under 1 month'],
  ['2024-02-29', '2027-03-01', '3 years'],
])('born %s, on %s a child is %s', (dob, on, age) => {
  expect(formatAge(dob, on)).toBe(age);
});

test('age never falls or skips a month from one day to the next', () => {
  fc.assert(
    fc.property(fc.nat(1500), fc.nat(5000), (born, days) => {
      const dob = shiftDay('2020-01-01', born);
      const on = shiftDay(dob, days);
      expect([0, 1]).toContain(ageInMonths(dob, shiftDay(on, 1)) - ageInMonths(dob, on));
    }),
    { seed: 3, numRuns: 1000 },
  );
});

test('the warning starts on the thirteenth birthday, and the child can still be saved', () => {
  expect(isOverCareAge('2014-01-09', '2027-01-08')).toBe(false);
  expect(isOverCareAge('2014-01-08', '2027-01-08')).toBe(true);
  expect(childSchema.safeParse({ ...blankChild(), firstName: 'Ruby', dob: '2001-01-08' }).success).toBe(true);
});

test('a date of birth in the future is refused', () => {
  const { error } = childSchema.safeParse({ ...blankChild(), firstName: 'Noah', dob: shiftDay(today(), 1) });
  expect(error.issues.map(({ message }) => message)).toEqual(['A date of birth can’t be in the future']);
});

test('school starts on the date given, or at six', () => {
  expect(ageBandOf({ dob: '2022-01-01', schoolFrom: '2027-02-01' }, '2027-01-31')).toBe('preschool');
  expect(ageBandOf({ dob: '2022-01-01', schoolFrom: '2027-02-01' }, '2027-02-01')).toBe('school');
  expect(ageBandOf({ dob: '2021-01-01' }, '2027-01-01')).toBe('school');
});

test('two children with one first name are told apart', () => {
  const children = [
    ['Zoë', 'Ng'],
    ['zoe', 'Hale'],
    ['Max', 'Hale'],
  ].map(([firstName, lastName]) => ({ ...blankChild(), firstName, lastName }));
  expect(children.map((child) => distinctName(child, children))).toEqual(['Zoë Ng', 'zoe Hale', 'Max']);
});
