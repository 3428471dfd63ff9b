export const legal = {
  about: 'About Ranzen',
  aboutCaption: 'Privacy, terms and legal notice',
  version: 'Version {{version}}',
  operator: 'Who runs Ranzen and is responsible',
  software: 'Software and typeface',
  links: { Privacy: 'Privacy', Terms: 'Terms', LegalNotice: 'Legal notice', Licenses: 'Licences' },
  captions: {
    Privacy: 'What happens with your data',
    Terms: 'The terms of use',
    LegalNotice: 'Who is behind this service',
    Licenses: 'Whose work Ranzen builds on',
  },
  paragraphs: {
    Privacy: [
      {
        heading: 'In short',
        text: 'Ranzen stores only what the planner needs. There are no ads and no tracking, and nothing is sold. Your data is kept in Germany or the EU and travels encrypted.',
      },
      {
        heading: 'What we store',
        text: 'Your name, your e-mail address, your language and the kinds of device you are signed in on. Of your password we keep only a check value, from which nobody can read it. We also store what you enter: tasks, events, messages, files, grades, notes and reminders.',
      },
      {
        heading: 'What your class sees',
        text: 'Your name and what you share with the class. Parents see its tasks, events and timetable, but not the chat. Admins see when a parent has opened and confirmed a letter. Nobody in the class sees your e-mail address.',
      },
      {
        heading: 'What only you see',
        text: 'Your grades, notes and reminders, what you have ticked off, and entries marked “Only me”. No classmate, admin or parent can see them. The people who run the server could reach them technically, and may do so only to fix a fault or when the law demands it.',
      },
      {
        heading: 'Your location',
        text: 'You choose whether to set a home for the weather. Your device rounds it to about one kilometre first, so we never learn your address. You can remove it at any time. We remove the place where a photo or phone video was taken when you upload it. Other files stay as they are.',
      },
      {
        heading: 'Other services',
        text: 'If you sign in with Facebook, Facebook learns that you use Ranzen and tells us your name, your Facebook number and perhaps your e-mail address. Facebook also handles data outside the EU. If you link a Nextcloud, we store its app password encrypted. Both are your choice.',
      },
      {
        heading: 'Reported messages',
        text: 'When someone reports a chat message, the people who run Ranzen get a copy with the names of those involved, so that they can help. It is kept for 90 days, even if the message or an account is deleted.',
      },
      {
        heading: 'How long',
        text: 'As long as you have your account. Deleted tasks and events are erased after 30 days. If you delete your account, your personal data goes at once, and from backups within 30 days. What you shared stays with the class without your name. Your device keeps a copy so that Ranzen works offline, until you sign out.',
      },
      {
        heading: 'Why we may do this',
        text: 'We need this data to give you the planner you asked for (Art. 6(1)(b) GDPR). Location, Facebook and Nextcloud rest on your consent, which you can take back (Art. 6(1)(a)). To stop people guessing passwords we count attempts per internet address for a short time (Art. 6(1)(f)). If you are under 16, your parents must agree.',
      },
      {
        heading: 'Your rights',
        text: 'You can see, correct, take with you and delete your data under More. You can also object to its use or have it restricted: write to the address below. If you think something is wrong, you or your parents can complain to a data protection authority.',
      },
    ],
    Terms: [
      {
        heading: 'What Ranzen is',
        text: 'A free planner that a class keeps together. It is not run by your school. What your school and teachers say always counts more than what is entered here.',
      },
      {
        heading: 'Who may use it',
        text: 'Pupils and their parents. If you are under 16, ask your parents first. Keep your password to yourself, and give invite codes only to people who belong in the class.',
      },
      {
        heading: 'Be fair',
        text: 'Do not insult, threaten or bully anyone. Share nothing illegal, no pictures of others without their permission, and only files that you are allowed to share.',
      },
      {
        heading: 'Your content',
        text: 'What you enter stays yours. You allow us to store it and to show it to those you share it with.',
      },
      {
        heading: 'If someone breaks the rules',
        text: 'You can hide and report messages. Admins can delete messages, and mute or remove members. We can remove content and close accounts.',
      },
      {
        heading: 'No guarantee',
        text: 'We take care, but Ranzen can be unavailable, and a reminder or a substitution can arrive late or be wrong. We are liable as the law provides.',
      },
      { heading: 'Leaving', text: 'You can delete your account at any time under More. German law applies.' },
    ],
    LegalNotice: [
      {
        heading: 'Reporting content',
        text: 'The members of a class write its content themselves. If you see something illegal, report the message in the chat or write to the e-mail address above.',
      },
    ],
    Licenses: [
      {
        heading: 'School holidays',
        text: 'Contains information from OpenHolidays API Data (https://github.com/openpotato/openholidaysapi.data), which is made available here under the Open Database License (https://opendatacommons.org/licenses/odbl/1-0/). The server offers a machine-readable copy at /holidays.',
      },
      { heading: 'Public holidays', text: 'date-holidays (https://github.com/commenthol/date-holidays), CC BY 3.0.' },
      { heading: 'Towns', text: 'GeoNames (https://www.geonames.org), CC BY 4.0, reduced to German towns.' },
      { heading: 'Weather', text: 'Source: Deutscher Wetterdienst, CC BY 4.0, read through Bright Sky.' },
    ],
  },
};
