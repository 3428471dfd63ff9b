import { STATUS_CODES } from 'node:http';
import { ValidationError } from '../../http/errors.ts';
import { formatEntry } from '../formatIcs.ts';
import type { DavResource } from './resources.ts';
import { findChild, type XmlContent, type XmlElement } from './xml.ts';

// A response repeats the requested names for every resource. Apple's clients ask for about 2,000 characters.
const MAX_TOTAL_NAME_LENGTH = 4000;

/** Builds one `response` element on demand, so that a long multistatus can be built in batches. */
export type ResponseBuilder = () => XmlContent;

type PropertyName = Pick<XmlElement, 'name' | 'namespace'>;

function formatStatus(status: number): string {
  return `HTTP/1.1 ${status} ${STATUS_CODES[status]}`;
}

function buildEmptyProperties(properties: PropertyName[]): Record<string, XmlContent> {
  return Object.fromEntries(
    properties.map(({ name, namespace }) => [name, name.includes(':') ? '' : { '@xmlns': namespace }]),
  );
}

function buildResponse(path: string, propertiesByStatus: Record<number, Record<string, XmlContent>>): XmlContent {
  const propstats = Object.entries(propertiesByStatus)
    .filter(([, properties]) => Object.keys(properties).length > 0)
    .map(([status, properties]) => ({ 'd:prop': properties, 'd:status': formatStatus(Number(status)) }));
  return { 'd:href': path, 'd:propstat': propstats };
}

/** Returns undefined when the request asks for all properties. */
export function listRequestedProperties(body: XmlElement | undefined): PropertyName[] | undefined {
  const properties = findChild(body, 'd:prop')?.children;
  const totalLength = properties?.reduce((sum, { name, namespace }) => sum + name.length + namespace.length, 0) ?? 0;
  if (totalLength > MAX_TOTAL_NAME_LENGTH) {
    throw new ValidationError(
      `The names in prop have ${totalLength} characters; the limit is ${MAX_TOTAL_NAME_LENGTH}`,
    );
  }
  return properties;
}

export function describeResource(resource: DavResource, requestedProperties: PropertyName[] | undefined): XmlContent {
  const properties = resource.getProperties();
  if (!requestedProperties) {
    return buildResponse(resource.path, { 200: properties });
  }
  const isRequested = (name: string): boolean => requestedProperties.some((property) => property.name === name);
  const foundProperties = Object.fromEntries(Object.entries(properties).filter(([name]) => isRequested(name)));
  if (resource.entry && isRequested('c:calendar-data')) {
    foundProperties['c:calendar-data'] = formatEntry(resource.entry);
  }
  const missingProperties = requestedProperties.filter(({ name }) => !(name in foundProperties));
  return buildResponse(resource.path, { 200: foundProperties, 404: buildEmptyProperties(missingProperties) });
}

export function describeMissingResource(href: string): XmlContent {
  return { 'd:href': href, 'd:status': formatStatus(404) };
}

/** Rejects each property of a PROPPATCH. */
export function rejectPropertyUpdate({ path }: DavResource, body: XmlElement | undefined): XmlContent {
  const properties = body?.children.flatMap((instruction) => listRequestedProperties(instruction) ?? []) ?? [];
  return buildResponse(path, { 403: buildEmptyProperties(properties) });
}
