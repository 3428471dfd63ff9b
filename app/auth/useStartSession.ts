import { unwrapData } from '@/services/api/apiClient';
import type { Schemas } from '@/services/api/types';
import { useServices } from '@/stores/services';
import { startSession } from '@/stores/session';

/** Returns a function that opens the session which an auth route answers with. */
export function useStartSession(): (
  call: Promise<{ data?: Schemas['AuthResult']; response: Response }>,
) => Promise<void> {
  const services = useServices();
  return async (call) => startSession(services, await unwrapData(call));
}
