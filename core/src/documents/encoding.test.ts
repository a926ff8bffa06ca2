import { decodeDocument, encodeDocument } from './encoding';

it('encodes timestamp fields as dates and omits the id', () => {
  const document = { id: 'id', startAt: 1000, boostedUntil: null, capacity: 2 };

  expect(encodeDocument(document)).toEqual({ startAt: new Date(1000), boostedUntil: null, capacity: 2 });
});

it('decodes timestamps as milliseconds and adds the id', () => {
  const data = { startAt: { toMillis: () => 1000 }, boostedUntil: null, lat: 2 };

  expect(decodeDocument('id', data)).toEqual({ id: 'id', startAt: 1000, boostedUntil: null, lat: 2 });
});
