import { requestPermission } from '@/stores/push/permission';
import { useServices } from '@/stores/services';
import { showErrorToast } from '../shell/errorMessages';

/** Returns a function that shows the system's prompt if it still can, without waiting for the answer. */
export function usePermissionRequest(): () => void {
  const { pushGateway } = useServices();
  return () => void requestPermission(pushGateway).catch(showErrorToast);
}
