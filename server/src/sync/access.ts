import { and, eq, not, sql, type SQL } from 'drizzle-orm';
import { ROLES, type Role } from '../classes/roles.ts';
import { classes, memberships } from '../classes/tables.ts';
import { getFirstRow, type Queryable } from '../database/database.ts';
import { definePreparedQuery, matchAny, SINGLE_ROW } from '../database/preparedQuery.ts';
import { ForbiddenError, NotFoundError } from '../http/errors.ts';
import type { Collection, Row, SyncedFields, SyncedTable } from './collection.ts';

/** A user's view of one scope. */
export interface Viewer {
  userId: string;
  /** `owner` in the user's own scope. In a school, the user's highest role among its classes. */
  role: Role | 'owner';
  /** Changes whenever the viewer's rights may have changed, which invalidates their cursor. */
  accessTag: string;
}

export interface ClassAccess {
  userId: string;
  classId: string;
  schoolId: string;
  role: Role;
  revision: number;
}

/** A user's current memberships: the input of every permission check. */
export interface Access {
  userId: string;
  classes: ClassAccess[];
}

/** A single value, so that a write can read it in one query with its other checks. */
function buildAccessSql(matchUsers: SQL): SQL<ClassAccess[]> {
  const { userId, classId, role, revision, deleted } = memberships;
  const entry = sql`json_build_object(
    'userId', ${userId}, 'classId', ${classId}, 'schoolId', ${classes.schoolId}, 'role', ${role}, 'revision', ${revision})`;
  const subquery = sql`select coalesce(json_agg(${entry}), '[]')
    from ${memberships} join ${classes} on ${eq(classes.id, classId)} where ${and(matchUsers, not(deleted))}`;
  return sql`(${subquery})`;
}

/** Takes the placeholder `userId`. */
export const userAccessSql = buildAccessSql(eq(memberships.userId, sql.placeholder('userId')));
const batchAccessSql = buildAccessSql(matchAny(memberships.userId, 'userIds'));

const getUserAccessQuery = definePreparedQuery((db) =>
  db.select({ classes: userAccessSql }).from(SINGLE_ROW).prepare('select_user_access'),
);
const getBatchAccessQuery = definePreparedQuery((db) =>
  db.select({ classes: batchAccessSql }).from(SINGLE_ROW).prepare('select_batch_access'),
);

export async function selectClassAccess(db: Queryable, userIds: string[]): Promise<ClassAccess[]> {
  return getFirstRow(await getBatchAccessQuery(db).execute({ userIds })).classes;
}

export async function loadAccess(db: Queryable, userId: string): Promise<Access> {
  const { classes } = getFirstRow(await getUserAccessQuery(db).execute({ userId }));
  return { userId, classes };
}

export function createOwnerViewer(userId: string): Viewer {
  return { userId, role: 'owner', accessTag: 'owner' };
}

export function findViewer({ userId, classes }: Access, scopeId: string): Viewer | undefined {
  if (scopeId === userId) {
    return createOwnerViewer(userId);
  }
  const classAccess = classes.find(({ classId }) => classId === scopeId);
  if (classAccess) {
    return { userId, role: classAccess.role, accessTag: String(classAccess.revision) };
  }
  const schoolRoles = classes.filter(({ schoolId }) => schoolId === scopeId).map(({ role }) => role);
  const highestRole = ROLES.find((role) => schoolRoles.includes(role));
  return highestRole && { userId, role: highestRole, accessTag: highestRole };
}

/** Throws 404 for a non-member of `classId`, and 403 for a member whose role is not in `allowedRoles`. */
export function requireRole(access: Access, classId: string, allowedRoles: readonly Role[]): ClassAccess {
  const classAccess = access.classes.find((candidate) => candidate.classId === classId);
  if (!classAccess) {
    throw new NotFoundError('Class');
  }
  if (!allowedRoles.includes(classAccess.role)) {
    throw new ForbiddenError(`role is ${classAccess.role}, expected ${allowedRoles.join(' or ')}`);
  }
  return classAccess;
}

export function findVisibleRecord<Table extends SyncedTable, ApiRecord extends SyncedFields>(
  access: Access,
  collection: Collection<Table, ApiRecord>,
  row: Row<Table>,
): ApiRecord | null {
  const viewer = findViewer(access, row.scopeId);
  return viewer ? collection.toRecord(row, viewer) : null;
}

/** Returns what the user may see of `row`, and throws 404 if that is nothing. */
export function requireVisibleRecord<Table extends SyncedTable, ApiRecord extends SyncedFields>(
  access: Access,
  collection: Collection<Table, ApiRecord>,
  row: Row<Table>,
): ApiRecord {
  const record = findVisibleRecord(access, collection, row);
  if (!record) {
    throw new NotFoundError('Record');
  }
  return record;
}
