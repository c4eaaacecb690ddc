import countBy from 'lodash/countBy';
import difference from 'lodash/difference';
import min from 'lodash/min';
import sortBy from 'lodash/sortBy';
import union from 'lodash/union';
import { useMemo, useState, type ReactNode } from 'react';

import { ExportButton } from './ExportButton';
import { RangeField, type Range } from './RangeField';
import { usePortfolio } from './usePortfolio';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { ChildByline } from '../../../components/ChildByline';
import { EmptyState } from '../../../components/EmptyState';
import { ChildChooser } from '../../../components/fields/ChildChooser';
import { MultiChoiceField } from '../../../components/fields/ChoiceField';
import { Notice } from '../../../components/Notice';
import { Screen } from '../../../components/Screen';
import { Inline, Stack } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { COLLECTIONS } from '../../../domain/collections';
import { formatBytes, photoIdsIn, PORTFOLIO_LIMIT } from '../../../domain/export/bundle';
import { TOO_LARGE } from '../../../domain/export/failures';
import type { Child } from '../../../domain/records/child';
import { countOf } from '../../../domain/text';
import { useGo } from '../../../hooks/useGo';
import { useAppSelector, useRecordsState } from '../../../hooks/useRecords';
import { useToday } from '../../../hooks/useToday';
import type { ScreenProps } from '../../../navigation/routes';
import type { Portfolio } from '../../../pages/portfolio';
import { selectPortfolioRecords, type PortfolioRecord } from '../../../store/exports';
import { selectChildren } from '../../../store/people';
import { LeftOut } from '../LeftOut';
import { Questions } from '../Questions';
import { useGate } from '../useGate';
import { WhoIsMarked } from '../WhoIsMarked';

const DRAFT = 'draft';

/** The noun that it is counted and chosen under. */
function kindOf({ collection, record }: PortfolioRecord): string {
  return 'status' in record && record.status === 'draft' ? DRAFT : COLLECTIONS[collection].noun;
}

function describe(portfolio: Portfolio): string {
  const photos = photoIdsIn(portfolio).length;
  const contents = `${countOf(portfolio.files.length - photos, 'PDF')} and ${countOf(photos, 'photo')}`;
  return `${contents}, about ${formatBytes(portfolio.estimatedBytes)}`;
}

function ChildPortfolio({ child, onChangeChild }: { child: Child; onChangeChild: () => void }): ReactNode {
  const go = useGo();
  const today = useToday();
  const state = useRecordsState();
  const gate = useGate();
  const [chosenRange, setRange] = useState<Range>();
  const [omitted, setOmitted] = useState([DRAFT]);

  const all = useMemo(() => selectPortfolioRecords(state, child.id), [state, child.id]);
  const whole = { from: min([today, ...all.map(({ date }) => date)]) ?? today, to: today };
  const { from, to } = chosenRange ?? whole;
  const inRange = useMemo(() => all.filter(({ date }) => date >= from && date <= to), [all, from, to]);
  const included = useMemo(
    () => inRange.filter((each) => !omitted.includes(kindOf(each))),
    [inRange, omitted],
  );
  const counts = countBy(inRange, kindOf);
  const kinds = sortBy(Object.keys(counts), (kind) => kind === DRAFT);

  const { portfolio, preparing } = usePortfolio(child.id, { from, to }, included, gate.known);
  const isTooLarge = portfolio !== undefined && portfolio.estimatedBytes > PORTFOLIO_LIMIT;
  const isWaiting = gate.waitsOn(portfolio?.questions ?? []);
  const isReady = !preparing && !isTooLarge && !isWaiting;

  return (
    <Screen
      footer={
        <>
          {isTooLarge && <Notice kind="error" text={TOO_LARGE} />}
          {portfolio && !isTooLarge && (
            <Text variant="detail" tone={isWaiting ? 'amber' : 'muted'} centred>
              {isWaiting
                ? `Scroll down to answer ${countOf(portfolio.questions.length, 'question')} first`
                : describe(portfolio)}
            </Text>
          )}
          <ExportButton bundle={isReady ? portfolio : undefined} preparing={preparing} />
        </>
      }
    >
      <Card>
        <Inline>
          <Stack grow>
            <ChildByline childId={child.id} detail="For the family to keep" />
          </Stack>
          <Button label="Change" name="Change child" variant="plain" small onPress={onChangeChild} />
        </Inline>
        <RangeField value={{ from, to }} whole={whole} onChange={setRange} />
        {kinds.length > 0 && (
          <MultiChoiceField
            label="Include"
            options={kinds.map((kind) => ({ value: kind, label: countOf(counts[kind] ?? 0, kind) }))}
            value={difference(kinds, omitted)}
            onChange={(ticked) => setOmitted(difference(union(omitted, kinds), ticked))}
          />
        )}
      </Card>
      {included.length === 0 && from <= to && (
        <EmptyState
          look={{ icon: 'folder-open', hue: 'grey' }}
          title="Nothing to export"
          text={
            kinds.length > 0
              ? 'Choose at least one kind of record.'
              : `${child.firstName} has no records between these dates.`
          }
          action={
            all.some(({ date }) => date <= today)
              ? { label: 'Include everything', onPress: () => [setRange(undefined), setOmitted([])] }
              : {
                  label: 'Write an observation',
                  onPress: () => go.edit('ObservationEditor', { childId: child.id }),
                }
          }
        />
      )}
      {portfolio && !isTooLarge && (
        <>
          <Questions questions={portfolio.questions} gate={gate} />
          <WhoIsMarked photoIds={photoIdsIn(portfolio)} gate={gate} />
          <LeftOut account={portfolio} gate={gate} />
        </>
      )}
      {gate.sheet}
    </Screen>
  );
}

export function PortfolioScreen({ route: { params } }: ScreenProps<'Portfolio'>): ReactNode {
  const children = useAppSelector(selectChildren);
  const [childId, setChildId] = useState(params.childId);
  const child = children.find(({ id }) => id === childId);
  if (child) return <ChildPortfolio child={child} onChangeChild={() => setChildId(undefined)} />;

  const archived = children.filter(({ active }) => !active);
  const choice = { single: true, value: [], onChange: ([id]: string[]): void => setChildId(id) };
  return (
    <Screen>
      <Card>
        <ChildChooser {...choice} label="Whose portfolio?" />
        {archived.length > 0 && <ChildChooser {...choice} label="Archived children" options={archived} />}
      </Card>
    </Screen>
  );
}
