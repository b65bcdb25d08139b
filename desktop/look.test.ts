import {readFileSync} from 'node:fs';
import path from 'node:path';

import {colors} from '@/theme/colors';
import {MARK_SHAPES} from '@/theme/mark';

const read = file => readFileSync(path.join(__dirname, file), 'utf8');
const variables = [
  ...read('styles/base.css').matchAll(/--([\w-]+): (#\w+)/g),
].map(found => found.slice(1));

test.each(variables)("the page's %s is the phone's", (name, value) => {
  const [family, shade = 'DEFAULT'] = name.split('-');
  expect(value.toUpperCase()).toBe(colors[family][shade] ?? colors[family]);
});

test("the page's mark is the phone's", () => {
  for (const {fill, d} of MARK_SHAPES)
    expect(read('mark.svg')).toContain(`fill="${fill}" d="${d}"`);
});
