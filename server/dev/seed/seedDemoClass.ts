import type { Dependencies } from '../../src/dependencies.ts';
import { setHomeLocation } from '../../src/weather/homeLocation.ts';
import { createDemoClass, deletePendingNotifications } from './demoClass.ts';
import { seedAttachments } from './seedAttachments.ts';
import { seedChat } from './seedChat.ts';
import { getSiblingClass, seedClassSettings } from './seedClassSettings.ts';
import { seedEvents } from './seedEvents.ts';
import { seedGrades } from './seedGrades.ts';
import { seedLetters } from './seedLetters.ts';
import { seedNotes } from './seedNotes.ts';
import { seedReminders } from './seedReminders.ts';
import { seedSubstitutions } from './seedSubstitutions.ts';
import { seedTasks } from './seedTasks.ts';
import { seedTimetable } from './seedTimetable.ts';

/** Builds class 7b around the current date, through the same services that the routes call. */
export async function seedDemoClass(dependencies: Dependencies): Promise<void> {
  const demoClass = await createDemoClass(dependencies);
  await seedTasks(demoClass);
  await seedClassSettings(demoClass);
  await seedTimetable(demoClass);
  await seedSubstitutions(demoClass);
  await seedEvents(demoClass);
  await seedChat(demoClass);
  await seedAttachments(demoClass);
  await seedLetters(demoClass);
  await seedReminders(demoClass);
  await seedGrades(demoClass);
  await seedNotes(demoClass);
  await setHomeLocation(demoClass.admin, { town: 'Frechen', lat: 50.91, lon: 6.81 });
  for (const { classId } of [demoClass, await getSiblingClass(demoClass)]) {
    await deletePendingNotifications(dependencies, classId);
  }
}
