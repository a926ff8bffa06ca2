import { splitAtWebLinks } from './webLinks';

function getUrls(text) {
  return splitAtWebLinks(text).flatMap(({ url }) => url ?? []);
}

it.each([
  ['Book at https://example.com/boat?day=2.', ['https://example.com/boat?day=2']],
  ['(see http://example.com:8080/map)', ['http://example.com:8080/map']],
  ['Www.example.com', ['https://Www.example.com']],
  ['Https://example.com/A', ['Https://example.com/A']],
  ['https://example.com/Roatán\nhttps://example.org', ['https://example.com/Roatán', 'https://example.org']],
])('finds the links in %j', (text, expectedUrls) => {
  expect(getUrls(text)).toEqual(expectedUrls);
});

it.each([
  'Great dive.So cold',
  'www.jonas@example.com',
  'mailto:jonas@example.com',
  'ftp://example.com',
  'file:///example.com',
  'javascript:alert(1)',
  'reefcall://site/1',
  'https://',
])('leaves %j as text', (text) => {
  expect(getUrls(text)).toEqual([]);
});

it.each([
  ['a user name', 'https://example.com@example.org'],
  ['a Cyrillic letter', 'https://ex\u0430mple.com'],
  ['a right-to-left override', '\u202E https://example.org/moc.elpmaxe'],
])('makes no link when %s disguises the host', (_disguise, text) => {
  expect(getUrls(text)).toEqual([]);
});

it('keeps every character of the text', () => {
  const text = ' 🐙 [Boat](https://example.com) <b>at</b> 08:00\r\n\nwww.example.org, مرحبا ';

  const segmentTexts = splitAtWebLinks(text).map((segment) => segment.text);

  expect(segmentTexts.join('')).toBe(text);
});
