import isEqual from 'lodash/isEqual';
import pickBy from 'lodash/pickBy';
import union from 'lodash/union';

import type { Child, ConsentKind } from '../records/child';
import type { Photo } from '../records/photo';
import { DEFAULT_PROFILE, type Profile } from '../records/profile';

/**
 * One version of a child, with all that protects them in the other: an allergen, "do not send", and a
 * family's "no", unless they said yes on a later day.
 */
export function safeguarded(child: Child, other: Child): Child {
  const refusals = pickBy(other.consents, (consent, kind) => {
    const own = child.consents[kind as ConsentKind];
    return consent?.given === false && (!own || own.on <= consent.on);
  });
  const barredIds = other.contacts.filter(({ doNotSend }) => doNotSend).map(({ id }) => id);
  return {
    ...child,
    allergens: union(child.allergens, other.allergens),
    consents: { ...child.consents, ...refusals },
    contacts: child.contacts.map((contact) =>
      barredIds.includes(contact.id) ? { ...contact, doNotSend: true } : contact,
    ),
  };
}

/** Only its marks and its key can change. Whoever was marked on either device is in it. */
export function blendPhotos(later: Photo, earlier: Photo): Photo {
  const marked = later.childIds ?? earlier.childIds;
  return { ...earlier, ...later, childIds: marked && union(later.childIds, earlier.childIds) };
}

/** For two profiles that each began from the defaults: what she set in either, with the first one leading. */
export function blendNewProfiles(profile: Profile, other: Profile): Profile {
  return {
    ...other,
    ...pickBy(profile, (value, name) => !isEqual(value, DEFAULT_PROFILE[name as keyof Profile])),
    favouriteExperienceIds: union(profile.favouriteExperienceIds, other.favouriteExperienceIds).sort(),
  };
}
