import { minutesInDay } from 'date-fns/constants';
import { subMinutes } from 'date-fns/subMinutes';
import { eq } from 'drizzle-orm';
import { findUserByEmail, signUp } from '../../src/auth/accounts.ts';
import { userCollection } from '../../src/auth/collections.ts';
import { signUpSchema } from '../../src/auth/schemas.ts';
import { classCollection } from '../../src/classes/collections.ts';
import { createClass } from '../../src/classes/createClass.ts';
import { joinClass } from '../../src/classes/invites.ts';
import type { Dependencies, UserContext } from '../../src/dependencies.ts';
import { pendingNotifications } from '../../src/notifications/tables.ts';
import { getSchoolYearStart } from '../../src/schoolCalendar/schoolDays.ts';
import { selectClassSubjects } from '../../src/subjects/service.ts';
import { getRow } from '../../src/sync/collection.ts';
import { runWrite } from '../../src/sync/runWrite.ts';
import { getSchoolDate } from '../../src/time/plainDate.ts';
import { buildDemoCalendar, DEMO_FEDERAL_STATE, type DemoCalendar } from './demoCalendar.ts';

interface DemoLogin {
  displayName: string;
  email: string;
}

export const DEMO_PASSWORD = 'ranzen-demo';

export const DEMO_LOGINS = {
  admin: { displayName: 'Lena', email: 'lena@example.org' },
  member: { displayName: 'Jonas', email: 'jonas@example.org' },
  parent: { displayName: 'Katrin Fischer', email: 'fischer@example.org' },
} satisfies Record<string, DemoLogin>;

const OTHER_STUDENT_NAMES = ['Mia', 'Elif', 'Noah', 'Daria', 'Ben', 'Amira', 'Paul', 'Sofia'];
const OTHER_PARENT_NAMES = ['Anja Brandt', 'Selin Demir', 'Olena Kovalenko', 'Marek Nowak', 'Julia Weber'];
const CLASS_AGE_MINUTES = 90 * minutesInDay;
export const SEED_IP_ADDRESS = '127.0.0.1';

/** What each feature's seed function needs in order to call its own services as a demo user. */
export interface DemoClass {
  classId: string;
  schoolId: string;
  calendar: DemoCalendar;
  admin: UserContext;
  member: UserContext;
  parent: UserContext;
  getUser(displayName: string): UserContext;
  getSubjectId(shortName: string): string;
}

function getMapValue<Value>(map: Map<string, Value>, key: string): Value {
  const value = map.get(key);
  if (value === undefined) {
    throw new Error(`The demo class has no entry for key ${key}`);
  }
  return value;
}

function buildLogin(displayName: string): DemoLogin {
  return { displayName, email: `${displayName.toLowerCase().replace(' ', '.')}@example.org` };
}

export async function createVerifiedUser(dependencies: Dependencies, login: DemoLogin): Promise<UserContext> {
  const { user } = await signUp(
    dependencies,
    signUpSchema.parse({ ...login, password: DEMO_PASSWORD, acceptedTerms: true }),
    SEED_IP_ADDRESS,
  );
  await runWrite(dependencies, [user.id], (write) =>
    write.updateWhere(userCollection, user.id, undefined, { emailVerifiedAt: write.now }),
  );
  return { ...dependencies, userId: user.id };
}

/** Returns `context` with its clock set to `minuteCount` minutes ago, so that seeded records have a history. */
export function backdateContext(context: UserContext, minuteCount: number): UserContext {
  return { ...context, clock: { now: () => subMinutes(context.clock.now(), minuteCount) } };
}

/** Seeded exams, substitutions and letters are history, so they must cause no notification or mail. */
export async function deletePendingNotifications({ db }: Dependencies, classId: string): Promise<void> {
  await db.delete(pendingNotifications).where(eq(pendingNotifications.classId, classId));
}

export async function hasDemoAccounts({ db }: Dependencies): Promise<boolean> {
  const accounts = await Promise.all(Object.values(DEMO_LOGINS).map(({ email }) => findUserByEmail(db, email)));
  return accounts.some((account) => account !== undefined);
}

export async function createDemoClass(dependencies: Dependencies): Promise<DemoClass> {
  const { db, clock } = dependencies;
  const today = getSchoolDate(clock.now());
  const startYear = getSchoolYearStart(today);
  const admin = await createVerifiedUser(dependencies, DEMO_LOGINS.admin);
  const { id: classId, schoolId } = await createClass(backdateContext(admin, CLASS_AGE_MINUTES), {
    name: '7b',
    schoolName: 'Gymnasium am Stadtwald',
    schoolYear: `${startYear}/${(startYear + 1) % 100}`,
    federalState: DEMO_FEDERAL_STATE,
    town: 'Köln',
    lat: 50.93,
    lon: 6.95,
  });

  const { inviteCode, parentInviteCode } = await getRow(db, classCollection, classId);
  const students = [DEMO_LOGINS.member, ...OTHER_STUDENT_NAMES.map(buildLogin)];
  const parents = [DEMO_LOGINS.parent, ...OTHER_PARENT_NAMES.map(buildLogin)];
  const usersByName = new Map([[DEMO_LOGINS.admin.displayName, admin]]);
  for (const login of [...students, ...parents]) {
    const user = await createVerifiedUser(dependencies, login);
    await joinClass(
      backdateContext(user, CLASS_AGE_MINUTES),
      students.includes(login) ? inviteCode : parentInviteCode,
      SEED_IP_ADDRESS,
    );
    usersByName.set(login.displayName, user);
  }

  const subjectIdsByShortName = new Map(
    (await selectClassSubjects(db, classId)).map(({ shortName, id }) => [shortName, id]),
  );
  return {
    classId,
    schoolId,
    calendar: buildDemoCalendar(today),
    admin,
    member: getMapValue(usersByName, DEMO_LOGINS.member.displayName),
    parent: getMapValue(usersByName, DEMO_LOGINS.parent.displayName),
    getUser: (displayName) => getMapValue(usersByName, displayName),
    getSubjectId: (shortName) => getMapValue(subjectIdsByShortName, shortName),
  };
}
