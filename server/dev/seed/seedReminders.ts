import type { DemoClass } from './demoClass.ts';

export async function seedReminders(_demoClass: DemoClass): Promise<void> {}
