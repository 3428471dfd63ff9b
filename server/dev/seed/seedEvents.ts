import type { DemoClass } from './demoClass.ts';

export async function seedEvents(_demoClass: DemoClass): Promise<void> {}
