import fc from 'fast-check';

import { buildStation } from '../test/support/builders';
import { assertProperty } from '../test/support/property';
import { findDuplicateStation } from './duplicate-station';

/** `existing` and `candidate` are a name, or "name|brand". */
function isDuplicate(existing, candidate, distanceKm = 0.05) {
  const parseStation = (text, offsetKm) => {
    const [name, brand = null] = text.split('|');
    return buildStation({ name, brand, distanceKm: offsetKm });
  };
  return Boolean(
    findDuplicateStation(parseStation(candidate, distanceKm), [parseStation(existing, 0)]),
  );
}

test.each([
  ['Engen', 'ENGEN'],
  ['Engen', 'Engen Acacia Service Station'],
  ['Hoëveld Motors', 'Hoeveld Garage'],
  ['Zenex', 'Zennex'],
  ['Caltex', 'Astron Energy'],
  ['Total', 'TotalEnergies'],
  ['Acacia Motors|Engen', 'Engen'],
  ['B.P. Main Road', 'BP'],
  ["Tom's Place", 'Toms Place'],
  ['Quick Stop', 'Quickstop'],
  ['Engen N1 North', 'Engen N1 N'],
])('%j and %j are duplicates', (existing, candidate) => {
  expect(isDuplicate(existing, candidate)).toBe(true);
});

test.each([
  ['Shell Main Road', 'BP Main Road'],
  ['Main Road|Shell', 'Main Road|BP'],
  ['Main Road|Zenex', 'Main Road|Viva'],
  ['Engen 1 Stop North', 'Engen 1 Stop South'],
  ['Engen N1 N', 'Engen N1 S'],
  ['Acacia Service Station', 'Protea Service Station'],
  ['Engen R101', 'Engen R102'],
])('%j and %j are different stations', (existing, candidate) => {
  expect(isDuplicate(existing, candidate)).toBe(false);
});

test.each([
  [0.099, true],
  [0.101, false],
])('the same name %d km away is a duplicate: %s', (distanceKm, expected) => {
  expect(isDuplicate('Engen', 'Engen', distanceKm)).toBe(expected);
});

test.each([
  [0.029, true],
  [0.031, false],
])('a name of only filler words %d km away is a duplicate: %s', (distanceKm, expected) => {
  expect(isDuplicate('Acacia Motors', 'Filling Station', distanceKm)).toBe(expected);
});

const arbitraryName = fc
  .array(
    fc.constantFrom('Engen', 'Shell', 'Caltex', 'Acacia', 'Akacia', 'N1', 'North', 'S', 'Garage'),
    {
      minLength: 1,
      maxLength: 3,
    },
  )
  .map((words) => words.join(' '));

test('the result does not depend on which station came first', () => {
  assertProperty(
    fc.property(arbitraryName, arbitraryName, (a, b) => {
      expect(isDuplicate(a, b)).toBe(isDuplicate(b, a));
    }),
  );
});

test('case, accents, punctuation and filler words never change the result', () => {
  assertProperty(
    fc.property(arbitraryName, arbitraryName, (a, b) => {
      const variant = `${b.toUpperCase().replaceAll('E', 'Ë').replaceAll(' ', ' - ')} Vulstasie!`;
      expect(isDuplicate(a, variant)).toBe(isDuplicate(a, b));
    }),
  );
});
