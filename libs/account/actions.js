import { planAdoption, planRelease, recordsOf } from '../records/index.js';

/** What a user can do with their account. Each action rejects with a coded error. */
export function createAccountActions({ api, session, records, sync, edit }) {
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

  async function deleteAccount({ keepCopies }) {
    const ownerId = session.userId();
    // Palettes made on other devices must be here before the only other copy is destroyed.
    const failure = keepCopies && (await sync.run());
    if (failure) throw failure;
    await api.deleteAccount();
    await session.end();
    await records.change(planRelease(ownerId, keepCopies));
    await sync.forget(ownerId);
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
    deleteAccount,
    uploadGuestRecords,
    declineUpload: () => session.closeUploadOffer({ declined: true }),
    dismissExpiry: session.dismissExpiry
  };
}
