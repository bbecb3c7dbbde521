import { services } from './services.js';
import { useSession, workspace } from './useRecords.js';

/** Who is signed in, whether this build has accounts at all, and the account's actions. */
export default function useAccount() {
  return {
    user: useSession((session) => session.user),
    expiredEmail: useSession((session) => session.expiredEmail),
    offersUpload: useSession((session) => session.offersUpload),
    available: Boolean(services().api.baseUrl),
    ...workspace().account
  };
}
