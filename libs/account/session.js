import { CodedError } from '../errors.js';

const KEY = 'smalt:1:session';

const GUEST = {
  user: null,
  // The address that the server signed out, until the user signs in or dismisses the note.
  expiredEmail: null,
  offersUpload: false
};

/** Who is signed in. The profile lives in plain storage and the token in the secure store. */
export function createSessionStore({ storage, tokenStore, createStore }) {
  const state = createStore(() => ({ ...GUEST, declinedUpload: [] }));
  let token = null;

  const store = (values) =>
    storage.setItem(KEY, JSON.stringify({ ...state.getState(), ...values }));

  // These changes take effect even on a full device. At worst a note shows again after a restart.
  async function note(values) {
    state.setState(values);
    await store(values).catch(() => {});
  }

  async function load() {
    try {
      const saved = { ...GUEST, ...JSON.parse(await storage.getItem(KEY)) };
      token = saved.user ? await tokenStore.read().catch(() => null) : null;
      // After a restore from a backup, the profile exists and the token is missing or unreadable.
      const lostToken = saved.user && !token;
      state.setState(lostToken ? { ...saved, ...GUEST, expiredEmail: saved.user.email } : saved);
    } catch {
      // An unreadable session costs a sign-in. It must not keep the user from their palettes.
      state.setState(GUEST);
    }
  }

  async function begin(login, hasGuestRecords) {
    const { user } = login;
    const offersUpload = hasGuestRecords && !state.getState().declinedUpload.includes(user.id);
    const values = { user, expiredEmail: null, offersUpload };
    try {
      // In this order, a crash between writes never pairs one account's token with another's id.
      await store(GUEST);
      await tokenStore.write(login.token);
      await store(values);
    } catch (cause) {
      throw new CodedError('storageFailed', 'The device refused to store the sign-in.', { cause });
    }
    token = login.token;
    state.setState(values);
  }

  async function end({ expired = false } = {}) {
    const expiredEmail = expired ? state.getState().user.email : null;
    token = null;
    await Promise.allSettled([note({ ...GUEST, expiredEmail }), tokenStore.clear()]);
  }

  function closeUploadOffer({ declined }) {
    const { user, declinedUpload } = state.getState();
    const others = declinedUpload.filter((id) => id !== user?.id);
    return note({
      offersUpload: false,
      declinedUpload: declined && user ? [...others, user.id] : others
    });
  }

  return {
    state,
    load,
    begin,
    end,
    closeUploadOffer,
    dismissExpiry: () => note({ expiredEmail: null }),
    token: () => token,
    userId: () => state.getState().user?.id ?? null
  };
}
