import { getApiOrigin } from './api-origin';

afterEach(() => delete process.env.EXPO_PUBLIC_API_URL);

test('an HTTPS address is reduced to its origin', () => {
  process.env.EXPO_PUBLIC_API_URL = 'https://fuel.example/ ';
  expect(getApiOrigin()).toBe('https://fuel.example');
});

test.each(['http://fuel.example', 'fuel.example', ''])('the address %j is refused', (address) => {
  process.env.EXPO_PUBLIC_API_URL = address;
  expect(getApiOrigin).toThrow('EXPO_PUBLIC_API_URL must be an HTTPS origin');
});
