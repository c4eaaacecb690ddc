import uniqBy from 'lodash/uniqBy';
import type { ReactNode } from 'react';

import { Card } from '../../components/Card';
import { EditorScreen } from '../../components/EditorScreen';
import { ChoiceField } from '../../components/fields/ChoiceField';
import { TextField } from '../../components/fields/TextField';
import { interestsIn, withExperiences } from '../../domain/programWeb';
import { LIMITS } from '../../domain/records/fields';
import { blankWeb, programWebSchema, type ProgramWeb } from '../../domain/records/programWeb';
import { fold } from '../../domain/text';
import { useEditor } from '../../hooks/useEditor';
import { useGo } from '../../hooks/useGo';
import { useAppSelector, useRecord } from '../../hooks/useRecords';
import { useSave } from '../../hooks/useSave';
import { useSession } from '../../hooks/useSession';
import type { ScreenProps } from '../../navigation/routes';
import { selectIdeasAbout } from '../../store/ideas/suggestions';
import { selectActiveChildren } from '../../store/people';

const STARTERS = 3;

export function WebThemeScreen({ route: { params } }: ScreenProps<'WebTheme'>): ReactNode {
  const go = useGo();
  const save = useSave();
  const { store } = useSession();
  const children = useAppSelector(selectActiveChildren);
  const isNew = params.id === undefined;
  const interests = uniqBy(
    children.flatMap((child) => child.interests).filter(({ restingSince }) => !restingSince),
    ({ label }) => fold(label),
  );

  function started(web: ProgramWeb): ProgramWeb {
    const childIds = interestsIn(web.theme, children).map(({ childId }) => childId);
    if (childIds.length === 0) return web;
    const ideas = selectIdeasAbout(store.getState(), web.date, web.date, web.theme, childIds);
    return withExperiences(
      web,
      ideas.slice(0, STARTERS).map(({ experience }) => experience),
    );
  }

  const editor = useEditor({
    noun: 'program web',
    schema: programWebSchema,
    saved: useRecord('programWebs', params.id),
    blank: () => blankWeb(params.theme),
    onSave: (web) => save([{ collection: 'programWebs', record: isNew ? started(web) : web }]),
    onSaved: ({ id }) => (isNew ? go.replace('ProgramWeb', { id }) : go.back()),
  });
  const theme = editor.field('theme');

  return (
    <EditorScreen editor={editor} saveLabel={isNew ? 'Start the web' : 'Save'}>
      <Card>
        <TextField label="Theme" hint="It sits in the middle of the web." limit={LIMITS.name} {...theme} />
        {isNew && interests.length > 0 && (
          <ChoiceField
            label="Or start from an interest"
            hint="The web begins with any matching experiences from the library."
            options={interests.map(({ label }) => ({ label, value: label }))}
            value={theme.value}
            onChange={theme.onChange}
          />
        )}
      </Card>
    </EditorScreen>
  );
}
