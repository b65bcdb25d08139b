import {directionOf} from '@domain/languages';
import {LIMITS} from '@domain/limits';
import {withoutInvisibles} from '@domain/text';
import {Refusal} from '@i18n/refusal';
import {html} from './html';
import {beside, gap, present, stack, type Block} from './layout/blocks';
import {breakPages, type Run} from './layout/breakPages';
import {PAGE, STYLES} from './layout/styles';
import {tableRun, type Table} from './layout/table';
import {aside, text} from './layout/text';
import {letterhead, runningHead, type Heading} from './letterhead';
import type {Wording} from './wording';

/** A document that is ready for the PDF maker. */
export interface Paper {
  html: string;
  /** Its file's name. */
  name: string;
}

/** A block stays on one page. A table goes on over as many as it needs. */
export type Section = Block | Table | false | null;

const WIDTH = PAGE.width - 2 * PAGE.side;
const SECTION_GAP = 16;

function runOf(section: Block | Table): Run {
  if ('rows' in section) return tableRun(section, WIDTH);
  const drawn = section.draw(WIDTH);
  return {strips: [drawn], slice: () => drawn};
}

/** Ends a run with a line, which so never has a page to itself. */
function endingWith(words: string, {strips, slice}: Run): Run {
  const line = stack(
    gap(SECTION_GAP),
    text(words, {tone: 'muted', align: 'center'}),
  ).draw(WIDTH);
  return {
    strips,
    slice(from, to) {
      const part = slice(from, to);
      return to < strips.length
        ? part
        : {
            html: html`${part.html}${line.html}`,
            height: part.height + line.height,
          };
    },
  };
}

function foot(
  {shop, subject}: Heading,
  {t, format}: Wording,
  page: number,
  pages: number,
): Block {
  const names = format.parts(shop.name, format.phone(shop.phone), subject);
  return stack(
    gap(10),
    beside(
      {grow: aside(names)},
      gap(24),
      aside(t('paper.page', {page, pages}), 'end'),
    ),
  );
}

/** Sets sections on numbered A4 pages, under the shop's letterhead. */
export function pagedHtml(
  heading: Heading,
  sections: Section[],
  wording: Wording,
): string {
  const firstHead = letterhead(heading, wording).draw(WIDTH);
  const laterHead = runningHead(heading, wording).draw(WIDTH);
  const widestFoot = foot(
    heading,
    wording,
    LIMITS.pagesInPdf,
    LIMITS.pagesInPdf,
  );
  const aboveFoot = PAGE.height - PAGE.top - widestFoot.draw(WIDTH).height;

  const {lastWords} = heading;
  const runs = present(sections)
    .map(runOf)
    .map((run, at, all) =>
      lastWords && at === all.length - 1
        ? endingWith(wording.typed(lastWords), run)
        : run,
    );
  const pages = breakPages(runs, {
    firstPage: aboveFoot - firstHead.height,
    laterPages: aboveFoot - laterHead.height,
    gap: SECTION_GAP,
  });
  if (pages.length > LIMITS.pagesInPdf)
    throw new Refusal('statements.pdfTooLong');

  const sheets = pages.map(
    (parts, at) =>
      html`<section class="page">
        <div style="min-height:${aboveFoot}px">
          ${(at === 0 ? firstHead : laterHead).html}
          ${parts.map(part => html`<div style="padding-top:${SECTION_GAP}px">${part}</div>`)}
        </div>
        ${foot(heading, wording, at + 1, pages.length).draw(WIDTH).html}
      </section>`,
  );

  const title = withoutInvisibles(
    wording.format.parts(heading.shop.name, heading.title, heading.subject),
  );
  return html`<!doctype html>
    <html lang="${wording.language}" dir="${directionOf(wording.language)}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=${PAGE.width}" />
        <meta
          http-equiv="Content-Security-Policy"
          content="default-src 'none'; img-src data:; style-src 'unsafe-inline'" />
        <title>${title}</title>
        ${STYLES}
      </head>
      <body>
        ${sheets}
      </body>
    </html>`.markup;
}
