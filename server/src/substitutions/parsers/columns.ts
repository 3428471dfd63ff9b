/** Header spellings, in lower case and without spaces or punctuation other than parentheses. */
const HEADER_PATTERNS = [
  ['classList', /^(klassen?|klasse\(n\)|klassekurs|kl|lerngruppen?|class)$/],
  ['originalClassList', /^(\(klassen?\)|\(klasse\(n\)\)|stattklasse.*)$/],
  ['course', /^(kurs|schülergruppe)$/],
  ['date', /^(datum|date)$/],
  ['day', /^(tag|wochentag|day)$/],
  ['period', /^(stunden?|stunde\(n\)|std|st|pos|block|ue|period)$/],
  ['subject', /^(fach|fachkurs|subject)$/],
  ['newSubject', /^(vfach.*|fach\(?neu\)?|neuesfach|vertr(etungs)?fach)$/],
  ['originalSubject', /^(\(fach\)|stattfach|fach\(?alt\)?|altesfach)$/],
  ['teacher', /^((lehrer|lehrerin|lehrkraft)(kürzel|name)?|teacher)$/],
  ['newTeacher', /^(vlehr.*|vertreter(in)?|vertretung|vertr|vertretungslehr.*|lehr(er|kraft)\(?neu\)?|substitute)$/],
  ['originalTeacher', /^(\(lehr.*\)|stattlehr.*|lehr(er|kraft)\(?alt\)?|abwesend(er?lehr.*)?)$/],
  ['room', /^(raum|räume|room)$/],
  ['newRoom', /^(vraum.*|raum\(?neu\)?|neuerraum|vertr(etungs)?raum)$/],
  ['originalRoom', /^(\(raum\)|stattraum|raum\(?alt\)?|alterraum)$/],
  ['originalOfPrevious', /^statt$/],
  ['type', /^(art|vertretungsart|merkmal|type?)$/],
  ['cancellation', /^(entfall|ausfall)$/],
  ['note', /^((vertr|vertretungs)?text|infos?|information|hinweise?|mitteilung|(be|an)merkung(en)?|notes?)$/],
  ['movedFrom', /^(vertrvon|verlegtvon)$/],
  ['movedTo', /^(\(le\)nach|verlegtnach)$/],
] as const;

export type Column = (typeof HEADER_PATTERNS)[number][0];
export type RowCells = Partial<Record<Column, string>>;
type Columns = (Column | undefined)[];

export interface TableHeader {
  columns: Columns;
  /** The index of the first row below the header. */
  bodyIndex: number;
}

const MAX_ROWS_ABOVE_HEADER = 50;

const VALUE_COLUMNS: Record<'plain' | 'replacement' | 'original', Column>[] = [
  { plain: 'subject', replacement: 'newSubject', original: 'originalSubject' },
  { plain: 'teacher', replacement: 'newTeacher', original: 'originalTeacher' },
  { plain: 'room', replacement: 'newRoom', original: 'originalRoom' },
];

export function identifyColumn(header: string): Column | undefined {
  const name = header
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[^\p{L}\d()]/gu, '');
  return HEADER_PATTERNS.find(([, pattern]) => pattern.test(name))?.[0];
}

/** Decides the columns whose meaning depends on the others: beside "V Fach" or a second "Fach", "Fach" is the original. */
function resolveColumn(column: Column | undefined, index: number, columns: Columns): Column | undefined {
  for (const { plain, replacement, original } of VALUE_COLUMNS) {
    const followsValue = columns[index - 1] === plain || columns[index - 1] === replacement;
    const hasReplacement = columns.includes(replacement) || columns.includes(plain, index + 1);
    if ((column === 'originalOfPrevious' && followsValue) || (column === plain && hasReplacement)) {
      return original;
    }
  }
  return column;
}

export function convertToOriginalColumn(column: Column | undefined): Column | undefined {
  return VALUE_COLUMNS.find(({ plain }) => plain === column)?.original ?? column;
}

function identifyStackedColumns(headerRows: string[][]): Columns {
  const columnCount = Math.max(...headerRows.map((cells) => cells.length));
  return Array.from({ length: columnCount }, (_, index) =>
    identifyColumn([...new Set(headerRows.map((cells) => cells[index]))].join('')),
  );
}

/** Finds the header by its period column, and joins it with the row above or below if that identifies more columns. */
export function findHeader(rows: string[][]): TableHeader | undefined {
  const rowIndex = rows
    .slice(0, MAX_ROWS_ABOVE_HEADER + 1)
    .findIndex((cells) => cells.some((cell) => identifyColumn(cell) === 'period'));
  if (rowIndex === -1) {
    return undefined;
  }
  const countColumns = ({ columns }: TableHeader): number => new Set(columns.filter(Boolean)).size;
  const [header] = [
    { startIndex: rowIndex, bodyIndex: rowIndex + 1 },
    { startIndex: rowIndex, bodyIndex: rowIndex + 2 },
    { startIndex: Math.max(0, rowIndex - 1), bodyIndex: rowIndex + 1 },
  ]
    .map(({ startIndex, bodyIndex }) => ({
      columns: identifyStackedColumns(rows.slice(startIndex, bodyIndex)),
      bodyIndex,
    }))
    .filter((candidate) => candidate.columns.includes('period') && countColumns(candidate) > 1)
    .sort((first, second) => countColumns(second) - countColumns(first));
  return header && { ...header, columns: header.columns.map(resolveColumn) };
}

/** Assigns the non-blank `cells` to their columns. Cells of unknown columns are dropped. */
export function mapCells(columns: Columns, cells: string[]): RowCells {
  const rowCells: RowCells = {};
  columns.forEach((column, index) => {
    const cell = cells[index];
    if (column && cell) {
      const earlierCell = rowCells[column];
      const isText = column === 'note' || column === 'type';
      rowCells[column] = earlierCell && isText ? `${earlierCell}; ${cell}` : (earlierCell ?? cell);
    }
  });
  return rowCells;
}
