import { storeVerifiers } from './storeVerifiers';

const APP_STORE = {
  APP_STORE_BUNDLE_ID: 'au.example.fairywren',
  APP_STORE_ISSUER_ID: 'issuer-1',
  APP_STORE_KEY_ID: 'KEY1',
  APP_STORE_PRIVATE_KEY: 'key',
  APP_STORE_ENVIRONMENTS: 'Production',
};

test('the release knows the two stores, and never the local one', () => {
  const verifiers = storeVerifiers({ ...APP_STORE, PLAY_PACKAGE_NAME: 'au.example.fairywren' });
  expect([...verifiers.keys()]).toEqual(['appStore', 'googlePlay']);
});

test.each(Object.keys(APP_STORE))('it knows no store without %s', (name) => {
  expect(storeVerifiers({ ...APP_STORE, [name]: '' }).size).toBe(0);
});
