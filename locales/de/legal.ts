export const legal = {
  about: 'Über Ranzen',
  aboutCaption: 'Datenschutz, Regeln und Impressum',
  version: 'Version {{version}}',
  operator: 'Wer Ranzen betreibt und verantwortlich ist',
  software: 'Software und Schrift',
  links: { Privacy: 'Datenschutz', Terms: 'Regeln', LegalNotice: 'Impressum', Licenses: 'Lizenzen' },
  captions: {
    Privacy: 'Was mit deinen Daten passiert',
    Terms: 'Die Nutzungsbedingungen',
    LegalNotice: 'Wer hinter diesem Angebot steht',
    Licenses: 'Auf wessen Arbeit Ranzen aufbaut',
  },
  paragraphs: {
    Privacy: [
      {
        heading: 'Kurz gesagt',
        text: 'Ranzen speichert nur, was der Planer braucht. Es gibt keine Werbung und kein Tracking, und nichts wird verkauft. Deine Daten liegen in Deutschland oder der EU und werden verschlüsselt übertragen.',
      },
      {
        heading: 'Was wir speichern',
        text: 'Deinen Namen, deine E-Mail-Adresse, deine Sprache und die Art der Geräte, auf denen du angemeldet bist. Von deinem Passwort behalten wir nur einen Prüfwert, aus dem es niemand ablesen kann. Dazu kommt, was du einträgst: Aufgaben, Termine, Nachrichten, Dateien, Noten, Notizen und Erinnerungen.',
      },
      {
        heading: 'Was deine Klasse sieht',
        text: 'Deinen Namen und das, was du mit der Klasse teilst. Eltern sehen Aufgaben, Termine und Stundenplan, aber nicht den Chat. Admins sehen, wann Eltern einen Brief geöffnet und bestätigt haben. Deine E-Mail-Adresse sieht niemand aus der Klasse.',
      },
      {
        heading: 'Was nur du siehst',
        text: 'Deine Noten, Notizen und Erinnerungen, was du abgehakt hast und deine privaten Einträge. Niemand aus der Klasse, kein Admin und keine Eltern können sie sehen. Wer den Server betreibt, käme technisch heran und darf das nur, um einen Fehler zu beheben oder wenn ein Gesetz es verlangt.',
      },
      {
        heading: 'Dein Standort',
        text: 'Ob du für das Wetter ein Zuhause festlegst, entscheidest du. Dein Gerät rundet den Ort vorher auf etwa einen Kilometer, deine Adresse erfahren wir also nie. Du kannst ihn jederzeit entfernen. Aus Fotos und Handyvideos löschen wir beim Hochladen den Aufnahmeort. Andere Dateien bleiben, wie sie sind.',
      },
      {
        heading: 'Andere Dienste',
        text: 'Wenn du dich mit Facebook anmeldest, erfährt Facebook, dass du Ranzen nutzt, und nennt uns deinen Namen, deine Facebook-Nummer und vielleicht deine E-Mail-Adresse. Facebook verarbeitet Daten auch außerhalb der EU. Wenn du eine Nextcloud verbindest, speichern wir ihr App-Passwort verschlüsselt. Beides ist freiwillig.',
      },
      {
        heading: 'Gemeldete Nachrichten',
        text: 'Wenn jemand eine Chat-Nachricht meldet, bekommen die Betreiber von Ranzen eine Kopie mit den Namen der Beteiligten, damit sie helfen können. Sie bleibt 90 Tage gespeichert, auch wenn die Nachricht oder ein Konto gelöscht wird.',
      },
      {
        heading: 'Wie lange',
        text: 'Solange du dein Konto hast. Gelöschte Aufgaben und Termine verschwinden nach 30 Tagen ganz. Löschst du dein Konto, sind deine persönlichen Daten sofort weg, aus Sicherungskopien nach spätestens 30 Tagen. Was du geteilt hast, bleibt ohne deinen Namen bei der Klasse. Dein Gerät behält bis zum Abmelden eine Kopie, damit Ranzen offline funktioniert.',
      },
      {
        heading: 'Warum wir das dürfen',
        text: 'Wir brauchen diese Daten, um dir den Planer anzubieten (Art. 6 Abs. 1 b DSGVO). Standort, Facebook und Nextcloud beruhen auf deiner Einwilligung, die du zurücknehmen kannst (Art. 6 Abs. 1 a). Damit niemand Passwörter errät, zählen wir kurze Zeit die Versuche je Internetadresse (Art. 6 Abs. 1 f). Bist du unter 16, müssen deine Eltern zustimmen.',
      },
      {
        heading: 'Deine Rechte',
        text: 'Unter „Mehr“ kannst du deine Daten ansehen, berichtigen, mitnehmen und löschen. Du kannst ihrer Nutzung auch widersprechen oder sie einschränken lassen: Schreib an die Adresse unten. Wenn du glaubst, dass etwas nicht stimmt, könnt ihr, du oder deine Eltern, euch bei einer Datenschutzbehörde beschweren.',
      },
    ],
    Terms: [
      {
        heading: 'Was Ranzen ist',
        text: 'Ein kostenloser Planer, den eine Klasse gemeinsam führt. Er ist kein Angebot deiner Schule. Was Schule und Lehrkräfte sagen, zählt immer mehr als das, was hier steht.',
      },
      {
        heading: 'Wer mitmachen darf',
        text: 'Schülerinnen, Schüler und ihre Eltern. Bist du unter 16, frag vorher deine Eltern. Behalte dein Passwort für dich und gib Einladungscodes nur an Leute, die zur Klasse gehören.',
      },
      {
        heading: 'Sei fair',
        text: 'Beleidige, bedrohe und mobbe niemanden. Teile nichts Verbotenes, keine Bilder von anderen ohne ihre Erlaubnis und nur Dateien, die du teilen darfst.',
      },
      {
        heading: 'Deine Inhalte',
        text: 'Was du einträgst, bleibt deins. Du erlaubst uns, es zu speichern und denen zu zeigen, mit denen du es teilst.',
      },
      {
        heading: 'Wenn jemand die Regeln bricht',
        text: 'Du kannst Nachrichten ausblenden und melden. Admins können Nachrichten löschen und Mitglieder stummschalten oder entfernen. Wir können Inhalte entfernen und Konten schließen.',
      },
      {
        heading: 'Keine Garantie',
        text: 'Wir geben uns Mühe, aber Ranzen kann ausfallen, und eine Erinnerung oder Vertretung kann zu spät kommen oder falsch sein. Wir haften nach den gesetzlichen Vorschriften.',
      },
      { heading: 'Aufhören', text: 'Du kannst dein Konto jederzeit unter „Mehr“ löschen. Es gilt deutsches Recht.' },
    ],
    LegalNotice: [
      {
        heading: 'Inhalte melden',
        text: 'Die Inhalte einer Klasse schreiben ihre Mitglieder selbst. Wenn du etwas Verbotenes siehst, melde die Nachricht im Chat oder schreib an die E-Mail-Adresse oben.',
      },
    ],
    Licenses: [
      {
        heading: 'Schulferien',
        text: 'Contains information from OpenHolidays API Data (https://github.com/openpotato/openholidaysapi.data), which is made available here under the Open Database License (https://opendatacommons.org/licenses/odbl/1-0/). Eine maschinenlesbare Kopie bietet der Server unter /holidays an.',
      },
      { heading: 'Feiertage', text: 'date-holidays (https://github.com/commenthol/date-holidays), CC BY 3.0.' },
      { heading: 'Orte', text: 'GeoNames (https://www.geonames.org), CC BY 4.0, auf deutsche Orte gekürzt.' },
      { heading: 'Wetter', text: 'Quelle: Deutscher Wetterdienst, CC BY 4.0, abgerufen über Bright Sky.' },
    ],
  },
};
