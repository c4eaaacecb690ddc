import { readdirSync, readFileSync } from 'node:fs';

import { GUIDE } from '.';

test('every label that the Guide quotes is on a screen', () => {
  const source = readdirSync('mobile/src', { recursive: true })
    .filter((file) => /\.tsx?$/.test(file) && !/guide|\.test\./.test(file))
    .map((file) => readFileSync(`mobile/src/${file}`, 'utf8'))
    .join('\n');
  const quoted = JSON.stringify(GUIDE).match(/(?<=“).+?(?=”)/g);
  const isLabel = (words) =>
    [`'${words}'`, `"${words}"`, ` ${words}\n`, `>${words}<`].some((form) => source.includes(form));
  expect(quoted.length).toBeGreaterThan(50);
  expect(quoted.filter((words) => !isLabel(words))).toEqual([]);
});
