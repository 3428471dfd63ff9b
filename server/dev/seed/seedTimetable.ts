import type { DemoClass } from './demoClass.ts';

export async function seedTimetable(_demoClass: DemoClass): Promise<void> {}
