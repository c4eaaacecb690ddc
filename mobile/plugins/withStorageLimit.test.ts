import withStorageLimit from './withStorageLimit';

const property = (key: string, value: string) => ({ type: 'property', key, value });

async function gradlePropertiesFrom(modResults: unknown[]) {
  const config = withStorageLimit({ name: 'App', slug: 'app' }, { megabytes: 512 });
  const result = await config.mods.android.gradleProperties({ ...config, modResults, modRequest: {} });
  return result.modResults;
}

test('adds the limit beside the other properties', async () => {
  expect(await gradlePropertiesFrom([property('hermesEnabled', 'true')])).toEqual([
    property('hermesEnabled', 'true'),
    property('AsyncStorage_db_size_in_MB', '512'),
  ]);
});

test('replaces a limit that is already there', async () => {
  expect(await gradlePropertiesFrom([property('AsyncStorage_db_size_in_MB', '6')])).toEqual([
    property('AsyncStorage_db_size_in_MB', '512'),
  ]);
});
