import { posix } from 'node:path';
import type { CalendarEntry } from '../entries.ts';
import { calculateEtag, ICS_CONTENT_TYPE, removeForbiddenCharacters } from '../formatIcs.ts';
import type { ExportedCalendar } from '../loadCalendar.ts';
import type { XmlContent } from './xml.ts';

export const ROOT_PATH = '/caldav/';

const PRINCIPAL_PATH = `${ROOT_PATH}principal/`;
const HOME_PATH = `${ROOT_PATH}calendars/`;

type Properties = Record<string, XmlContent>;

export interface DavResource {
  /** Ends in a slash for a collection. */
  path: string;
  /** Set on a calendar object resource. */
  entry?: CalendarEntry;
  getProperties(): Properties;
}

const COMMON_PROPERTIES: Properties = {
  'd:current-user-principal': { 'd:href': PRINCIPAL_PATH },
  'd:current-user-privilege-set': { 'd:privilege': { 'd:read': '' } },
};

const COLLECTION_PROPERTIES: Properties = { ...COMMON_PROPERTIES, 'd:resourcetype': { 'd:collection': '' } };

const PRINCIPAL_PROPERTIES: Properties = {
  ...COMMON_PROPERTIES,
  'd:resourcetype': { 'd:collection': '', 'd:principal': '' },
  'd:displayname': 'Ranzen',
  'd:principal-URL': { 'd:href': PRINCIPAL_PATH },
  'c:calendar-home-set': { 'd:href': HOME_PATH },
};

function getCalendarProperties(calendar: ExportedCalendar): Properties {
  const reports = ['c:calendar-query', 'c:calendar-multiget'].map((name) => ({ 'd:report': { [name]: '' } }));
  return {
    ...COMMON_PROPERTIES,
    'd:resourcetype': { 'd:collection': '', 'c:calendar': '' },
    'd:displayname': removeForbiddenCharacters(calendar.name),
    'd:owner': { 'd:href': PRINCIPAL_PATH },
    'd:supported-report-set': { 'd:supported-report': reports },
    'c:supported-calendar-component-set': { 'c:comp': { '@name': 'VEVENT' } },
    'cs:getctag': calculateEtag(calendar),
  };
}

function getEntryProperties(entry: CalendarEntry): Properties {
  return {
    ...COMMON_PROPERTIES,
    'd:resourcetype': '',
    'd:getcontenttype': ICS_CONTENT_TYPE,
    'd:getetag': calculateEtag(entry),
  };
}

/** Returns every resource that one subscription has, by path. */
export function buildResourceTree(calendar: ExportedCalendar): Map<string, DavResource> {
  const calendarPath = `${HOME_PATH}${calendar.classId}/`;
  const resources: DavResource[] = [
    { path: ROOT_PATH, getProperties: () => COLLECTION_PROPERTIES },
    { path: PRINCIPAL_PATH, getProperties: () => PRINCIPAL_PROPERTIES },
    { path: HOME_PATH, getProperties: () => COLLECTION_PROPERTIES },
    { path: calendarPath, getProperties: () => getCalendarProperties(calendar) },
    ...calendar.entries.map((entry) => ({
      path: `${calendarPath}${entry.id}.ics`,
      entry,
      getProperties: () => getEntryProperties(entry),
    })),
  ];
  return new Map(resources.map((resource) => [resource.path, resource]));
}

export function listChildren(tree: Map<string, DavResource>, parent: DavResource): DavResource[] {
  return [...tree.values()].filter(({ path }) => `${posix.dirname(path)}/` === parent.path);
}
