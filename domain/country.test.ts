import { isInSouthAfrica } from './country';

describe('isInSouthAfrica', () => {
  test.each([
    ['Johannesburg', -26.2041, 28.0473],
    ['a pier in Cape Town harbour', -33.9036, 18.4356],
    ['Cape Agulhas', -34.8286, 20.0092],
    ['Alexander Bay, beside Namibia', -28.5965, 16.4856],
    ['the South African side of Beitbridge', -22.2345, 29.9853],
    ['Ficksburg, beside Lesotho', -28.8736, 27.8781],
    ['Komatipoort, beside Mozambique', -25.4332, 31.9548],
  ])('accepts %s', (_name, lat, lng) => {
    expect(isInSouthAfrica({ lat, lng })).toBe(true);
  });

  test.each([
    ['Maseru, Lesotho', -29.3151, 27.4869],
    ['Maputsoe, Lesotho, across the river from Ficksburg', -28.8866, 27.8992],
    ['Mbabane, Eswatini', -26.3054, 31.1367],
    ['Gaborone, Botswana', -24.6282, 25.9231],
    ['Beitbridge, Zimbabwe', -22.2036, 29.9916],
    ['Noordoewer, Namibia', -28.7186, 17.6189],
    ['the open sea', -35.5, 18],
    ['(0, 0)', 0, 0],
    ['Johannesburg with lat and lng swapped', 28.0473, -26.2041],
  ])('rejects %s', (_name, lat, lng) => {
    expect(isInSouthAfrica({ lat, lng })).toBe(false);
  });
});
