import { createSelector } from '@reduxjs/toolkit';
import maxBy from 'lodash/maxBy';

import { selectMaterial } from './creationSources';
import { selectActiveChildren, selectObservationsOf } from './people';
import { newestFirst, selectAll, selectRecord } from './selectors';
import type { RootState } from './state';
import { selectTagsById } from './tags';
import { AWARD_LINES } from '../content/awardLines';
import { mentionsIn } from '../content/vocabulary';
import { ageBandOf } from '../domain/children';
import { rankAwards, recipientsFor, type Award } from '../domain/creations/awards';
import { newBlock, withParagraphsFor, withStarters } from '../domain/creations/blocks';
import { NO_MATERIAL, type CreationSource, type Material } from '../domain/creations/material';
import { startCreation } from '../domain/creations/start';
import { today } from '../domain/dates';
import type { BlockRole, Creation, Design, ThemeId } from '../domain/records/creation';
import { templateOf, type Template, type TemplateId } from '../pages/creations/catalogue';

const POSTERS_OF_EVERYONE: TemplateId[] = ['poster-welcome', 'poster-agreements'];
const RECENT_OBSERVATIONS = 30;

/** The gallery, latest first. */
export const selectCreations = createSelector(
  [(state: RootState) => selectAll(state, 'creations', 'withConflictCopies')],
  (all) => newestFirst(all, ({ date }) => date),
);

const selectLastTheme = createSelector(
  [selectCreations],
  (all): ThemeId => maxBy(all, 'updatedAt')?.themeId ?? 'gumLeaf',
);

function rolesOf({ starters }: Template): BlockRole[] {
  return starters.map(({ role }) => role);
}

/** Every award line, those that match the child first. */
export function selectAwards(state: RootState, childId: string): Award[] {
  const child = selectRecord(state, 'children', childId);
  if (!child) return [];
  const tags = selectTagsById(state);
  return rankAwards(AWARD_LINES, {
    age: ageBandOf(child, today()),
    interests: child.interests
      .filter(({ restingSince }) => !restingSince)
      .map(({ label }) => ({ label, topicIds: mentionsIn(label).map(({ id }) => id) })),
    outcomes: selectObservationsOf(state, childId)
      .slice(0, RECENT_OBSERVATIONS)
      .flatMap(({ tagIds }) => tagIds.flatMap((id) => tags[id] ?? []))
      .filter(({ frameworkId }) => frameworkId === 'eylf' || frameworkId === 'mtop'),
  });
}

/** The creation about these children, with a certificate or a paragraph each where its template has them. */
export function withChildren(state: RootState, creation: Creation, childIds: string[]): Creation {
  const template = templateOf(creation);
  const { blocks, recipients } = creation;
  return {
    ...creation,
    childIds,
    blocks: rolesOf(template).includes('child') ? withParagraphsFor(blocks, childIds) : blocks,
    recipients:
      template.fills === 'recipients'
        ? recipientsFor(childIds, recipients, (id) => selectAwards(state, id))
        : [],
  };
}

export function withTemplate(creation: Creation, template: Template): Creation {
  const previous = templateOf(creation);
  if (previous === template) return creation;
  return {
    ...creation,
    templateId: template.id,
    title: creation.title === previous.title ? '' : creation.title,
    blocks: withStarters(creation.blocks, rolesOf(previous), rolesOf(template), creation.childIds),
  };
}

function selectDesign(state: RootState, templateId: string): Design {
  const template = templateOf({ kind: 'story', templateId });
  return (
    selectRecord(state, 'templates', templateId) ?? {
      kind: template.kind,
      templateId: template.id,
      themeId: selectLastTheme(state),
      paper: 'A4',
      title: '',
      blocks: rolesOf(template).map((role) => newBlock(role)),
    }
  );
}

function selectFilling(state: RootState, template: Template, source?: CreationSource): Material {
  if (template.fills === 'children' || POSTERS_OF_EVERYONE.includes(template.id)) {
    return { ...NO_MATERIAL, childIds: selectActiveChildren(state).map(({ id }) => id) };
  }
  return template.id === 'display-banner' ? NO_MATERIAL : selectMaterial(state, source);
}

/** A new creation from a template, built in or her own. */
export function selectNewCreation(state: RootState, templateId = '', source?: CreationSource): Creation {
  const design = selectDesign(state, templateId);
  const creation = startCreation(design, selectFilling(state, templateOf(design), source));
  return withChildren(state, creation, creation.childIds);
}

/** What a template would make. A certificate with nobody ticked yet is shown made out to her first child. */
export function selectSample(state: RootState, templateId: string, source?: CreationSource): Creation {
  const creation = selectNewCreation(state, templateId, source);
  const [first] = selectActiveChildren(state);
  const isUnnamed = creation.kind === 'certificate' && creation.childIds.length === 0;
  return isUnnamed && first ? withChildren(state, creation, [first.id]) : creation;
}
