import fc from 'fast-check';

import { assertProperty } from '../test/support/property';
import { cleanText, foldText } from './text';

test.each([
  ['  Acacia\r\n\tMotors ', 'Acacia Motors'],
  ['Engen\u202e\u0000 North\u200b', 'Engen North'],
  ["Tom's Place & Café (N1) #2", "Tom's Place & Café (N1) #2"],
])('cleanText(%j) is %j', (text, expected) => {
  expect(cleanText(text)).toBe(expected);
});

test('cleaning is idempotent, so the server stores what the form validated', () => {
  assertProperty(
    fc.property(fc.string({ unit: 'binary' }), (text) => {
      expect(cleanText(cleanText(text))).toBe(cleanText(text));
    }),
  );
});

test.each([
  ['Betty’s Bay', 'bettys bay'],
  ['HOËVELD-Motors', 'hoeveld motors'],
  ['B.P. (N1)', 'bp n1'],
])('foldText(%j) is %j', (text, expected) => {
  expect(foldText(text)).toBe(expected);
});
