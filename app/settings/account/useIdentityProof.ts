import type { Schemas } from '@/services/api/types';
import { FacebookLoginError } from '@/services/facebookLogin';
import { useCurrentUser } from '@/stores/records';
import { useServices } from '@/stores/services';

interface IdentityProofSource {
  needsPassword: boolean;
  /** Uses `password`, or opens Facebook's dialog for a Facebook account. */
  requestProof: (password: string) => Promise<Schemas['IdentityProof']>;
}

export function useIdentityProof(): IdentityProofSource {
  const { facebookLogin } = useServices();
  const needsPassword = useCurrentUser()?.authProvider !== 'facebook';

  async function requestProof(password: string): Promise<Schemas['IdentityProof']> {
    if (needsPassword) {
      return { password };
    }
    const accessToken = await facebookLogin?.requestAccessToken();
    if (accessToken === undefined) {
      throw new FacebookLoginError('The dialog was cancelled or is not configured');
    }
    return { accessToken };
  }

  return { needsPassword, requestProof };
}
