import type { DemoClass } from './demoClass.ts';

export async function seedNotes(_demoClass: DemoClass): Promise<void> {}
