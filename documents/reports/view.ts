/** The one shape of every report in its reader's words. The phone, the desktop page, the PDF and the CSV each draw only this. */
import type {Period} from '@domain/days';
import type {Paisa} from '@domain/money';
import type {MoveFilter} from '@domain/reports/cashFlow';
import type {Column} from '../layout/table';

export type Tone = 'good' | 'bad' | 'late';

export interface Cell {
  text: string;
  /** What a spreadsheet gets, where that is not the text. */
  value?: number | string;
  amount?: Paisa;
  tone?: Tone;
}

/** What a row opens. */
export type Behind =
  | {kind: 'party' | 'item' | 'entry'; id: string}
  | {kind: 'month'; period: Period}
  | {kind: 'moves'; filter: MoveFilter};

export interface ListingRow {
  key: string;
  cells: Cell[];
  behind: Behind | null;
  /** A phone has room for the first cell and the last. These words stand for those between. */
  summary?: string;
  isVoid?: boolean;
}

export interface Listing {
  title: string;
  columns: Column[];
  rows: ListingRow[];
  total?: Cell[];
  /** Its rows have no summary. A phone shows each of their amounts under its column's head. */
  isItemised?: boolean;
}

export interface Bar {
  /** Its length, from 0 to 1. */
  share: number;
  figure: string;
  tone?: Tone;
}

/** Named bars, one under another. */
export interface RankChart {
  kind: 'ranks';
  title: string;
  bars: (Bar & {label: string})[];
}

/** Upright bars along time, one for each name of the legend at each step. */
export interface TimeChart {
  kind: 'time';
  title: string;
  legend: {name: string; tone: Tone}[];
  /** Says what the tallest bar stands for. */
  peak: string;
  steps: {label: string; bars: Bar[]}[];
  /** A few of the steps' labels, spread from the first to the last. */
  ticks: string[];
}

export type Chart = RankChart | TimeChart;

export interface LeadFigure {
  name: string;
  amount: string;
  tone?: Tone;
}

export interface ReportView {
  title: string;
  period: Period;
  /** The period in words. */
  when: string;
  /** What it was narrowed to, such as one wallet. */
  scope?: string;
  figures: LeadFigure[];
  charts: Chart[];
  /** Made when asked for, since a glance at a report needs none of its thousands of rows. */
  listings(): Listing[];
  /** What to say when there is nothing to report. */
  empty: {title: string; message: string} | null;
}
