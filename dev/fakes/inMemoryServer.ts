import type { Fetch } from '@/services/api/apiClient';
import type { paths } from '@/services/api/schema.generated';
import type { CollectionName, RecordOf, SyncedRecord } from '@/services/api/types';
import type { Clock } from '@/services/clock';
import { parseTrustedJson } from '@/services/storage';
import { createEchoSocket } from './echoSocket';

/** The collections that get the versioned routes POST /{collection} and PATCH and DELETE /{collection}/{id}. */
const VERSIONED_COLLECTIONS: CollectionName[] = ['tasks', 'events', 'grades', 'notes', 'reminders'];
const USER_SCOPED_COLLECTIONS: string[] = ['grades', 'notes', 'reminders'];

type Fields = Record<string, unknown>;

export interface RecordedRequest {
  method: string;
  path: string;
  query: URLSearchParams;
  /** The JSON body, or an empty object. */
  body: Fields;
  idempotencyKey: string | null;
}

/** Returns a Response, a JSON body, or undefined for 204. */
type Handler = (request: RecordedRequest, ...pathParameters: string[]) => unknown;

export function buildErrorResponse(status: number, code: string, currentRecord?: SyncedRecord): Response {
  return new Response(JSON.stringify({ code, message: code, currentRecord }), {
    status,
    headers: { 'Content-Type': 'application/json' },
  });
}

/** Stores one user's records and checks versions. Permissions and business rules exist only in the real server. */
export class InMemoryServer {
  readonly requests: RecordedRequest[] = [];
  readonly socket = createEchoSocket(() => this.isReachable);
  private isReachable = true;
  private revision = 0;
  private readonly entries = new Map<string, { collection: CollectionName; record: SyncedRecord }>();
  private readonly routes: { method: string; pattern: RegExp; handler: Handler }[] = [];

  constructor(
    private readonly userId: string,
    private readonly clock: Clock,
  ) {
    this.stubRoute('GET', '/me/changes', (request) => this.listChanges(request, userId));
    this.stubRoute('GET', '/classes/{classId}/changes', (request, classId) => this.listChanges(request, classId));
    this.stubRoute('GET', '/schools/{schoolId}/changes', (request, schoolId) => this.listChanges(request, schoolId));
    this.stubRoute('PUT', '/tasks/{id}/status', ({ body }, id) =>
      this.storeRecord('taskStatuses', { ...body, id, scopeId: userId }),
    );
    for (const collection of VERSIONED_COLLECTIONS) {
      this.addRoute('POST', `/${collection}`, ({ body }) => this.createRecord(collection, body));
      this.addRoute('PATCH', `/${collection}/{id}`, ({ body }, id) => this.editRecord(collection, id, body));
      this.addRoute('DELETE', `/${collection}/{id}`, ({ query }, id) =>
        this.editRecord(collection, id, { version: Number(query.get('version')), deleted: true }),
      );
    }
  }

  readonly fetch: Fetch = async (fetchRequest) => {
    if (!this.isReachable) {
      throw new TypeError('Network request failed');
    }
    const { method, headers } = fetchRequest;
    const { pathname: path, searchParams: query } = new URL(fetchRequest.url);
    const json = headers.get('Content-Type') === 'application/json' ? await fetchRequest.text() : '';
    const request = {
      method,
      path,
      query,
      body: parseTrustedJson<Fields>(json || '{}'),
      idempotencyKey: headers.get('Idempotency-Key'),
    };
    this.requests.push(request);

    const route = this.routes.find((candidate) => candidate.method === method && candidate.pattern.test(path));
    const pathParameters = route?.pattern.exec(path)?.slice(1) ?? [];
    const result = route ? await route.handler(request, ...pathParameters) : buildErrorResponse(404, 'not_found');
    if (result instanceof Response) {
      return result;
    }
    return result === undefined ? new Response(null, { status: 204 }) : new Response(JSON.stringify(result));
  };

  /** Adds a route, or replaces one. The returned function removes it again. */
  stubRoute(method: string, path: keyof paths, handler: Handler): () => void {
    return this.addRoute(method, path, handler);
  }

  setReachable(isReachable: boolean): void {
    this.isReachable = isReachable;
    if (!isReachable) {
      this.socket.closeAll();
    }
  }

  /** Stores `record` under the next revision and echoes it to the sockets. */
  putRecord<Name extends CollectionName>(collection: Name, record: RecordOf<Name>): RecordOf<Name> {
    return { ...record, revision: this.storeRecord(collection, record).revision };
  }

  listRecords(collection: CollectionName): SyncedRecord[] {
    return [...this.entries.values()].filter((entry) => entry.collection === collection).map(({ record }) => record);
  }

  private addRoute(method: string, path: string, handler: Handler): () => void {
    const route = { method, pattern: new RegExp(`^${path.replace(/\{\w+\}/g, '([^/]+)')}$`), handler };
    this.routes.unshift(route);
    return () => void this.routes.splice(this.routes.indexOf(route), 1);
  }

  private storeRecord(collection: CollectionName, fields: Fields & Pick<SyncedRecord, 'id' | 'scopeId'>): SyncedRecord {
    const record = { deleted: false, ...fields, revision: ++this.revision };
    this.entries.set(`${collection}/${record.scopeId}/${record.id}`, { collection, record });
    this.socket.broadcast({ type: 'record.changed', collection, record });
    return record;
  }

  private listChanges({ query }: RecordedRequest, scopeId: string): object {
    const recordsByCollection: Record<string, SyncedRecord[]> = {};
    for (const { collection, record } of this.entries.values()) {
      if (record.scopeId === scopeId && record.revision > Number(query.get('since'))) {
        (recordsByCollection[collection] ??= []).push(record);
      }
    }
    return {
      ...recordsByCollection,
      cursor: String(this.revision),
      revision: this.revision,
      hasMore: false,
      reset: false,
    };
  }

  private createRecord(collection: CollectionName, body: Fields): SyncedRecord {
    const now = this.clock.now().toISOString();
    const isUserScoped = body.visibility === 'private' || USER_SCOPED_COLLECTIONS.includes(collection);
    const scopeId = isUserScoped ? this.userId : String(body.classId);
    const authorship = { createdBy: this.userId, createdAt: now, updatedBy: this.userId, updatedAt: now };
    return this.storeRecord(collection, {
      ...body,
      ...authorship,
      id: String(body.id),
      scopeId,
      version: 1,
      purged: false,
    });
  }

  private editRecord(collection: CollectionName, id: string, edit: Fields): SyncedRecord | Response {
    const record = this.listRecords(collection).find((candidate) => candidate.id === id);
    if (!record) {
      return buildErrorResponse(404, 'not_found');
    }
    if (record.version !== edit.version) {
      return buildErrorResponse(409, 'version_conflict', record);
    }
    const authorship = { updatedBy: this.userId, updatedAt: this.clock.now().toISOString() };
    return this.storeRecord(collection, { ...record, ...edit, ...authorship, version: Number(edit.version) + 1 });
  }
}
