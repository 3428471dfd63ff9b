import type { Schemas } from '@/services/api/types';
import type { SignInShortcut } from '@/services/services';

const DEMO_PASSWORD = 'ranzen-demo';

/** The accounts that the server's dev entry seeds. */
export const DEMO_LOGINS: Record<Schemas['Role'], SignInShortcut> = {
  admin: { label: 'Demo admin', email: 'lena@example.org', password: DEMO_PASSWORD },
  member: { label: 'Member', email: 'jonas@example.org', password: DEMO_PASSWORD },
  parent: { label: 'Parent', email: 'fischer@example.org', password: DEMO_PASSWORD },
};
