import fc from 'fast-check';

import {tidyPdfName} from './pdfName';

test.each([
  'Statement - Ali & Sons - 2026-12-31.pdf',
  'طارق بھائی.pdf',
  'शर्मा किराना.pdf',
  'রহিম মিয়া.pdf',
])('a customer receives %s under that very name', name => {
  expect(tidyPdfName(name)).toBe(name);
});

test("a party's name can't put a PDF in another folder", () => {
  expect(tidyPdfName('../Ali s/o Akbar [old].pdf')).toBe(
    'Ali s o Akbar old.pdf',
  );
});

test('a long name keeps its date', () => {
  expect(tidyPdfName(`${'क'.repeat(80)} 2026-12-31.pdf`)).toMatch(
    /^क+…क+ 2026-12-31\.pdf$/,
  );
});

test('a name of signs alone still gives a named file', () => {
  expect(tidyPdfName('???.pdf')).toBe('Jamabaki.pdf');
});

test("any name fits in a phone's file system", () => {
  fc.assert(
    fc.property(
      fc.string({unit: 'grapheme', minLength: 100, maxLength: 300}),
      name => {
        expect(Buffer.byteLength(tidyPdfName(name))).toBeLessThanOrEqual(255);
      },
    ),
  );
});
