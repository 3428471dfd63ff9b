import { posix } from 'node:path';
import { buffer } from 'node:stream/consumers';
import type { Request, RequestHandler } from 'express';
import type { FakeEntry, FakeFileTree } from './fakeFileTree.ts';

function formatPropstat(properties: string, status: string): string {
  return `<d:propstat><d:prop>${properties}</d:prop><d:status>HTTP/1.1 ${status}</d:status></d:propstat>`;
}

function formatResponse(baseUrl: string, [path, { fileId, bytes }]: [string, FakeEntry]): string {
  const href = posix.join(baseUrl, ...path.split('/').map(encodeURIComponent), bytes ? '' : '/');
  const id = `<oc:fileid>${fileId}</oc:fileid>`;
  const propstats = bytes
    ? formatPropstat(`<d:resourcetype/><d:getcontentlength>${bytes.length}</d:getcontentlength>${id}`, '200 OK')
    : formatPropstat(`<d:resourcetype><d:collection/></d:resourcetype>${id}`, '200 OK') +
      formatPropstat('<d:getcontentlength/>', '404 Not Found');
  return `<d:response><d:href>${href}</d:href>${propstats}</d:response>`;
}

function formatMultistatus(baseUrl: string, entries: [string, FakeEntry][]): string {
  const responses = entries.map((entry) => formatResponse(baseUrl, entry)).join('');
  return `<?xml version="1.0"?><d:multistatus xmlns:d="DAV:" xmlns:oc="http://owncloud.org/ns">${responses}</d:multistatus>`;
}

/** Handles PUT and MKCOL, and returns the status. */
async function createEntry(tree: FakeFileTree, path: string, request: Request): Promise<number> {
  const bytes = request.method === 'PUT' ? await buffer(request) : null;
  if (tree.entries.has(path)) {
    return bytes ? 412 : 405;
  }
  if (!tree.hasParent(path)) {
    return 409;
  }
  tree.putEntry(path, bytes);
  return 201;
}

export function createWebDavHandler(tree: FakeFileTree): RequestHandler {
  return async (request, response) => {
    const path = posix.resolve(decodeURIComponent(request.path));
    const entry = tree.entries.get(path);
    if (['PUT', 'MKCOL'].includes(request.method)) {
      response.sendStatus(await createEntry(tree, path, request));
    } else if (!entry) {
      response.sendStatus(404);
    } else if (request.method === 'PROPFIND') {
      const children = request.get('Depth') === '1' ? tree.listChildren(path) : [];
      response
        .status(207)
        .type('xml')
        .send(formatMultistatus(request.baseUrl, [[path, entry], ...children]));
    } else {
      response.send(entry.bytes);
    }
  };
}
