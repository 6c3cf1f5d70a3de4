import { compile } from 'html-to-text';

const TAGS =
  'a|b|blockquote|body|br|center|code|dd|div|dl|dt|em|font|h[1-6]|head|hr|html|html-blob|i|iframe|img|li|ol|p|pre|quote|s|script|small|span|strong|style|sub|sup|table|tbody|td|th|thead|tr|u|ul';

// A talk can be about "<div> soup" or "vector<int>", so a lone opening tag proves nothing.
const SIGN_OF_HTML = new RegExp(
  `</(${TAGS})>|<(br|p|li|hr) ?/?>|<img |&(#x?[\\da-f]+|[a-z]+);`,
  'i',
);
const BRACKET_OF_NO_TAG = new RegExp(`<(?!/?(${TAGS})[\\s/>]|!--)`, 'gi');

const convert = compile({
  wordwrap: false,
  // Descriptions mix tags with plain paragraphs.
  preserveNewlines: true,
  limits: { maxDepth: 100 },
  selectors: [
    { selector: 'a', options: { hideLinkHrefIfSameAsText: true, linkBrackets: ['(', ')'] } },
    { selector: 'img', format: 'skip' },
    { selector: 'ul', options: { itemPrefix: '• ' } },
    { selector: 'table', format: 'dataTable', options: { uppercaseHeaderCells: false } },
    ...[1, 2, 3, 4, 5, 6].map((level) => ({
      selector: `h${level}`,
      options: { uppercase: false },
    })),
  ],
});

export function plainText(text: string): string {
  if (!SIGN_OF_HTML.test(text)) return text;
  return convert(text.replace(BRACKET_OF_NO_TAG, '&lt;'))
    .replaceAll('\u00A0', ' ')
    .replace(/\n{3,}/g, '\n\n');
}
