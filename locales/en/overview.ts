export const overview = {
  nextSchoolDay: 'Next school day',
  noDatesTitle: 'No dates yet',
  noDatesMessage: 'Ranzen has no holiday dates after {{date}}, so it cannot tell the next school day.',
  homeworkDue: 'Homework due',
  doneCount: '{{doneCount}} of {{totalCount}} done',
  nothingDue: 'Nothing due on {{weekday}}',
  exams: 'Exams in the next 7 days',
  examsUntil: 'Exams until {{date}}',
  noExams: 'No exams coming up',
  noSchoolTitle: 'No school today',
  noSchoolMessage: 'The Overview shows your next school day.',
};
