import {checkedServerUrl} from './serverUrl';

test('a release build talks to an HTTPS server', () => {
  expect(checkedServerUrl('https://books.example', {debug: false})).toBe(
    'https://books.example',
  );
});

test('a release build refuses to send the books in clear', () => {
  expect(() =>
    checkedServerUrl('http://books.example', {debug: false}),
  ).toThrow('must start with https://');
});

test("a debug build may talk to the developer's own server", () => {
  expect(checkedServerUrl('http://127.0.0.1:3000', {debug: true})).toBe(
    'http://127.0.0.1:3000',
  );
});

test('a build with no server says which file to make', () => {
  expect(() => checkedServerUrl(undefined, {debug: true})).toThrow(
    '.env.example',
  );
});
