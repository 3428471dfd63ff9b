import { z } from 'zod';
import { parsePlanDate } from '../notation/dates.ts';
import { addOriginalsFromInfo } from './indiwareInfo.ts';
import { defineChangeSchema, defineListSchema, parseXml, xmlStringSchema, xmlTextSchema } from './indiwareXml.ts';
import type { ParsedRows, PlanRow } from './types.ts';

const lessonSchema = z.object({
  St: xmlTextSchema,
  Fa: defineChangeSchema('FaAe'),
  Le: defineChangeSchema('LeAe'),
  Ra: defineChangeSchema('RaAe'),
  If: xmlTextSchema,
  Nr: xmlTextSchema,
  Ku2: xmlTextSchema,
});

const regularLessonSchema = z.object({ UeNr: z.object({ text: z.string(), UeFa: xmlStringSchema }).partial() });

const classSchema = z.object({
  Kurz: xmlTextSchema,
  Unterricht: z.object({ Ue: defineListSchema(regularLessonSchema) }).optional(),
  Pl: z.object({ Std: defineListSchema(lessonSchema) }).optional(),
});

const documentSchema = z.object({
  VpMobil: z.object({
    Kopf: z.object({ DatumPlan: xmlTextSchema }),
    Klassen: z.object({ Kl: defineListSchema(classSchema) }),
  }),
});

/** The file lists every lesson of the day; only an attribute makes one a change. */
function listChangedLessons({
  Kurz,
  Unterricht,
  Pl,
}: z.infer<typeof classSchema>): Omit<PlanRow, 'date' | 'dateText'>[] {
  const subjectsByLessonNumber = new Map(Unterricht?.Ue.map(({ UeNr }) => [UeNr.text, UeNr.UeFa]));
  return (Pl?.Std ?? [])
    .filter(({ Fa, Le, Ra }) => Fa.isMarked || Le.isMarked || Ra.isMarked)
    .map((lesson) => ({
      classList: Kurz,
      course: lesson.Ku2,
      periodText: lesson.St,
      subject: { ...lesson.Fa, original: lesson.Fa.isRemoved ? (subjectsByLessonNumber.get(lesson.Nr) ?? '') : '' },
      teacher: lesson.Le,
      room: lesson.Ra,
      note: lesson.If,
    }));
}

export function parseIndiwareMobil(text: string, referenceDate: string): ParsedRows | undefined {
  if (!/<VpMobil[\s>]/.test(text)) {
    return undefined;
  }
  const { Kopf, Klassen } = parseXml(text, documentSchema).VpMobil;
  const date = parsePlanDate(Kopf.DatumPlan, referenceDate);
  const rows = Klassen.Kl.flatMap(listChangedLessons).map((lesson) =>
    addOriginalsFromInfo({ ...lesson, date, dateText: Kopf.DatumPlan }),
  );
  return { format: 'indiware-mobil', rows, headingDates: date ? [date] : [] };
}
