import { demoRecords } from '.';
import { BUILT_IN_TAGS } from '../../../mobile/src/content/frameworks';
import { COLLECTIONS } from '../../../mobile/src/domain/collections';
import { weekdayOf } from '../../../mobile/src/domain/dates';

describe.each(['2026-01-05', '2026-04-01', '2026-10-04', '2024-02-29'])('the demo service on %s', (today) => {
  const records = demoRecords(today);
  const all = (name) => records.filter(({ collection }) => collection === name).map(({ record }) => record);

  test('holds only valid records, the same on every device', () => {
    for (const { collection, record } of records)
      expect(COLLECTIONS[collection].schema.parse(record)).toEqual(record);
    expect(demoRecords(today)).toEqual(records);
  });

  test('links only to things that exist', () => {
    const ids = new Set(BUILT_IN_TAGS.map(({ id }) => id));
    const links = [];
    JSON.stringify(records, (key, value) => {
      if (key === 'id') ids.add(value);
      if (/^(child|photo|plan|observation|source|focus|tag|parent)Ids?$/.test(key)) links.push(value ?? []);
      return value;
    });
    expect(links.flat().filter((id) => !ids.has(id))).toEqual([]);
  });

  test('records children only on their usual days, and nothing yet for today', () => {
    for (const { childId, date } of [...all('observations'), ...all('dailyRecords')]) {
      expect(all('children').find(({ id }) => id === childId).usualDays).toContain(weekdayOf(date));
      expect(date < today).toBe(true);
    }
  });
});
