import { XMLParser } from 'fast-xml-parser';
import { z } from 'zod';
import { normalizeCell } from '../notation/cellText.ts';
import { parseValueChange, type ValueChange } from '../notation/valueChanges.ts';
import { PlanError } from '../planError.ts';

const xmlParser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  textNodeName: 'text',
  alwaysCreateTextNode: true,
  // Otherwise the class 5e1 becomes 50 and the room 007 becomes 7.
  parseTagValue: false,
  htmlEntities: true,
});

// Indiware escapes its blank twice, so that it is still an entity after parsing.
export const xmlStringSchema = z.string().transform((text) => normalizeCell(text.replaceAll('&nbsp;', ' ')));

const elementSchema = z.looseObject({ text: xmlStringSchema.default('') }).default({ text: '' });

export const xmlTextSchema = elementSchema.transform(({ text }) => text);

/** An element whose attribute `markerName` says that its value changed. */
export function defineChangeSchema(markerName: string): z.ZodType<ValueChange> {
  return elementSchema.transform((element) => ({ ...parseValueChange(element.text), isMarked: markerName in element }));
}

/** An element that can be absent or repeat. */
export function defineListSchema<Item>(itemSchema: z.ZodType<Item>): z.ZodType<Item[]> {
  return z.preprocess((value) => [value].flat(), z.array(itemSchema)).default([]);
}

/** Rejects a truncated file, which would otherwise read as a plan with fewer entries. */
export function parseXml<Document>(text: string, schema: z.ZodType<Document>): Document {
  try {
    return schema.parse(xmlParser.parse(text, true));
  } catch {
    throw new PlanError('plan_unrecognized', 'The XML is malformed or lacks the elements of an Indiware plan');
  }
}
