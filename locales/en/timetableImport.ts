export const timetableImport = {
  title: 'Import timetable',
  introTitle: 'The whole week from one file',
  introMessage:
    'Choose the Untis export GPU001.TXT, or a table saved as CSV with a column for each weekday and a row for each period. You see a preview first.',
  formats: { 'untis-gpu001': 'Untis GPU001', 'csv-grid': 'CSV table' },
  foundCount_one: '{{count}} lesson found',
  foundCount_other: '{{count}} lessons found',
  lessonCount_one: '{{count}} lesson',
  lessonCount_other: '{{count}} lessons',
  subjectCount_one: '{{count}} subject',
  subjectCount_other: '{{count}} subjects',
  skippedLessons_one: 'One lesson is left out: it is on a Saturday or outside periods 1 to 12.',
  skippedLessons_other: '{{count}} lessons are left out: they are on a Saturday or outside periods 1 to 12.',
  noLessons: {
    'untis-gpu001': 'The file has no lessons for “{{name}}”. Pick your class from the list above.',
    'csv-grid': 'The table has weekdays but no lessons. Write the subjects into its cells.',
  },
  preview: 'Preview',
  withTimes: 'The period times are taken from the file too.',
  withoutTimes: 'The file has no complete period times. You set them in the timetable editor.',
  subjects: 'Subjects',
  subjectsNote: 'tap to choose another',
  nameInFile: '“{{name}}”',
  new: 'New',
  createSubject: 'New subject “{{name}}”',
  replaceTitle: 'Replace the timetable?',
  replaceMessage_one: 'The lesson entered so far is replaced for the whole class. Homework and grades stay.',
  replaceMessage_other:
    'The {{count}} lessons entered so far are replaced for the whole class. Homework and grades stay.',
  replace: 'Replace',
  savedToast: 'Timetable imported',
  errors: {
    timetable_unrecognized:
      'This is not a timetable Ranzen can read. Use GPU001.TXT, or a CSV file with the weekdays as column headings.',
    timetable_unreadable_period:
      'A row with lessons has no period number. Write 1, 2, 3 and so on into the column “Stunde”.',
  },
};
