declare const setTimeZone: (zone: string | undefined) => void;

/** Runs the tests of the enclosing `describe` in another time zone. For `*.test.ts` files. */
export function runInTimeZone(zone: string) {
  beforeAll(() => setTimeZone(zone));
  afterAll(() => setTimeZone(process.env.TZ));
}
