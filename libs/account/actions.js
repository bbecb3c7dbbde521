import { planAdoption, planRelease, recordsOf } from '../records/index.js';

/** What a user can do with their account. Each action rejects with a coded error. */
export function createAccountActions({ api, session, records, sync, edit }) {
  // A device keeps a deleted account's palettes unless its user is deleting it here and chose not to.
  let keepsCopies = true;

  const entering = (request) => async (form) => {
    const login = await request(form);
    await session.begin(login, recordsOf(records.state.getState(), null).length > 0);
    sync.run();
  };

  /** Works offline too: the device forgets the token, which then lapses on the server. */
  async function signOut() {
    const token = session.token();
    await session.end();
    api.signOut(token).catch(() => {});
  }

  async function leaveDeletedAccount() {
    const ownerId = session.userId();
    if (!ownerId) return;
    const releasePlan = planRelease(ownerId, keepsCopies);
    // Records first: if this write fails, the token remains and the next 401 repeats the release.
    await records.change(releasePlan);
    await session.end();
    // The second pass covers writes that were queued while the session was still open.
    await records.change(releasePlan);
    await sync.clearCursor(ownerId);
  }

  /** The server refused a token. A late refusal of an earlier one changes nothing. */
  async function loseAccess(token, { accountDeleted }) {
    if (token !== session.token()) return;
    await (accountDeleted ? leaveDeletedAccount() : session.end({ expired: true }));
  }

  async function deleteAccount({ keepCopies }) {
    keepsCopies = keepCopies;
    try {
      // Palettes made on other devices must be here before the only other copy is destroyed.
      const failure = keepCopies && (await sync.run());
      if (failure) throw failure;
      await api.deleteAccount();
      await leaveDeletedAccount();
    } catch (error) {
      // An earlier try got through, and only its reply was lost.
      if (!error.details?.accountDeleted) throw error;
    } finally {
      keepsCopies = true;
    }
  }

  async function uploadGuestRecords() {
    await edit(planAdoption);
    await session.closeUploadOffer({ declined: false });
  }

  return {
    register: entering(api.register),
    signIn: entering(api.signIn),
    resetPassword: entering(api.resetPassword),
    requestResetCode: api.requestResetCode,
    signOut,
    loseAccess,
    deleteAccount,
    uploadGuestRecords,
    declineUpload: () => session.closeUploadOffer({ declined: true }),
    dismissExpiry: session.dismissExpiry
  };
}
