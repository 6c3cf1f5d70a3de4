import { expect, test } from 'vitest';
import { plainText } from './plain-text.ts';

test.each([
  ['<h1>Ports</h1><p>Rail &amp; <b>road</b></p>', 'Ports\n\nRail & road'],
  ['First<br>Second\n\nThird', 'First\nSecond\n\nThird'],
  ['<ul><li>Rail</li><li>Road</li></ul>', '• Rail\n• Road'],
  ['<a href="https://example.com">Slides</a>', 'Slides (https://example.com)'],
  ['Hello<script>alert(1)</script>', 'Hello'],
  ['<b>See</b> <https://example.com> and x <- 1', 'See <https://example.com> and x <- 1'],
])('the HTML %j becomes %j', (html, text) => {
  expect(plainText(html)).toBe(text);
});

test.each(['Escaping <div> soup', 'vector<int> in practice', 'R&D; Q&A; drinks', 'a < b > c'])(
  'the text %j is left alone',
  (text) => {
    expect(plainText(text)).toBe(text);
  },
);
