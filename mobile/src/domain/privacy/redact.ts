import type { Filed } from '../collections';
import type { Viewer } from './viewer';
import type { Child } from '../records/child';
import type { Creation } from '../records/creation';
import type { DailyRecord } from '../records/dailyRecord';
import type { Plan } from '../records/plan';
import type { Week } from '../records/week';

function ifSeen(photoId: string | undefined, viewer: Viewer): string | undefined {
  return photoId && viewer.seesPhoto(photoId) ? photoId : undefined;
}

function redactPlan(plan: Plan, viewer: Viewer): Plan {
  const { owns, sees, keep, readIf } = viewer;
  const about = [
    ...plan.childIds,
    ...[...plan.participants, ...plan.reasons].flatMap((p) => p.childId ?? []),
  ];
  const isTheirs = about.length > 0 && about.every(owns);
  // Naming the child that a need is planned for would tell everyone the child's goal.
  const isNeed = plan.kind === 'need';
  const why = 'Which child’s goal a plan is for: goals are private.';
  const read = (text: string): string => viewer.read(text, { namelessBecause: isNeed ? why : undefined });
  const named = (childId: string): boolean => (isNeed ? owns(childId) : sees(childId));
  return {
    ...plan,
    childIds: isNeed ? keep(plan.childIds, owns, why) : plan.childIds.filter(sees),
    title: read(plan.title),
    experiences: plan.experiences.map(read).filter(Boolean),
    resources: read(plan.resources),
    rationale: readIf(isTheirs, plan.rationale, 'Your rationale and follow-up: they are working notes.'),
    followUp: readIf(isTheirs, plan.followUp, 'Your rationale and follow-up: they are working notes.'),
    evaluationId: isTheirs ? plan.evaluationId : undefined,
    reasons: plan.reasons.flatMap((reason) => {
      if (owns(reason.childId)) return reason;
      if (reason.kind === 'suggestion') return { ...reason, childId: undefined };
      const isPlay = reason.kind === 'interest' || reason.kind === 'observation';
      return isPlay && reason.childId && named(reason.childId) ? reason : [];
    }),
    participants: plan.participants
      .map(({ childId, note }) => ({
        childId,
        note: readIf(owns(childId), note, 'Notes on a child: each is for that child’s family.'),
      }))
      .filter(({ childId }) => named(childId)),
  };
}

function redactCreation(creation: Creation, viewer: Viewer): Creation {
  const { owns, sees, keep, read } = viewer;
  const forFamily = viewer.audience.kind === 'family';
  const theirParts = <T extends { childId?: string }>(parts: T[], why?: string): T[] => {
    const passes = ({ childId }: T): boolean => !childId || (forFamily ? owns(childId) : sees(childId));
    return forFamily && why ? keep(parts, passes, why) : parts.filter(passes);
  };
  const printable = keep(creation.blocks, ({ role }) => role !== 'private', 'Your private notes.');
  return {
    ...creation,
    title: read(creation.title),
    childIds: creation.childIds.filter(forFamily && creation.kind === 'certificate' ? owns : sees),
    sources: [],
    recipients: theirParts(creation.recipients).map((recipient) => ({
      ...recipient,
      awardLine: read(recipient.awardLine, recipient),
      photoId: ifSeen(recipient.photoId, viewer),
    })),
    blocks: theirParts(printable, 'Other children’s own paragraphs.').map((block) => ({
      ...block,
      text: read(block.text, block),
      photos: block.photos
        .filter(({ photoId }) => viewer.seesPhoto(photoId))
        .map((photo) => ({ ...photo, caption: read(photo.caption) })),
    })),
  };
}

function redactDay(day: DailyRecord, { owns, keep, read, seesPhoto }: Viewer): DailyRecord {
  const why = 'Arrivals, meals, sleeps, toileting and medication: they are for the family only.';
  return {
    ...day,
    attendances: keep(day.attendances, () => owns(day.childId), why),
    entries: keep(day.entries, ({ type }) => owns(day.childId) || type === 'activity', why).map((entry) => ({
      ...entry,
      detail: read(entry.detail),
      photoIds: entry.photoIds.filter(seesPhoto),
    })),
  };
}

function redactWeek(week: Week, { audience, owns, keep, read, readIf }: Viewer): Week {
  return {
    ...week,
    focus: read(week.focus),
    reflection: readIf(false, week.reflection, 'Your reflection on the week.'),
    suggestions: keep(
      week.suggestions,
      ({ childId }) => audience.kind === 'wall' || owns(childId),
      audience.kind === 'family' ? 'Other families’ suggestions.' : 'Families’ suggestions.',
    ).map((suggestion) => ({
      ...suggestion,
      // What a family asks for is often a goal, so the wall does not say whose it is.
      text: read(suggestion.text, {
        childId: suggestion.childId,
        namelessBecause: 'Names in families’ suggestions.',
      }),
      childId: owns(suggestion.childId) ? suggestion.childId : undefined,
    })),
  };
}

function redactChild(child: Child, viewer: Viewer): Child {
  const shared = {
    firstName: viewer.sees(child.id) ? child.firstName : '',
    photoId: ifSeen(child.photoId, viewer),
    interests: child.interests.map((interest) => ({ ...interest, label: viewer.read(interest.label) })),
    // Separated parents may not be meant to have each other's details.
    contacts: [],
    consents: {},
  };
  if (viewer.owns(child.id)) return { ...child, ...shared };
  const blanks = { lastName: '', dob: '', goals: [], needs: '', allergens: [], usualDays: [] };
  return { id: child.id, householdId: child.id, active: child.active, ...blanks, ...shared };
}

/** The record with only what the viewer may have. */
export function redact(filed: Filed, viewer: Viewer): Filed['record'] {
  const { collection, record } = filed;
  const { read } = viewer;
  switch (collection) {
    case 'observations':
      return {
        ...record,
        setting: read(record.setting),
        narrative: read(record.narrative),
        photoIds: record.photoIds.filter(viewer.seesPhoto),
        focusIds: viewer.owns(record.childId) ? record.focusIds : [],
      };
    case 'evaluations':
      return { ...record, analysis: read(record.analysis), nextSteps: read(record.nextSteps) };
    case 'reflections':
      return { ...record, title: read(record.title), text: read(record.text) };
    case 'programWebs':
      return {
        ...record,
        theme: read(record.theme),
        nodes: record.nodes.map((node) => ({ ...node, label: read(node.label) })),
      };
    case 'plans':
      return redactPlan(record, viewer);
    case 'creations':
      return redactCreation(record, viewer);
    case 'dailyRecords':
      return redactDay(record, viewer);
    case 'weeks':
      return redactWeek(record, viewer);
    case 'children':
      return redactChild(record, viewer);
    default:
      throw new Error(`The privacy gate has no rule for ${collection}`);
  }
}
