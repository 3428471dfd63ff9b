import { boolean, index, integer, pgTable, text, timestamp, uuid } from 'drizzle-orm/pg-core';
import { users } from '../auth/tables.ts';
import { schools } from '../schools/tables.ts';
import { defineKeyedIndexes, defineSyncedIndexes, INSTANT, keyedColumns, syncedColumns } from '../sync/columns.ts';
import { ROLES } from './roles.ts';

export const MEMBER_STATUSES = ['active', 'left', 'removed'] as const;
export const RESPONSIBILITIES = ['homework', 'exams', 'events'] as const;

export const classes = pgTable(
  'classes',
  {
    ...syncedColumns,
    version: integer().notNull().default(1),
    schoolId: uuid()
      .notNull()
      .references(() => schools.id),
    name: text().notNull(),
    schoolYear: text().notNull(),
    inviteCode: text().notNull().unique(),
    parentInviteCode: text().notNull().unique(),
    joiningClosed: boolean().notNull().default(false),
    createdBy: uuid().references(() => users.id, { onDelete: 'set null' }),
    createdAt: timestamp(INSTANT).notNull(),
  },
  (table) => [...defineSyncedIndexes(table), index().on(table.schoolId), index().on(table.createdBy)],
);

/** The source of permissions. In the user's scope, keyed by class id; its tombstone outlives the class. */
export const memberships = pgTable(
  'memberships',
  {
    ...keyedColumns,
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    classId: uuid().notNull(),
    role: text({ enum: ROLES }).notNull(),
    joinedAt: timestamp(INSTANT).notNull(),
  },
  (table) => [...defineKeyedIndexes(table), index().on(table.userId), index().on(table.classId)],
);

/** The member list. In the class's scope, keyed by user id. Former members stay, so that their entries keep a name. */
export const members = pgTable(
  'members',
  {
    ...keyedColumns,
    displayName: text().notNull(),
    role: text({ enum: ROLES }).notNull(),
    status: text({ enum: MEMBER_STATUSES }).notNull(),
    /** Shown to the class; they grant no rights. */
    responsibilities: text({ enum: RESPONSIBILITIES }).array().notNull().default([]),
    /** Null on a tombstone. */
    joinedAt: timestamp(INSTANT),
  },
  defineKeyedIndexes,
);

export type ClassRow = typeof classes.$inferSelect;
export type MembershipRow = typeof memberships.$inferSelect;
export type MemberRow = typeof members.$inferSelect;
