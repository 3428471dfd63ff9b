import type { DemoClass } from './demoClass.ts';

export async function seedChat(_demoClass: DemoClass): Promise<void> {}
