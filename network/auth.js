import { expectAnswer } from './client.js';

export function authCalls(send) {
  const post = (url, data) => send({ method: 'post', url, data, token: null });
  const enter = async (url, data) =>
    expectAnswer(await post(url, data), (login) => login.token && login.user);

  return {
    register: ({ email, password }) => enter('/auth/register', { email, password }),
    signIn: ({ email, password }) => enter('/auth/login', { email, password }),
    requestResetCode: ({ email }) => post('/auth/forgot-password', { email }),
    resetPassword: ({ email, code, password }) =>
      enter('/auth/reset-password', { email, code, password }),
    signOut: (token) => send({ method: 'post', url: '/auth/logout', data: {}, token }),
    // Only 204 confirms the deletion: a captive portal responds with 200.
    deleteAccount: () =>
      send({ method: 'delete', url: '/account', validateStatus: (status) => status === 204 })
  };
}
