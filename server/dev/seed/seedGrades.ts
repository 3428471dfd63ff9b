import type { DemoClass } from './demoClass.ts';

export async function seedGrades(_demoClass: DemoClass): Promise<void> {}
