import type {Shop} from '@domain/records';
import {initials} from '@domain/text';
import {html} from './html';
import {beside, gap, rule, sized, stack, type Block} from './layout/blocks';
import {ACCENT} from './layout/styles';
import {aside, figure, text} from './layout/text';
import type {Wording} from './wording';

export interface Heading {
  shop: Pick<Shop, 'name' | 'phone' | 'address'>;
  /** A `data:` URI. With none, the shop's initials stand in its place. */
  logo: string | null;
  /** "Account statement" */
  title: string;
  /** Its period or date. */
  when: string;
  /** A small line under that, on the first page. */
  note?: string;
  /** Whom or what it is about. Every page's foot repeats it. */
  subject?: string;
  /** The shop's closing line, under the last section. */
  lastWords?: string | null;
}

const LOGO = {height: 64, widest: 128};
/** A longer name is set smaller. */
const LONG_NAME = 28;

function emblem({shop, logo}: Heading): Block {
  const {height, widest} = LOGO;
  if (logo)
    return sized(
      widest,
      height,
      html`<img
        alt=""
        src="${logo}"
        style="max-width:${widest}px;max-height:${height}px" />`,
    );
  return sized(
    height,
    height,
    html`<svg width="${height}" height="${height}" viewBox="0 0 64 64">
      <rect width="64" height="64" rx="14" fill="${ACCENT}" />
      <text
        x="32"
        y="41"
        text-anchor="middle"
        font-size="25"
        font-weight="700"
        fill="#FFFFFF">
        ${initials(shop.name)}
      </text>
    </svg>`,
  );
}

/** The top of the first page. */
export function letterhead(heading: Heading, {format, typed}: Wording): Block {
  const {shop, title, when, note} = heading;
  const sender = stack(
    text(typed(shop.name), {
      size: shop.name.length > LONG_NAME ? 'heading' : 'shop',
      bold: true,
    }),
    shop.address !== '' && text(typed(shop.address)),
    figure(format.phone(shop.phone)),
  );
  const about = stack(
    text(title, {size: 'heading', bold: true, align: 'end'}),
    text(when, {size: 'small', bold: true, align: 'end'}),
    note !== undefined && aside(note, 'end'),
  );
  return stack(
    beside(emblem(heading), gap(16), {grow: sender}, gap(16), about),
    gap(14),
    rule(3),
  );
}

/** The top of every later page. */
export function runningHead(
  {shop, title, when}: Heading,
  {format, typed}: Wording,
): Block {
  const sender = stack(
    text(typed(shop.name), {size: 'heading', bold: true}),
    aside(format.phone(shop.phone)),
  );
  const about = stack(
    text(title, {bold: true, align: 'end'}),
    aside(when, 'end'),
  );
  return stack(beside({grow: sender}, gap(16), about), gap(8), rule(2));
}
