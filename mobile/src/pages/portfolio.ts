import chunk from 'lodash/chunk';
import compact from 'lodash/compact';
import sortBy from 'lodash/sortBy';
import sumBy from 'lodash/sumBy';
import uniqBy from 'lodash/uniqBy';
import upperFirst from 'lodash/upperFirst';

import { accountOf, copyFor, type Account } from './copy';
import type { PageContext, ShareJob } from './job';
import type { Page } from './page';
import { fullName } from '../domain/children';
import { COLLECTIONS } from '../domain/collections';
import type { Day } from '../domain/dates';
import { breathe } from '../domain/export/breathe';
import { PORTFOLIO_LIMIT, type Bundle, type BundleFile } from '../domain/export/bundle';
import { createNamer, safeName } from '../domain/export/fileNames';
import { withoutPhotos, type Audience, type Known } from '../domain/privacy/cleared';
import type { Child } from '../domain/records/child';
import type { Photo } from '../domain/records/photo';
import { summarise } from '../domain/summary';

/** On the low side, so that only a portfolio that is sure to be too large is refused unmade. */
const BYTES_IN_A_PDF = 12_000;
const RECORDS_IN_A_BREATH = 20;

type PortfolioOrder = { child: Child; from: Day; to: Day; audience: Audience; jobs: ShareJob[] };
export type Portfolio = Bundle<Page[]> & Account;

/** One PDF for each record, and each photo once, as the privacy gate clears them. No page is laid out yet. */
export async function bundlePortfolio(
  order: PortfolioOrder,
  known: Known,
  context: PageContext,
  signal?: AbortSignal,
): Promise<Portfolio | undefined> {
  const { child, from, to, audience, jobs } = order;
  const unique = createNamer();
  const accounts: Account[] = [];
  const pdfs: BundleFile<Page[]>[] = [];
  const uses: { name: string; photo: Photo }[] = [];

  function add(job: ShareJob): void {
    const { name, cleared, leftOut, questions } = copyFor(job, audience, known, context);
    const [main] = cleared;
    accounts.push({ leftOut, questions });
    if (!main) return;
    const pages = (missingIds: string[]): Page[] =>
      copyFor(job, audience, withoutPhotos(known, missingIds), context).pages();
    pdfs.push({ path: `${unique(`${upperFirst(COLLECTIONS[main.collection].noun)}s/${name}`)}.pdf`, pages });
    const photos = compact(cleared.flatMap((each) => summarise(each).photoIds.map((id) => each.photos[id])));
    uses.push(...photos.map((photo) => ({ name, photo })));
  }

  for (const some of chunk(sortBy(jobs, 'date'), RECORDS_IN_A_BREATH)) {
    some.forEach(add);
    await breathe();
    if (signal?.aborted) return undefined;
  }

  const loose = uniqBy(uses, ({ photo }) => photo.id);
  return {
    title: `${child.firstName}’s portfolio`,
    name: safeName(`${from} to ${to} Portfolio - ${fullName(child)}`),
    files: [...pdfs, ...loose.map(({ name, photo }) => ({ path: `${unique(`Photos/${name}`)}.jpg`, photo }))],
    // A photo counts once on its own, and again inside each PDF that shows it.
    estimatedBytes: pdfs.length * BYTES_IN_A_PDF + sumBy([...uses, ...loose], ({ photo }) => photo.bytes),
    limit: PORTFOLIO_LIMIT,
    ...accountOf(accounts),
  };
}
