import type { ValueChange } from '../notation/valueChanges.ts';
import type { SubstitutionKind } from '../tables.ts';

export const PLAN_FORMATS = [
  'untis-monitor',
  'untis-info',
  'untis-gpu014',
  'indiware-vplan',
  'indiware-mobil',
  'davinci',
  'csv',
] as const;

export type PlanFormat = (typeof PLAN_FORMATS)[number];

/** One row of a plan in any format, before its kind is decided. */
export interface PlanRow {
  classList: string;
  /** A plain date, or undefined if `dateText` is unreadable. */
  date: string | undefined;
  dateText: string;
  periodText: string;
  subject: ValueChange;
  teacher: ValueChange;
  room: ValueChange;
  note: string;
  /** The school's word for the change, such as Entfall. */
  type?: string;
  course?: string;
  movedFrom?: string;
  movedTo?: string;
}

/** What one format's parser returns for a page. */
export interface ParsedRows {
  format: PlanFormat;
  rows: PlanRow[];
  /** The days that the page has a heading for, including those without changes. */
  headingDates: string[];
  /** The page holds only a part of its days. */
  isPartial?: boolean;
}

/** A change to a lesson in the plan's own words. Missing values are empty strings. */
export interface ChangeText {
  kind: SubstitutionKind;
  subject: string;
  originalSubject: string;
  originalTeacher: string;
  course: string;
  room: string;
  teacher: string;
  note: string;
}

export interface PlanEntry extends ChangeText {
  classList: string;
  date: string;
  periods: number[];
}

/** A plan for all classes of a school. */
export interface Plan {
  format: PlanFormat;
  /** The days that the plan covers, in ascending order. */
  dates: string[];
  entries: PlanEntry[];
  /** Rows whose date or period, `value`, is unreadable. */
  skippedRows: { classList: string; value: string }[];
  /** False for a plain list, which cannot tell a day without changes from a day that it does not cover. */
  hasDayHeadings: boolean;
  isPartial: boolean;
}

export interface PageLink {
  href: string;
  /** A `plan` must be readable. A `frame` may hold something else, and a `datedFile` may not exist. */
  role: 'plan' | 'frame' | 'datedFile';
  /** Set if the linked page concerns only these classes. */
  classList?: string;
}

/** A page of a feed: a part of the plan, links to further pages, both or neither. */
export interface PlanPage {
  plan?: Plan;
  links: PageLink[];
}
