import type { DemoClass } from './demoClass.ts';

export async function seedLetters(_demoClass: DemoClass): Promise<void> {}
