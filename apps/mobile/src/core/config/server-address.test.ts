import { addressProblem } from './server-address';

test.each(['https://tags.example.com', 'http://127.0.0.1:4000', 'http://localhost'])(
  'a release may use %s',
  (url) => {
    expect(addressProblem(url, false)).toBeNull();
  },
);

test.each(['http://tags.example.com', 'http://localhost.example.com'])(
  'only development may use %s',
  (url) => {
    expect(addressProblem(url, false)).toMatch(/not an https address/);
    expect(addressProblem(url, true)).toBeNull();
  },
);

test('a build without an address says so', () => {
  expect(addressProblem('', true)).toMatch(/API_URL/);
});
