const EXCERPT_LENGTH = 80;
const MOST_LISTED = 5;

export function oneLine(text: string): string {
  return text.replace(/\s+/g, ' ').trim();
}

export function excerpt(text: string): string {
  const start = oneLine(text.slice(0, EXCERPT_LENGTH));
  return text.length > EXCERPT_LENGTH ? `${start}…` : start;
}

export function quoted(text: string): string {
  return `“${excerpt(text)}”`;
}

export function quotedList(texts: string[]): string {
  const listed = texts.slice(0, MOST_LISTED).map(quoted);
  if (texts.length > MOST_LISTED) listed.push('others');
  return new Intl.ListFormat('en-GB').format(listed);
}

/** "1 session", "1,350 sessions" */
export function countOf(count: number, noun: string): string {
  return `${count.toLocaleString('en')} ${noun}${count === 1 ? '' : 's'}`;
}
