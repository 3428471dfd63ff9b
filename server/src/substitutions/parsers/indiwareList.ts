import type { CheerioAPI } from 'cheerio';
import { z } from 'zod';
import { readCourse } from '../notation/classNames.ts';
import { parsePlanDate } from '../notation/dates.ts';
import { readHtmlTables } from './htmlTables.ts';
import { addOriginalsFromInfo } from './indiwareInfo.ts';
import { defineChangeSchema, defineListSchema, parseXml, xmlTextSchema } from './indiwareXml.ts';
import type { ParsedRows } from './types.ts';

const HTML_LAYOUT = { headingSelector: '.vpfuerdatum', tableSelector: 'table' };

const actionSchema = z.object({
  klasse: xmlTextSchema,
  stunde: xmlTextSchema,
  fach: defineChangeSchema('fageaendert'),
  lehrer: defineChangeSchema('legeaendert'),
  raum: defineChangeSchema('rageaendert'),
  info: xmlTextSchema,
});

const documentSchema = z.object({
  vp: z
    .object({
      kopf: defineListSchema(z.object({ titel: xmlTextSchema })),
      haupt: defineListSchema(z.object({ aktion: defineListSchema(actionSchema) })),
    })
    // Days are paired by position, so a missing element would shift entries to another date.
    .refine(({ kopf, haupt }) => kopf.length > 0 && (haupt.length === 0 || haupt.length === kopf.length)),
});

export function parseIndiwareList(text: string, referenceDate: string): ParsedRows | undefined {
  if (!/<vp[\s>]/.test(text)) {
    return undefined;
  }
  const { kopf: headers, haupt: days } = parseXml(text, documentSchema).vp;
  const rows = headers.flatMap(({ titel: dateText }, dayIndex) =>
    (days[dayIndex]?.aktion ?? []).map((action) =>
      addOriginalsFromInfo({
        classList: action.klasse,
        course: readCourse(action.klasse),
        date: parsePlanDate(dateText, referenceDate),
        dateText,
        periodText: action.stunde,
        subject: action.fach,
        teacher: action.lehrer,
        room: action.raum,
        note: action.info,
      }),
    ),
  );
  const headingDates = headers.flatMap(({ titel }) => parsePlanDate(titel, referenceDate) ?? []);
  return { format: 'indiware-vplan', rows, headingDates };
}

export function parseIndiwareHtml($: CheerioAPI, referenceDate: string): ParsedRows | undefined {
  if ($(HTML_LAYOUT.headingSelector).length === 0) {
    return undefined;
  }
  // Gives changed cells the prefix that marks them in Indiware's CSV export.
  $('td.tdaktionenneu').text((_index, text) => `!${text.trim()}`);
  const { rows, headingDates } = readHtmlTables($, HTML_LAYOUT, referenceDate);
  return { format: 'indiware-vplan', rows: rows.map(addOriginalsFromInfo), headingDates };
}
