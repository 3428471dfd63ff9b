import type { DemoClass } from './demoClass.ts';

export async function seedAttachments(_demoClass: DemoClass): Promise<void> {}
