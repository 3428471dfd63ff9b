import type { DemoClass } from './demoClass.ts';

export async function seedSubstitutions(_demoClass: DemoClass): Promise<void> {}
