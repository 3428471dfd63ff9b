import type { DemoClass } from './demoClass.ts';

export async function seedClassSettings(_demoClass: DemoClass): Promise<void> {}
