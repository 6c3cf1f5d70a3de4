const realNow = Date.now;

/** Sets the phone's clock for one test. It keeps running from there. */
export function setClock(instant: string) {
  const offset = Date.parse(instant) - realNow();
  Date.now = () => realNow() + offset;
}

afterEach(() => void (Date.now = realNow));

/** Keeps a file's tests clear of the days of the builders' edition, whenever they are run. */
export function startEachTestInJanuary() {
  beforeEach(() => setClock('2027-01-15T12:00:00Z'));
}
