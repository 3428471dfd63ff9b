import { useMemo } from 'react';
import { createFileTransfers, type FileTransfers } from '@/services/files/fileTransfers';
import { useServices } from './services';
import { useSession } from './session';

export function useFileTransfers(): FileTransfers {
  const services = useServices();
  const { token } = useSession();
  return useMemo(() => createFileTransfers(services, token), [services, token]);
}
