import type { Cleared } from '../../domain/privacy/cleared';
import type { Creation } from '../../domain/records/creation';
import { summarise } from '../../domain/summary';
import { layOutFeedImage } from '../creations/feedImage';
import type { PageContext } from '../job';
import type { Page } from '../page';

/** Any record's photos and a few words, drawn as a story's feed image is. */
export function momentImage(cleared: Cleared, title: string, text: string, context: PageContext): Page {
  const { date = '', childIds, photoIds } = summarise(cleared);
  const crop = { x: 0.5, y: 0.45, zoom: 1 };
  const photos = photoIds.map((photoId) => ({ photoId, caption: '', crop, rotation: 0 as const }));
  const record: Creation = {
    id: cleared.record.id,
    kind: 'story',
    templateId: 'story-moment',
    themeId: 'gumLeaf',
    paper: 'A4',
    status: 'final',
    title,
    date,
    childIds,
    blocks: [{ id: 'moment', role: 'text', text, photos }],
    tagIds: [],
    sources: [],
    recipients: [],
  };
  return layOutFeedImage({ ...cleared, collection: 'creations', record }, context);
}
