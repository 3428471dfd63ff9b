export const shell = {
  navigation: 'Hauptnavigation',
  tabs: {
    Overview: 'Übersicht',
    Timetable: 'Plan',
    Tasks: 'Aufgaben',
    Calendar: 'Kalender',
    Chat: 'Chat',
    More: 'Mehr',
  },
  tabWithBadge: '{{label}}, {{count}} ungelesen',
  menuGroups: { mine: 'Meins', class: 'Klasse', account: 'Konto' },
  settings: 'Einstellungen',
  language: 'Sprache',
  languageCaption: 'Für App, E-Mails und Mitteilungen',
  notFoundTitle: 'Diese Seite gibt es nicht',
  notFoundMessage: 'Vielleicht ist der Link unvollständig oder veraltet.',
  toStart: 'Zu Ranzen',
};
