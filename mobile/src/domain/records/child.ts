import { z } from 'zod';

import { today, WEEKDAYS } from '../dates';
import { newId } from '../ids';
import { allergen } from './allergens';
import { day, id, list, requiredText, text } from './fields';

/** An interest or a learning goal. Its topic is read from the label, so better matching helps old records. */
export const focusSchema = z.object({
  id,
  label: requiredText('line', 'Write a few words'),
  since: day,
  source: z.enum(['observed', 'child', 'family']),
  restingSince: day.optional(),
});

export const contactSchema = z.object({
  id,
  name: requiredText('name', 'Enter this contact’s name'),
  relation: text('name'),
  email: text('line').refine(
    (email) => email === '' || z.regexes.unicodeEmail.test(email),
    'Enter an e-mail address like name@example.com',
  ),
  phone: text('name')
    .normalize('NFKC')
    .regex(/^[\d\s+().\-\u2010-\u2015\u202a-\u202e]*$/, 'Use digits for the phone number'),
  doNotSend: z.boolean(),
});

/** A family's answer and the day it was given. No consent at all means that they have not been asked. */
const consentSchema = z.object({ given: z.boolean(), on: day });

export const childSchema = z.object({
  id,
  firstName: requiredText('name', 'Enter a first name'),
  lastName: text('name'),
  dob: z.iso
    .date('Enter a date of birth')
    .refine((dob) => dob <= today(), 'A date of birth can’t be in the future'),
  photoId: id.optional(),
  interests: list(focusSchema, 300),
  goals: list(focusSchema, 300),
  /** Health needs and allergies, as free text. */
  needs: text('note'),
  allergens: z.array(allergen),
  contacts: list(contactSchema, 10),
  /** Siblings share one. */
  householdId: id,
  usualDays: z.array(z.literal(WEEKDAYS)),
  schoolFrom: day.optional(),
  consents: z.object({ display: consentSchema.optional(), social: consentSchema.optional() }),
  active: z.boolean(),
});

export type Child = z.infer<typeof childSchema>;
export type Focus = z.infer<typeof focusSchema>;
export type Contact = z.infer<typeof contactSchema>;
export type ConsentKind = keyof Child['consents'];

export function blankChild(): Child {
  const childId = newId();
  return {
    id: childId,
    firstName: '',
    lastName: '',
    dob: '',
    interests: [],
    goals: [],
    needs: '',
    allergens: [],
    contacts: [],
    householdId: childId,
    usualDays: [],
    consents: {},
    active: true,
  };
}
