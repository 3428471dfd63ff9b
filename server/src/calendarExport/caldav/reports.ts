import {
  describeMissingResource,
  describeResource,
  listRequestedProperties,
  type ResponseBuilder,
} from './multistatus.ts';
import { compileQueryFilter } from './queryFilter.ts';
import { listChildren, type DavResource } from './resources.ts';
import type { XmlElement } from './xml.ts';

type ReportResult = { responseBuilders: ResponseBuilder[] } | { failedPrecondition: string };

function runMultiget(tree: Map<string, DavResource>, body: XmlElement): ReportResult {
  const requestedProperties = listRequestedProperties(body);
  // An href is a path or a whole URL.
  const paths = body.children
    .filter(({ name }) => name === 'd:href')
    .map(({ text }) => text.replace(/^https?:\/\/[^/]+/, ''));
  const responseBuilders = [...new Set(paths)].map((path) => () => {
    const resource = tree.get(path);
    return resource?.entry ? describeResource(resource, requestedProperties) : describeMissingResource(path);
  });
  return { responseBuilders };
}

function runQuery(candidates: DavResource[], body: XmlElement): ReportResult {
  const requestedProperties = listRequestedProperties(body);
  const matchesFilter = compileQueryFilter(body);
  if (!matchesFilter) {
    return { failedPrecondition: 'c:supported-filter' };
  }
  const matches = candidates.filter(({ entry }) => entry && matchesFilter(entry));
  return { responseBuilders: matches.map((resource) => () => describeResource(resource, requestedProperties)) };
}

export function runReport(
  tree: Map<string, DavResource>,
  resource: DavResource,
  body: XmlElement | undefined,
): ReportResult {
  switch (body?.name) {
    case 'c:calendar-multiget':
      return runMultiget(tree, body);
    case 'c:calendar-query':
      return runQuery([resource, ...listChildren(tree, resource)], body);
    default:
      return { failedPrecondition: 'd:supported-report' };
  }
}
