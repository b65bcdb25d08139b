import {isLoopback} from './relay';

test.each([
  ['127.0.0.1:9100', true],
  ['192.0.2.1:9100', false],
  ['127.0.0.1.example:9100', false],
  [':9100', false],
])('whether the preview may print to "%s" is %s', (address, allowed) => {
  expect(isLoopback(address)).toBe(allowed);
});
