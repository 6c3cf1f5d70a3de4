import { hasGap, NO_HISTORY, withLiveMessage, withOlderPage, withPage } from './history';

const seqsIn = ({ messages }) => messages.map(({ seq }) => seq);
const afterHearing = (...seqs) => seqs.map((seq) => ({ seq })).reduce(withLiveMessage, NO_HISTORY);

function aPage(seqs, lastSeq) {
  return { items: seqs.map((seq) => ({ seq })), nextCursor: null, lastSeq, revision: 0 };
}

test('a message heard twice is held once', () => {
  expect(seqsIn(afterHearing(1, 1, 3, 3))).toEqual([1, 3]);
});

test('messages that swapped places are put in order, which closes the gap', () => {
  const history = afterHearing(1, 3, 2);

  expect([seqsIn(history), hasGap(history)]).toEqual([[1, 2, 3], false]);
});

test('a skipped seq is a gap until a page shows that there is nothing to see there', () => {
  const history = afterHearing(1, 3);

  expect([history, withPage(history, aPage([3], 3), 1)].map(hasGap)).toEqual([true, false]);
});

test('a message that arrives while a page is on its way is kept', () => {
  expect(seqsIn(withPage(afterHearing(3), aPage([2, 1], 2), 0))).toEqual([1, 2, 3]);
});

test('an older page that no longer meets the history is dropped', () => {
  expect(seqsIn(withOlderPage(afterHearing(200), aPage([49, 48], 200), 50))).toEqual([200]);
});
