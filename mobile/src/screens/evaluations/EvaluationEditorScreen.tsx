import union from 'lodash/union';
import type { ReactNode } from 'react';

import { ObservationLinksField } from './ObservationLinksField';
import { Card } from '../../components/Card';
import { EditorScreen } from '../../components/EditorScreen';
import { DateField } from '../../components/fields/DateField';
import { TagField } from '../../components/fields/TagField';
import { TextField } from '../../components/fields/TextField';
import { Header } from '../../components/Header';
import { Grid } from '../../components/Stack';
import {
  blankEvaluation,
  evaluationSchema,
  isInPeriod,
  type Evaluation,
} from '../../domain/records/evaluation';
import { LIMITS } from '../../domain/records/fields';
import type { Observation } from '../../domain/records/observation';
import { frameworkFor } from '../../domain/tags';
import { useEditor } from '../../hooks/useEditor';
import { useGo } from '../../hooks/useGo';
import { useAppSelector, useRecord } from '../../hooks/useRecords';
import { useSave } from '../../hooks/useSave';
import type { ScreenProps } from '../../navigation/routes';
import { selectObservationsOf } from '../../store/people';

export function EvaluationEditorScreen({ route: { params } }: ScreenProps<'EvaluationEditor'>): ReactNode {
  const go = useGo();
  const save = useSave();
  const saved = useRecord('evaluations', params.id);
  const child = useRecord('children', params.childId);
  const source = useRecord('observations', params.observationId);
  const observations = useAppSelector((state) => selectObservationsOf(state, params.childId));

  /** Narrowing the period lets go of the observations that fall outside it. */
  const linkedIn = (evaluation: Evaluation): Observation[] =>
    observations.filter(
      ({ id, date }) => isInPeriod(date, evaluation) && evaluation.observationIds.includes(id),
    );

  const editor = useEditor({
    noun: 'evaluation',
    schema: evaluationSchema,
    saved,
    blank: () => blankEvaluation(params.childId, source),
    onSave: (record) =>
      save(
        [
          {
            collection: 'evaluations',
            record: { ...record, observationIds: linkedIn(record).map(({ id }) => id) },
          },
        ],
        { message: 'Evaluation saved' },
      ),
    onSaved: ({ id }) => (saved ? go.back() : go.replace('Evaluation', { id })),
  });
  const { values, field, set } = editor;

  /** A newly linked observation brings its outcomes with it. */
  function link(observationIds: string[]): void {
    const added = observations.filter(
      ({ id }) => observationIds.includes(id) && !values.observationIds.includes(id),
    );
    set('tagIds', union(values.tagIds, ...added.map(({ tagIds }) => tagIds)));
    set('observationIds', observationIds);
  }

  return (
    <EditorScreen editor={editor}>
      <Header title={child && `Evaluating ${child.firstName}’s learning`} />
      <Card title="What you saw">
        <Grid columns={2}>
          <DateField label="Period start" {...field('periodStart')} />
          <DateField label="Period end" {...field('periodEnd')} />
        </Grid>
        <ObservationLinksField
          options={observations.filter(({ date }) => isInPeriod(date, values))}
          linked={linkedIn(values)}
          onChange={link}
        />
      </Card>
      <Card title="What it means">
        <TextField
          label="Analysis of learning"
          placeholder="What is growing, and how do you know?"
          lines={5}
          limit={LIMITS.story}
          {...field('analysis')}
        />
        <TagField
          label="Outcomes reached"
          frameworkId={child && frameworkFor(child, values.periodEnd)}
          {...field('tagIds')}
        />
        <TextField
          label="Next steps"
          hint="These wait for you under Follow up in Planning."
          lines={3}
          limit={LIMITS.note}
          {...field('nextSteps')}
        />
      </Card>
    </EditorScreen>
  );
}
