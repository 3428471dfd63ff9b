export const overview = {
  nextSchoolDay: 'Nächster Schultag',
  noDatesTitle: 'Noch keine Termine',
  noDatesMessage: 'Ranzen kennt keine Ferientermine nach {{date}} und kann den nächsten Schultag nicht bestimmen.',
  homeworkDue: 'Hausaufgaben',
  doneCount: '{{doneCount}} von {{totalCount}} erledigt',
  nothingDue: 'Nichts auf für {{weekday}}',
  exams: 'Arbeiten in den nächsten 7 Tagen',
  examsUntil: 'Arbeiten bis {{date}}',
  noExams: 'Keine Arbeiten in Sicht',
  noSchoolTitle: 'Heute ist schulfrei',
  noSchoolMessage: 'Die Übersicht zeigt den nächsten Schultag.',
};
