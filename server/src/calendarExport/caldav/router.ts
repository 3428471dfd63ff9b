import { Router, type Request, type Response } from 'express';
import { mapBatches } from '../../batches/batches.ts';
import type { Dependencies } from '../../dependencies.ts';
import { NotFoundError } from '../../http/errors.ts';
import { readRawBody } from '../../http/requestInput.ts';
import { calculateEtag, formatCalendar, formatEntry } from '../formatIcs.ts';
import { loadCalendar, type ExportedCalendar } from '../loadCalendar.ts';
import { sendIcs } from '../sendIcs.ts';
import { authenticateToken } from '../subscriptions.ts';
import {
  describeResource,
  listRequestedProperties,
  rejectPropertyUpdate,
  type ResponseBuilder,
} from './multistatus.ts';
import { runReport } from './reports.ts';
import { buildResourceTree, listChildren, ROOT_PATH } from './resources.ts';
import { formatXmlDocument, formatXmlElements, parseXml, type XmlElement } from './xml.ts';

// A multiget names each resource in about 130 bytes.
const MAX_BODY_BYTES = 1024 * 1024;
const RESPONSES_PER_BATCH = 250;
const XML_METHODS = ['PROPFIND', 'PROPPATCH', 'REPORT'];
const DAV_HEADERS = { DAV: '1, calendar-access', Allow: 'OPTIONS, GET, HEAD, PROPFIND, REPORT' };

function readBasicPassword(request: Request): string {
  const encodedCredentials = /^Basic (.+)$/i.exec(request.get('Authorization') ?? '')?.[1] ?? '';
  const credentials = Buffer.from(encodedCredentials, 'base64').toString();
  return credentials.slice(credentials.indexOf(':') + 1);
}

function sendXml(response: Response, status: number, rootName: string, childrenXml: string): void {
  response.status(status).type('application/xml').send(formatXmlDocument(rootName, childrenXml));
}

async function sendMultistatus(response: Response, responseBuilders: ResponseBuilder[]): Promise<void> {
  const xmlBatches = await mapBatches(responseBuilders, RESPONSES_PER_BATCH, (batch) =>
    formatXmlElements({ 'd:response': batch.map((buildResponse) => buildResponse()) }),
  );
  sendXml(response, 207, 'd:multistatus', xmlBatches.join(''));
}

function sendFailedPrecondition(response: Response, name: string): void {
  sendXml(response, 403, 'd:error', formatXmlElements({ [name]: '' }));
}

async function serveMethod(
  calendar: ExportedCalendar,
  body: XmlElement | undefined,
  request: Request,
  response: Response,
): Promise<void> {
  const tree = buildResourceTree(calendar);
  const path = request.baseUrl + request.path;
  const resource = tree.get(path) ?? tree.get(`${path}/`);
  if (!resource) {
    throw new NotFoundError('Resource');
  }

  switch (request.method) {
    case 'PROPFIND': {
      const requestedProperties = listRequestedProperties(body);
      const resources = request.get('Depth') === '0' ? [resource] : [resource, ...listChildren(tree, resource)];
      return sendMultistatus(
        response,
        resources.map((member) => () => describeResource(member, requestedProperties)),
      );
    }
    case 'PROPPATCH':
      return sendMultistatus(response, [() => rejectPropertyUpdate(resource, body)]);
    case 'REPORT': {
      const result = runReport(tree, resource, body);
      return 'responseBuilders' in result
        ? sendMultistatus(response, result.responseBuilders)
        : sendFailedPrecondition(response, result.failedPrecondition);
    }
    default: {
      const { entry } = resource;
      const formatBody = (): string | Promise<string> => (entry ? formatEntry(entry) : formatCalendar(calendar));
      return sendIcs(request, response, calculateEtag(entry ?? calendar), formatBody);
    }
  }
}

/** A read-only CalDAV server (RFC 4791) with discovery (RFC 6764). The password is a subscription's token. */
export function createCaldavRouter(dependencies: Dependencies): Router {
  const router = Router();
  const redirectToRoot = (_request: Request, response: Response): void => response.redirect(307, ROOT_PATH);
  router.all('/.well-known/caldav', redirectToRoot);
  router.propfind('/', redirectToRoot);

  router.use(ROOT_PATH, async (request, response) => {
    response.locals.routePath = ROOT_PATH;
    response.set(DAV_HEADERS);
    if (request.method === 'OPTIONS') {
      response.end();
      return;
    }
    const access = await authenticateToken(dependencies.db, readBasicPassword(request));
    if (!access) {
      response.set('WWW-Authenticate', 'Basic realm="Ranzen", charset="UTF-8"').sendStatus(401);
      return;
    }
    const hasXmlBody = XML_METHODS.includes(request.method);
    if (!hasXmlBody && request.method !== 'GET' && request.method !== 'HEAD') {
      sendFailedPrecondition(response, 'd:need-privileges');
      return;
    }
    const body = hasXmlBody ? parseXml(String(await readRawBody(request, response, MAX_BODY_BYTES))) : undefined;
    await serveMethod(await loadCalendar(dependencies, access), body, request, response);
  });
  return router;
}
