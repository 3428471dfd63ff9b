import type { Dependencies } from '../../src/dependencies.ts';
import { createDemoClass } from './demoClass.ts';
import { seedTasks } from './seedTasks.ts';

/** Builds class 7b around the current date, through the same services that the routes call. */
export async function seedDemoClass(dependencies: Dependencies): Promise<void> {
  const demoClass = await createDemoClass(dependencies);
  await seedTasks(demoClass);
}
