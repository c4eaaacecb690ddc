import groupBy from 'lodash/groupBy';

import { distinctName } from '../children';
import type { Filed } from '../collections';
import type { Child, Contact } from '../records/child';
import { summarise } from '../summary';
import { fold, joinWords } from '../text';
import type { Audience } from './cleared';

/** Children whose records may go in one message, and the people it may go to. */
export type Family = { children: Child[]; contacts: Contact[] };

/** The last nine digits, which are the same with or without a country code. */
function phoneKey({ phone }: Contact): string {
  return phone.replace(/\D/g, '').slice(-9);
}

/** "Do not send" on one sibling's profile covers that person, and their addresses, for the whole household. */
function reachableContacts(child: Child, children: readonly Child[]): Contact[] {
  const barred = children
    .filter(({ householdId }) => householdId === child.householdId)
    .flatMap(({ contacts }) => contacts.filter(({ doNotSend }) => doNotSend));
  return child.contacts
    .filter(({ name }) => !barred.some((other) => fold(other.name) === fold(name)))
    .map((contact) => ({
      ...contact,
      email: barred.some(({ email }) => fold(email) === fold(contact.email)) ? '' : contact.email,
      phone: barred.some((other) => phoneKey(other) === phoneKey(contact)) ? '' : contact.phone,
    }))
    .filter(({ email, phone }) => email || phone);
}

/** Siblings are one family only when the same people hear about each, as half-siblings' parents may not. */
export function familiesOf(children: readonly Child[]): Family[] {
  const reached = children.map((child) => ({ child, contacts: reachableContacts(child, children) }));
  const groups = groupBy(reached, ({ child, contacts }) =>
    [child.householdId, ...contacts.map((each) => `${fold(each.email)} ${phoneKey(each)}`).sort()].join(),
  );
  return Object.values(groups).map((group) => ({
    children: group.map(({ child }) => child),
    contacts: group[0]?.contacts ?? [],
  }));
}

/** A family as one job addresses it. */
export type Addressee = Family & {
  /** Those of its children whom the job is about: "Isla and Jack". */
  names: string;
  /** The first of them. */
  childId: string;
  /** The job is about the whole service, as the program is. */
  isForEveryone: boolean;
  audience: Audience;
};

/** The families of the children in the records or, when they name none, of every child in her care. */
export function addresseesOf(records: Filed[], families: Family[]): Addressee[] {
  const childIds = new Set(records.flatMap((filed) => summarise(filed).childIds));
  const isForEveryone = childIds.size === 0 || records[0]?.collection === 'weeks';
  const concerned = ({ children }: Family): Child[] =>
    children.filter(({ id, active }) => (isForEveryone ? active : childIds.has(id)));
  const among = families.flatMap(concerned);
  return families
    .filter((family) => concerned(family).length > 0)
    .map((family) => ({
      ...family,
      names: joinWords(concerned(family).map((child) => distinctName(child, among))),
      childId: concerned(family)[0]?.id ?? '',
      isForEveryone,
      audience: audienceOf(family),
    }));
}

export function audienceOf({ children }: Family): Audience {
  return { kind: 'family', childIds: children.map(({ id }) => id) };
}
