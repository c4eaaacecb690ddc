import type { Known } from '../../mobile/src/domain/privacy/cleared';
import { blankChild, type Child, type Contact } from '../../mobile/src/domain/records/child';
import { blankObservation, type Observation } from '../../mobile/src/domain/records/observation';
import type { Photo } from '../../mobile/src/domain/records/photo';
import { DEFAULT_PROFILE } from '../../mobile/src/domain/records/profile';
import type { TemplateId } from '../../mobile/src/pages/creations/catalogue';
import type { PageContext } from '../../mobile/src/pages/job';
import { clearedCreation, CONTEXT, type CreationDraft } from '../pages/fixtures';

export const YES = { given: true, on: '2027-01-04' };
export const NO = { given: false, on: '2027-01-04' };
export const PAGE_CONTEXT: PageContext = { ...CONTEXT, profile: DEFAULT_PROFILE };

/** A child with both consents, whose id is the first name in small letters. */
export function child(firstName: string, lastName: string, changes: Partial<Child> = {}): Child {
  return {
    ...blankChild(),
    id: firstName.toLowerCase(),
    firstName,
    lastName,
    dob: '2022-08-14',
    householdId: lastName,
    consents: { display: YES, social: YES },
    ...changes,
  };
}

export function contact(name: string, changes: Partial<Contact> = {}): Contact {
  const email = `${name.split(' ')[0]?.toLowerCase()}@example.test`;
  return { id: name, name, relation: '', email, phone: '', doNotSend: false, ...changes };
}

export const MIA = child('Mia', 'Green', { contacts: [contact('Sarah Whitlam')] });
const ARJUN = child('Arjun', 'Rao', { consents: { display: YES, social: NO } });
export const ISLA = child('Isla', 'Murray');
const JACK = child('Jack', 'Murray');
const NOAH = child('Noah', 'Tran', { consents: {} });

/** A photo's id says who is in it: "mia+arjun", "mia#2", "nobody" or "unmarked". */
export function photoOf(id: string): Photo {
  const marked = id.replace(/#.*/, '').split('+');
  const childIds = marked[0] === 'unmarked' ? null : marked.filter((each) => each !== 'nobody');
  return { id, width: 1600, height: 1200, bytes: 300_000, date: '2027-03-04', childIds };
}

export const KNOWN: Known = { children: [MIA, ARJUN, ISLA, JACK, NOAH], photoOf };

export function observation(
  childId: string,
  narrative: string,
  changes: Partial<Observation> = {},
): Observation {
  return { ...blankObservation(childId), date: '2027-03-04', status: 'final', narrative, ...changes };
}

export function creation(templateId: TemplateId, draft: CreationDraft) {
  return clearedCreation(templateId, draft).record;
}
