export const substitutions = {
  title: 'Vertretungsplan',
  caption: 'Vertretungen: Stand {{time}}',
  asOf: 'Stand {{time}}',
  notConnected: 'Nicht verbunden',
  uploadedFile: 'Hochgeladene Datei',
  outdated: 'Seitdem ließ sich der Plan nicht abrufen. Neuere Änderungen können fehlen.',
  fetchFailed: 'Abruf fehlgeschlagen',
  refresh: 'Abrufen',
  refreshedToast: 'Der Plan ist aktuell',
  noPlanTitle: 'Noch kein Plan verbunden',
  noPlanAdminMessage:
    'Verbinde den Plan deiner Schule, dann stehen Ausfälle und Raumwechsel von selbst im Stundenplan. Du kannst auch eine Datei hochladen.',
  noPlanMessage:
    'Sobald ein Admin den Plan der Schule verbindet oder eine Änderung einträgt, steht sie hier und im Stundenplan.',
  noChangesTitle: 'Alles wie immer',
  noChangesMessage: 'Für die nächsten Tage sind keine Änderungen bekannt.',
  formats: {
    'untis-monitor': 'Untis-Monitor',
    'untis-info': 'Untis Info',
    'untis-gpu014': 'Untis GPU014',
    'indiware-vplan': 'Indiware',
    'indiware-mobil': 'Indiware mobil',
    davinci: 'DaVinci',
    csv: 'CSV-Tabelle',
  },

  insteadOf: 'statt {{subject}}',
  unnamedLesson: 'Unterricht',
  moreChanges_one: 'Eine spätere Änderung steht nicht in dieser Liste.',
  moreChanges_other: '{{count}} spätere Änderungen stehen nicht in dieser Liste.',
  pastChanges_one: 'Eine Änderung liegt in der Vergangenheit.',
  pastChanges_other: '{{count}} Änderungen liegen in der Vergangenheit.',

  unmatchedNames: 'Unbekannte Kürzel',
  assignPrompt_one: 'In einer Stunde · Fach zuordnen',
  assignPrompt_other: 'In {{count}} Stunden · Fach zuordnen',
  assignTitle: 'Welches Fach ist „{{name}}“?',
  assignedToast: '„{{name}}“ steht jetzt für {{subject}}',

  foundCount_one: '{{count}} Änderung gefunden',
  foundCount_other: '{{count}} Änderungen gefunden',
  recognized: 'Plan erkannt',
  nothingForClass:
    'Für „{{name}}“ steht gerade nichts im Plan. Falls deine Klasse dort anders heißt, wähle oben diesen Namen.',
  skippedRows: 'Zeilen, deren Datum oder Stunde nicht lesbar ist, fehlen: {{values}}',
  blankValue: '(leer)',

  connect: 'Plan verbinden',
  urlStep: 'Schritt 1 von 2 · Adresse',
  previewStep: 'Schritt 2 von 2 · Ist das deine Klasse?',
  url: 'Adresse',
  urlRequired: 'Gib die Adresse des Vertretungsplans ein.',
  urlHint:
    'Öffne den Plan deiner Schule im Browser und kopiere die Adresse. Ranzen liest Untis, Indiware (Stundenplan24), DaVinci und CSV, aber kein PDF, WebUntis oder DSBmobile.',
  className: 'Klasse im Plan',
  classNameRequired: 'Gib deine Klasse so ein, wie sie im Plan steht.',
  login: 'Zugang zum Plan',
  username: 'Benutzer',
  usernameRequired: 'Gib den Benutzernamen zu diesem Passwort ein.',
  password: 'Passwort',
  passwordStored: 'Unverändert',
  loginHint:
    'Nur nötig, wenn der Browser in einem kleinen Fenster danach fragt. Das Passwort wird verschlüsselt gespeichert, und niemand in der Klasse kann es sehen.',
  check: 'Plan prüfen',
  editConnection: 'Adresse und Zugang ändern',
  scheduleHint:
    'Ranzen ruft den Plan an Schultagen und am Tag davor alle 15 Minuten ab. Verbundene Klassen nutzen ihn mit.',
  connectedToast: 'Plan verbunden',
  disconnect: 'Plan trennen',
  disconnectTitle: 'Plan trennen?',
  disconnectMessage:
    'Adresse, Zugang und kommende Änderungen werden entfernt, auch für verbundene Klassen. Von Hand eingetragene Änderungen bleiben.',
  disconnectConfirm: 'Trennen',
  disconnectedToast: 'Plan getrennt',

  upload: 'Plan hochladen',
  uploadIntroTitle: 'Änderungen aus einer Datei',
  uploadIntroMessage:
    'Wähle einen Plan aus Untis, Indiware oder DaVinci oder eine CSV-Tabelle mit Datum, Klasse und Stunde, bis 5 MB. Du siehst zuerst eine Vorschau.',
  uploadHint:
    'Die Datei ersetzt frühere Einträge aus dem Plan für ihre Tage. Von Hand eingetragene Änderungen bleiben.',
  uploadHintWithFeed: 'Der verbundene Plan ersetzt diese Einträge beim nächsten Abruf.',
  uploadedToast: 'Plan übernommen',
  chooseFile: 'Datei wählen',
  chooseOtherFile: 'Andere Datei wählen',
  import: 'Übernehmen',

  changeLesson: 'Änderung eintragen',
  changeKinds: 'Ausfall, Raum, Vertretung, Verlegung',
  previousDay: 'Voriger Schultag',
  nextDay: 'Nächster Schultag',
  affectedPeriods: 'Gilt für',
  forWholeClass: 'für die ganze Klasse',
  cancelLesson: 'Stunde entfällt',
  cancelPeriod: 'Nur die {{period}}. entfällt',
  actions: { room: 'Raum', teacher: 'Vertretung', moved: 'Verlegen' },
  withdraw: 'Änderung zurücknehmen',
  cancelledToast: 'Ausfall eingetragen',
  withdrawnToast: 'Änderung zurückgenommen',
  savedToast: 'Änderung gespeichert',
  whatChanges: 'Was ändert sich?',
  details: 'Angaben',
  teacher: 'Lehrkraft',
  newRoom: 'Neuer Raum',
  roomRequired: 'Gib den neuen Raum ein.',
  newDate: 'Neuer Tag',
  newPeriod: 'Neue Stunde',
  periodRequired: 'Wähle die neue Stunde.',
  note: 'Hinweis',
  changeHint: 'Das gilt nur für diesen Tag. Die ganze Klasse sieht es sofort.',
  moveHint:
    'Zur gewohnten Zeit fällt die Stunde aus. Zur neuen Zeit ersetzt sie die Stunde dort oder läuft neben parallelen Kursen.',

  errors: {
    plan_unrecognized:
      'Darin erkennt Ranzen keinen Plan. Es liest Untis, Indiware, DaVinci und CSV, aber keine PDFs oder Bilder.',
    plan_login_page:
      'Das ist eine Anmeldeseite, die Ranzen nicht ausfüllen kann. Frag deine Schule nach einem direkten Link zum Plan.',
    plan_missing_column:
      'Im Plan fehlt das Datum, die Klasse oder die Stunde. Die Spalten sollten Datum, Klasse und Stunde heißen.',
    plan_unreadable_rows:
      'Datum oder Stunde sind im Plan nicht lesbar. Sie sollten wie 18.01.2027 und 3 oder 3-4 aussehen.',
    plan_too_large: 'Der Plan ist zu groß. Ranzen liest bis zu 5 MB je Datei und 3.000 Änderungen je Klasse.',
    feed_invalid_url: 'Die Adresse muss mit https:// beginnen und darf kein Passwort enthalten.',
    feed_unreachable:
      'Der Server der Schule ist nicht erreichbar. Die Adresse muss auch außerhalb des Schulnetzes funktionieren.',
    feed_timeout: 'Der Server der Schule hat nicht innerhalb von 60 Sekunden geantwortet.',
    feed_login_rejected:
      'Der Server der Schule verlangt einen Zugang oder nimmt diesen nicht an. Prüfe Benutzer und Passwort.',
    feed_not_found: 'Unter dieser Adresse gibt es gerade keinen Plan.',
    feed_rate_limited:
      'Der Server der Schule bittet um eine Pause zwischen den Abrufen. Später sollte es wieder gehen.',
    feed_server_error: 'Der Server der Schule meldet einen Fehler. Meist geht das von selbst vorbei.',
    feed_too_many_pages: 'Der Plan hat mehr als 40 Seiten. Nimm die Adresse eines Tages oder deiner Klasse.',
    feed_school_changed: 'Die Klasse wurde gerade mit einer anderen Schule verbunden. Bitte versuch es noch einmal.',
    move_to_free_day: 'An diesem Tag ist keine Schule.',
    move_to_invalid_period: 'Wähle eine andere Zeit als die gewohnte.',
    move_to_changed_lesson: 'Für diese Stunde ist schon eine Änderung eingetragen. Nimm sie zuerst zurück.',
    substitution_not_manual: 'Diese Änderung kommt aus dem Plan der Schule. Nur die Schule kann sie zurücknehmen.',
  },
};
