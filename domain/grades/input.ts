import { SCALE_DEFINITIONS, type GradeScale } from './scales';

const MIN_WEIGHT = 0.1;
const MAX_WEIGHT = 10;
const MODIFIER_STEP = 0.25;
const DECIMAL_NUMBER = /^\d{1,2}([.,]\d{0,3})?$/;
// Keyboards substitute an en dash or a minus sign for the hyphen.
const GRADE_WITH_MODIFIER = /^([1-6]) ?([+\-–−])$/;
const OPEN_DECIMAL_PART = /^\d[.,]\d?$/;

function parseDecimal(text: string): number | undefined {
  return DECIMAL_NUMBER.test(text) ? Number(text.replace(',', '.')) : undefined;
}

function parseGradeWithModifier(text: string): number | undefined {
  const match = GRADE_WITH_MODIFIER.exec(text);
  if (!match) {
    return undefined;
  }
  const [, digit, modifier] = match;
  return Number(digit) + (modifier === '+' ? -MODIFIER_STEP : MODIFIER_STEP);
}

/** Reads 2, 2+, 2-, 1,5 and 1.5. Returns undefined for other text and for values outside the scale. */
export function parseGradeValue(text: string, scale: GradeScale): number | undefined {
  const { minValue, maxValue } = SCALE_DEFINITIONS[scale];
  const value = parseDecimal(text.trim()) ?? (scale === '1-6' ? parseGradeWithModifier(text.trim()) : undefined);
  return value !== undefined && value >= minValue && value <= maxValue ? value : undefined;
}

export function parseWeight(text: string): number | undefined {
  const weight = parseDecimal(text.trim());
  return weight !== undefined && weight >= MIN_WEIGHT && weight <= MAX_WEIGHT ? weight : undefined;
}

/** Returns "2+" for 1.75 and "2-" for 2.25, and undefined for a value that is no quarter step. */
export function findModifierNotation(value: number, scale: GradeScale): string | undefined {
  const wholeGrade = Math.round(value);
  if (scale !== '1-6' || Math.abs(value - wholeGrade) !== MODIFIER_STEP) {
    return undefined;
  }
  return value < wholeGrade ? `${wholeGrade}+` : `${wholeGrade}-`;
}

/** A number key starts a new value unless it continues a decimal part. Any other key follows the first digit. */
export function applyKeypadKey(text: string, key: string): string {
  if (/^\d+$/.test(key)) {
    return OPEN_DECIMAL_PART.test(text) ? text + key : key;
  }
  return text === '' ? '' : text.charAt(0) + key;
}
