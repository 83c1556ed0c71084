import { fillProfileTextSchema } from './fill-profile-entry';

const { litres } = fillProfileTextSchema.shape;

test.each([
  ['60', 60],
  ['9,5', 9.5],
  [' 45.5 L', 45.5],
  ['1 200', 1200],
])('parses %j as %d litres', (text, expected) => {
  expect(litres.parse(text)).toBe(expected);
});

test.each(['', '0', '-5', '2001', 'full'])('rejects %j with the range', (text) => {
  expect(litres.safeParse(text).error.issues[0].message).toBe('Enter 1 to 2000');
});
