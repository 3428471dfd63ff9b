import { describe, expect, it } from 'vitest';
import { renderMonitorDay } from '../../../dev/fakeFeed.ts';
import { parsePlanPage } from './parsePlanPage.ts';

function parsePage(text) {
  return parsePlanPage(Buffer.from(`\ufeff${text}`), '2027-01-08');
}

function parseMonitorRows(header, ...rows) {
  return parsePage(
    renderMonitorDay(
      '2027-01-11',
      rows.map((row) => `7b|1|${row}`),
      `Klasse|Stunde|${header}`,
    ),
  ).plan.entries;
}

describe('the kind of a row', () => {
  it.each([
    ['cancelled', 'Fach|(Fach)', '---|M'],
    ['cancelled', 'Fach|Art', 'M|Freisetzung'],
    ['cancelled', 'Fach|Merkmal', 'M|Ausfall'],
    ['cancelled', 'Fach|Entfall', 'M|x'],
    ['cancelled', 'Fach|Vertretung', 'M|entfällt'],
    ['cancelled', 'Fach|Bemerkung', 'M|fällt aus'],
    ['cancelled', 'Fach|(Fach)|Art|(Le.) nach', '|M|Verlegung|12.1. / 3'],
    ['moved', 'Fach|Art', 'M|Tausch'],
    ['moved', 'Fach|Art|(Le.) nach', 'M|Verlegung|Entfall'],
    ['moved', 'Fach|Info', 'M|statt Di (19.01.) St.3; DE Bru fällt aus'],
    ['room', 'Fach|Raum|Art', 'M|305|Raumwechsel'],
    ['room', 'Vertreter|(Lehrer)|Raum|(Raum)', 'Fal|Fal|305|211'],
    ['room', 'Fach|Raum|neuer Raum', 'M|211|305'],
    ['teacher', 'Vertreter|(Lehrer)|Raum|(Raum)', 'Olt|Fal|305|211'],
    ['teacher', 'Vertreter|Raum|(Raum)', '???|305|211'],
    ['teacher', 'Vertreter|(Lehrer)|Art', 'Olt|<s>Fal</s>|Absenz'],
    ['teacher', 'Fach|Art|Vertr. von', 'M|Statt-Vertretung|12.1. / 3'],
    ['teacher', 'Fach|Art', 'M|Freiarbeit'],
    ['teacher', 'Fach|Vertreter|Text', 'M|Olt|Der Test fällt aus'],
  ])('is %s for %s = %s', (expected, header, row) => {
    expect(parseMonitorRows(header, row)).toMatchObject([{ kind: expected }]);
  });
});

