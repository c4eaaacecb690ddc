import fc from 'fast-check';

import { layOutDocument, type DocumentPart } from './layOutDocument';
import { anyPhotoId, sizeFromId, typedName, typedText } from '../../../../test/pages/arbitraries';
import { CONTEXT } from '../../../../test/pages/fixtures';
import { faultsOf, lostFrom, textOf } from '../../../../test/pages/inspect';

const layOut = (...parts: DocumentPart[]) =>
  layOutDocument({ title: 'Report', parts }, CONTEXT).map((page) => textOf([page]));

test('a long table repeats its column titles on every numbered page', () => {
  const rows = [...Array(60).keys()].map((index) => [`Row ${index}`, 'Lunch']);
  const pages = layOut({ kind: 'table', columns: [{ title: 'Time' }, { title: 'What' }], rows });
  expect(pages).toEqual(
    [1, 2, 3].map((number) => expect.stringMatching(`Time What Row.*Page ${number} of 3`)),
  );
});

test('an empty part takes its heading with it, and makes no blank page', () => {
  const pages = layOut(
    { kind: 'paragraph', heading: 'Unwanted', text: ' ' },
    { kind: 'facts', facts: [{ label: 'Unwanted', value: '' }] },
    { kind: 'pageBreak' },
    { kind: 'table', columns: [{ title: 'Unwanted' }], rows: [] },
    { kind: 'photos', heading: 'Unwanted', photos: [] },
    { kind: 'pageBreak' },
    { kind: 'list', items: ['Hats'] },
  );
  expect(pages).toEqual([expect.not.stringContaining('Unwanted'), expect.stringMatching(/^Hats/)]);
});

test('any document stays on its pages, overlaps nothing and loses no word', () => {
  const content = fc.record({
    title: typedText(200),
    orientation: fc.constantFrom('portrait', 'landscape'),
    entries: fc.array(fc.record({ label: typedName, value: typedText(2000), photoId: anyPhotoId }), {
      maxLength: 10,
    }),
    choice: fc.nat(6),
  });
  const property = fc.property(content, ({ title, orientation, entries, choice }) => {
    const [labels, values] = [entries.map(({ label }) => label), entries.map(({ value }) => value)];
    const photos = entries.map(({ photoId, label }) => ({
      photo: { id: photoId, ...sizeFromId(photoId) },
      caption: label,
    }));
    const choices: [DocumentPart, string[]][] = [
      [{ kind: 'paragraph', text: values.join('\n') }, values],
      [{ kind: 'facts', facts: entries }, values],
      [{ kind: 'list', items: values }, values],
      [
        {
          kind: 'table',
          columns: [{ title: 'Who' }, { title: 'What', share: 3 }],
          rows: entries.map(({ label, value }) => [label, value]),
        },
        [...labels, ...values],
      ],
      [{ kind: 'tags', tags: labels }, labels],
      [{ kind: 'photos', photos }, labels],
      [{ kind: 'bars', bars: labels.map((label, value) => ({ label, value })) }, labels],
    ];
    const chosen = choices.slice(choice, choice + 1);
    const pages = layOutDocument({ title, orientation, parts: chosen.map(([part]) => part) }, CONTEXT);
    expect(faultsOf(pages)).toEqual([]);
    expect(lostFrom(pages, [title, ...chosen.flatMap(([, typed]) => typed)])).toEqual([]);
  });
  fc.assert(property, { seed: 2027 });
});
