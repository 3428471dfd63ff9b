export const timetableImport = {
  title: 'Stundenplan-Import',
  introTitle: 'Die ganze Woche aus einer Datei',
  introMessage:
    'Wähle den Untis-Export GPU001.TXT oder eine als CSV gespeicherte Tabelle mit einer Spalte je Wochentag und einer Zeile je Stunde. Du siehst zuerst eine Vorschau.',
  formats: { 'untis-gpu001': 'Untis GPU001', 'csv-grid': 'CSV-Tabelle' },
  foundCount_one: '{{count}} Stunde gefunden',
  foundCount_other: '{{count}} Stunden gefunden',
  lessonCount_one: '{{count}} Stunde',
  lessonCount_other: '{{count}} Stunden',
  subjectCount_one: '{{count}} Fach',
  subjectCount_other: '{{count}} Fächer',
  skippedLessons_one: 'Eine Stunde fehlt: Sie liegt am Samstag oder nicht in der 1. bis 12. Stunde.',
  skippedLessons_other: '{{count}} Stunden fehlen: Sie liegen am Samstag oder nicht in der 1. bis 12. Stunde.',
  noLessons: {
    'untis-gpu001': 'Für „{{name}}“ steht nichts in der Datei. Wähle oben deine Klasse aus.',
    'csv-grid': 'Die Tabelle hat Wochentage, aber keine Stunden. Trag die Fächer in die Zellen ein.',
  },
  preview: 'Vorschau',
  withTimes: 'Auch die Stundenzeiten kommen aus der Datei.',
  withoutTimes: 'Die Datei hat keine vollständigen Stundenzeiten. Du legst sie beim Bearbeiten des Stundenplans fest.',
  subjects: 'Fächer',
  subjectsNote: 'zum Ändern antippen',
  nameInFile: '„{{name}}“',
  new: 'Neu',
  createSubject: 'Neues Fach „{{name}}“',
  replaceTitle: 'Stundenplan ersetzen?',
  replaceMessage_one: 'Die bisherige Stunde wird für die ganze Klasse ersetzt. Hausaufgaben und Noten bleiben.',
  replaceMessage_other:
    'Die bisherigen {{count}} Stunden werden für die ganze Klasse ersetzt. Hausaufgaben und Noten bleiben.',
  replace: 'Ersetzen',
  savedToast: 'Stundenplan importiert',
  errors: {
    timetable_unrecognized:
      'Diesen Stundenplan kann Ranzen nicht lesen. Nimm GPU001.TXT oder eine CSV-Datei mit den Wochentagen als Spaltenüberschriften.',
    timetable_unreadable_period:
      'In einer Zeile mit Fächern fehlt die Stunde. Trag 1, 2, 3 und so weiter in die Spalte „Stunde“ ein.',
  },
};