describe('columns', () => {
  it.each([
    ['Fach|(Fach)', 'PH|M'],
    ['Fach alt|Fach neu', 'M|PH'],
    ['Fach|Vertretungsfach', 'M|PH'],
    ['Fach|statt Fach', 'PH|M'],
    ['Fach|statt', 'PH|M'],
    ['Fach|Vertr.|Fach', 'M|Olt|PH'],
    ['Fach', '<b><strike>M</strike>→PH</b>'],
  ])('reads a replaced subject from %s', (header, row) => {
    expect(parseMonitorRows(header, row)).toMatchObject([{ subject: 'PH', originalSubject: 'M' }]);
  });

  it.each(['Kl.;Std.', 'Klassen;St', 'Lerngruppe;Block', 'Klasse/Kurs;UE', 'KLASSE(N);POS'])(
    'knows the headers %s',
    (headers) => {
      expect(parsePage(`Tag;${headers};Fach\n11.1.;7b;2;M`).plan.entries).toMatchObject([
        { date: '2027-01-11', classList: '7b', periods: [2] },
      ]);
    },
  );

  it('joins stacked header rows', () => {
    const { plan } = parsePage(`<div class="mon_title">11.1.2027</div><table class="mon_list">
      <tr><th rowspan="2">Klasse<th rowspan="2">Stunde<th colspan="2">Fach<th>Vertretungs-
      <tr><th>alt<th>neu<th>Text
      <tr><td>7b<td>1<td>M<td>PH<td>Heft</table>`);

    expect(plan.entries).toMatchObject([{ subject: 'PH', originalSubject: 'M', note: 'Heft' }]);
  });

  it('keeps an informative type in the note', () => {
    expect(parseMonitorRows('Art|Text', 'Klausur|Atlas')).toMatchObject([{ note: 'Klausur; Atlas' }]);
  });

  it.each([
    [['Arbeitsblat', 't abgeben'], 'Arbeitsblatt abgeben'],
    [['Heft und', 'atlas mitbringen'], 'Heft und atlas mitbringen'],
  ])('joins the wrapped note %j', ([firstPart, secondPart], expected) => {
    const page = renderMonitorDay('2027-01-11', [`7b|1|${firstPart}`, `||${secondPart}`], 'Klasse|Stunde|Text');

    expect(parsePage(page).plan.entries).toMatchObject([{ note: expected }]);
  });

  it('prefers a class column to an inline header', () => {
    const { plan } = parsePage(`<div class="mon_title">11.1.2027</div><table class="mon_list">
      <tr><th>Std<th>Klasse(n)<tr><td class="inline_header" colspan="2">Olt<tr><td>1<td>7b</table>`);

    expect(plan.entries).toMatchObject([{ classList: '7b' }]);
  });
});

describe('Indiware', () => {
  function renderDay(title, subject, info) {
    const action = `<klasse>5e1</klasse><stunde>1</stunde><fach>${subject}</fach><raum>007</raum><info>${info}</info>`;
    return `<kopf><titel>${title}</titel></kopf><haupt><aktion>${action}</aktion></haupt>`;
  }

  it('dates each list by its own header', () => {
    const { plan } = parsePage(
      `<vp>${renderDay('11. Januar 2027', 'MA', '')}${renderDay('12. Januar 2027', 'DE', '')}</vp>`,
    );

    expect(plan.entries).toMatchObject([
      { date: '2027-01-11', subject: 'MA' },
      { date: '2027-01-12', subject: 'DE' },
    ]);
  });

  it('keeps names that look like numbers', () => {
    expect(parsePage(`<vp>${renderDay('11. Januar 2027', 'MA', '')}</vp>`).plan.entries).toMatchObject([
      { classList: '5e1', room: '007' },
    ]);
  });

  it.each(['für DE Frau Bru', 'verlegt von St.7; DE Frau Bru fällt aus'])(
    'takes the replaced lesson from "%s"',
    (info) => {
      expect(parsePage(`<vp>${renderDay('11. Januar 2027', 'MA', info)}</vp>`).plan.entries).toMatchObject([
        { subject: 'MA', originalSubject: 'DE', originalTeacher: 'Frau Bru' },
      ]);
    },
  );

  it('reads the HTML variant', () => {
    const { plan } = parsePage(`<span class="vpfuerdatum">Montag, 11. Januar 2027</span><table>
      <tr><th>Klasse/Kurs<th>Stunde<th>Fach<th>Lehrer<th>Raum<th>Info
      <tr><td>7b<td>1<td>EN<td>Olt<td class="tdaktionenneu">305<td>
      <tr><td>7b<td>2<td class="tdaktionenneu">---<td class="tdaktionenneu"><td><td>MA Fal fällt aus</table>`);

    expect(plan.entries).toMatchObject([
      { kind: 'room', room: '305' },
      { kind: 'cancelled', subject: 'MA' },
    ]);
  });
});

it('never reads the absence reason of a GPU014 row', () => {
  const page = parsePage('301,"20270111",1,14,410,"Fal","Olt","M",,,,"211","211",,"7b","Krank",,0,"7b",,202701080702,');

  expect(JSON.stringify(page.plan.entries[0])).not.toContain('Krank');
});

