export const shell = {
  navigation: 'Main navigation',
  tabs: {
    Overview: 'Overview',
    Timetable: 'Timetable',
    Tasks: 'Tasks',
    Calendar: 'Calendar',
    Chat: 'Chat',
    More: 'More',
  },
  tabWithBadge: '{{label}}, {{count}} unread',
  menuGroups: { mine: 'Mine', class: 'Class', account: 'Account' },
  settings: 'Settings',
  language: 'Language',
  languageCaption: 'For the app, mail and notifications',
  notFoundTitle: 'This page does not exist',
  notFoundMessage: 'The link may be incomplete or out of date.',
  toStart: 'Go to Ranzen',
};
