import type { CollectionName } from '@fairywren/common';
import countBy from 'lodash/countBy';
import min from 'lodash/min';
import xor from 'lodash/xor';
import { useEffect, useMemo, useState, type ReactNode } from 'react';

import { Card } from '../../../components/Card';
import { EmptyState } from '../../../components/EmptyState';
import { ChildChooser } from '../../../components/fields/ChildChooser';
import { MultiChoiceField } from '../../../components/fields/ChoiceField';
import { Notice } from '../../../components/Notice';
import { Screen } from '../../../components/Screen';
import { COLLECTIONS } from '../../../domain/collections';
import { formatBytes, PORTFOLIO_LIMIT } from '../../../domain/export/bundle';
import { TOO_LARGE } from '../../../domain/export/failures';
import { audienceOf } from '../../../domain/privacy/families';
import { countOf } from '../../../domain/text';
import { useGo } from '../../../hooks/useGo';
import { useAppSelector, useRecordsState } from '../../../hooks/useRecords';
import { useToday } from '../../../hooks/useToday';
import type { ScreenProps } from '../../../navigation/routes';
import { bundlePortfolio, type Portfolio, type PortfolioOrder } from '../../../pages/portfolio';
import { selectPortfolioRecords } from '../../../store/exports';
import { selectFamilies, selectPageContext } from '../../../store/sharing';
import { LeftOut } from '../Checks';
import { jobFor } from '../jobFor';
import { Questions } from '../Questions';
import { useGate, type Gate } from '../useGate';
import { ExportButton } from './ExportButton';
import { RangeField, type Range } from './RangeField';
import { ChildByline } from '../../../components/ChildByline';

/** The latest portfolio to have been through the privacy gate, and whether it still matches the order. */
function usePortfolio(order: PortfolioOrder | undefined, { known }: Gate): [Portfolio | undefined, boolean] {
  const context = useAppSelector(selectPageContext);
  const inputs = useMemo(() => order && ([order, known, context] as const), [order, known, context]);
  const [made, setMade] = useState<{ inputs: typeof inputs; portfolio: Portfolio }>();
  useEffect(() => {
    let wanted = true;
    if (inputs) void bundlePortfolio(...inputs).then((portfolio) => wanted && setMade({ inputs, portfolio }));
    return () => {
      wanted = false;
    };
  }, [inputs]);
  return [order && made?.portfolio, made?.inputs === inputs];
}

function describe({ files, estimatedBytes }: Portfolio): string {
  const photos = files.filter((file) => 'photo' in file).length;
  return `${countOf(files.length - photos, 'PDF')} and ${countOf(photos, 'photo')}, about ${formatBytes(estimatedBytes)}, in one ZIP for Files or a drive. You can keep working while it is made.`;
}

export function PortfolioScreen({ route: { params } }: ScreenProps<'Portfolio'>): ReactNode {
  const go = useGo();
  const today = useToday();
  const state = useRecordsState();
  const gate = useGate();
  const { children } = gate.known;
  const [childId, setChildId] = useState(params.childId);
  const [chosenRange, setRange] = useState<Range>();
  const [omitted, setOmitted] = useState<CollectionName[]>([]);

  const child = children.find(({ id }) => id === childId);
  const all = useMemo(() => selectPortfolioRecords(state, childId ?? ''), [state, childId]);
  const whole = { from: min([today, ...all.map(({ date }) => date)]) ?? today, to: today };
  const { from, to } = chosenRange ?? whole;
  const inRange = useMemo(() => all.filter(({ date }) => date >= from && date <= to), [all, from, to]);
  const counts = countBy(inRange, 'collection');
  const kinds = Object.keys(counts) as CollectionName[];

  const order = useMemo(() => {
    const family = selectFamilies(state).find((each) => each.children.some(({ id }) => id === child?.id));
    const jobs = inRange.flatMap((filed) => {
      const job = omitted.includes(filed.collection) ? undefined : jobFor(state, filed);
      return job ? { ...job, date: filed.date } : [];
    });
    return child && family && jobs.length > 0
      ? { child, from, to, jobs, audience: audienceOf(family) }
      : undefined;
  }, [state, child, from, to, inRange, omitted]);
  const [portfolio, isCurrent] = usePortfolio(order, gate);
  const isTooLarge = portfolio !== undefined && portfolio.estimatedBytes > PORTFOLIO_LIMIT;
  const isReady = portfolio && isCurrent && !isTooLarge && !gate.waitsOn(portfolio.questions);

  return (
    <Screen footer={<ExportButton bundle={isReady ? portfolio : undefined} />}>
      <Card>
        {params.childId ? (
          <ChildByline childId={params.childId} detail="A portfolio for the family to keep" />
        ) : (
          <ChildChooser
            label="Whose portfolio?"
            single
            options={children}
            value={child ? [child.id] : []}
            onChange={([id]) => setChildId(id)}
          />
        )}
        {child && <RangeField value={{ from, to }} whole={whole} onChange={setRange} />}
        {kinds.length > 0 && (
          <MultiChoiceField
            label="Include"
            options={kinds.map((kind) => ({
              value: kind,
              label: countOf(counts[kind] ?? 0, COLLECTIONS[kind].noun),
            }))}
            value={kinds.filter((kind) => !omitted.includes(kind))}
            onChange={(included) => setOmitted(xor(kinds, included))}
          />
        )}
      </Card>
      {child && !order && from <= to && (
        <EmptyState
          look={{ icon: 'folder-open', hue: 'grey' }}
          title="Nothing to export"
          text={
            kinds.length > 0
              ? 'Choose at least one kind of record.'
              : `${child.firstName} has no records between these dates.`
          }
          action={
            all.length > 0
              ? { label: 'Include everything', onPress: () => [setRange(undefined), setOmitted([])] }
              : { label: 'Write an observation', onPress: () => go.edit('ObservationEditor', { childId }) }
          }
        />
      )}
      {portfolio && (
        <Notice kind={isTooLarge ? 'error' : 'info'} text={isTooLarge ? TOO_LARGE : describe(portfolio)} />
      )}
      <Questions questions={portfolio?.questions ?? []} gate={gate} />
      <LeftOut reasons={portfolio?.leftOut ?? []} />
    </Screen>
  );
}