it("does not take DaVinci's Lehrkraft for the substitute", () => {
  const { plan } = parsePage(`<h1 class="list-table-caption">7b</h1><table>
    <tr><th>Tag<th>Pos<th>Fach<th>Lehrkraft<th>Art<tr><td>11.01.2027<td>1<td>MA<td>Fal<td>Selbst</table>`);

  expect(plan.entries).toMatchObject([{ classList: '7b', teacher: '', originalTeacher: 'Fal' }]);
});

describe('CSV as spreadsheets save it', () => {
  it.each([
    ['commas', 'Datum,Klasse,Stunde,Fach\n11.01.2027,7b,2,M'],
    ['tabs', 'Datum\tKlasse\tStunde\tFach\r\n11.01.2027\t7b\t2\tM\r\n'],
    ['pipes, prefixes and surplus cells', 'Tag|Klasse|Stunde|Fach\n11.1.2027|7b|2|!M|||'],
    [
      'a title and empty rows',
      'Plan, Köln, Stand 8.1.2027\nErstellt am 3.5.2024, 8 Uhr, Olt\n\nDatum;Klasse;Stunde;Fach\n;;;\n11.1.;7b;2;M\n;;;',
    ],
    ['a separator line', 'sep=;\nDatum;Klasse;Stunde;Fach\n11.01.2027;7b;2;M'],
    ['the date in the title', 'Montag, 11.01.2027;;\nKlasse;Stunde;Fach\n7b;2;M'],
    ['a merged date cell', 'Datum;Klasse;Stunde;Fach\n11.01.2027;5a;1;D\n;7b;2;M'],
    ['a repeated header', 'Datum;Klasse;Stunde;Fach\nDatum;Klasse;Stunde;Fach\n11.01.2027;7b;2;M'],
  ])('reads a file with %s', (_variant, text) => {
    expect(parsePage(text).plan.entries.at(-1)).toMatchObject({
      date: '2027-01-11',
      classList: '7b',
      periods: [2],
      subject: 'M',
    });
  });

  it('reports a period that became a date', () => {
    const { plan } = parsePage('Datum;Klasse;Stunde;Fach\n11.01.2027;7b;1;M\n11.01.2027;7b;03. Apr;D');

    expect(plan.skippedRows).toEqual([{ classList: '7b', value: '03. Apr' }]);
  });
});

describe('content that is no plan', () => {
  it.each([
    ['an empty file', ''],
    ['prose', 'Der Plan ist umgezogen.'],
    ['another table', 'Name;Klasse\nLena;7b'],
    ['a DaVinci 5 index', '<!-- Created by daVinci 5 --><h2>Klassen</h2><a href="7b.html">7b</a>'],
  ])('finds none in %s', (_content, text) => {
    expect(parsePage(text).plan).toBeUndefined();
  });

  it.each([
    ['plan_missing_column', 'no class', 'Datum;Stunde;Fach\n11.01.2027;1;M'],
    ['plan_missing_column', 'no date', 'Klasse;Stunde;Fach\n7b;1;M'],
    ['plan_missing_column', 'no period', renderMonitorDay('2027-01-11', ['7b|7:45|M'], 'Klasse|Zeit|Fach')],
    ['plan_unreadable_rows', 'only ambiguous dates', 'Datum;Klasse;Stunde\n05/06/2027;7b;1'],
    ['plan_unrecognized', 'truncated XML', '<vp><kopf><titel>11. Januar 2027</titel></kopf><haupt>'],
    ['plan_unrecognized', 'an unclosed quote', 'Datum;Klasse;Stunde;Text\n11.1.;5a;1;"Heft\n11.1.;7b;1;'],
  ])('fails with %s for %s', (code, _content, text) => {
    expect(() => parsePage(text)).toThrow(expect.objectContaining({ code }));
  });
});
