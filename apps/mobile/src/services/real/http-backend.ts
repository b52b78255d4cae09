import { ERROR_STATUS, type ErrorAnswer } from '@cardfold/core/protocol';
import { create, type AxiosError, type Method } from 'axios';
import { BackendError, type Backend, type FailureCode } from '../backend';

const TIMEOUT_MS = 20_000;
const LOOPBACK = /^http:\/\/(localhost|127(\.\d+){3}|\[::1\])(:\d+)?(\/|$)/;

/** A proxy or a captive portal answers without our codes, and must not be taken for a refusal. */
function codeOf({ response }: AxiosError<Partial<ErrorAnswer> | null>): FailureCode {
  if (!response) return 'offline';
  const code = response.data?.code;
  if (code && code in ERROR_STATUS) return code;
  const plain = (['signedOut', 'tooLarge', 'tooManyRequests'] as const).find(
    (each) => ERROR_STATUS[each] === response.status,
  );
  return plain ?? 'unavailable';
}

/** An empty address means the origin that served the web app. */
export function httpBackend(address: string): Backend {
  if (address && !address.startsWith('https://') && !LOOPBACK.test(address)) {
    throw new Error('EXPO_PUBLIC_API_URL must start with https:// unless it is a loopback address');
  }
  const client = create({
    baseURL: address,
    timeout: TIMEOUT_MS,
    responseType: 'json',
    transitional: { silentJSONParsing: false },
  });
  client.interceptors.response.use(undefined, (error: AxiosError<ErrorAnswer>) => {
    throw new BackendError(codeOf(error));
  });

  const caller =
    (headers?: Record<string, string>) =>
    async <Answer>(method: Method, url: string, data?: unknown) =>
      (await client.request<Answer>({ method, url, data, headers })).data;

  return {
    requestCode: (request) => caller()('POST', '/auth/request-code', request),
    verify: (request) => caller()('POST', '/auth/verify', request),
    withToken(token) {
      const call = caller({ Authorization: `Bearer ${token}` });
      return {
        pull: (since) => call('GET', since ? `/sync?since=${encodeURIComponent(since)}` : '/sync'),
        push: (groups) => call('POST', '/sync', { groups }),
        rates: () => call('GET', '/rates'),
        createBudget: (budget) => call('POST', '/budgets', budget),
        changeBudget: (id, patch) => call('PATCH', `/budgets/${id}`, patch),
        removeBudget: (id) => call('DELETE', `/budgets/${id}`),
        invite: (id, invitation) => call('POST', `/budgets/${id}/invites`, invitation),
        withdrawInvitation: (id, email) =>
          call('DELETE', `/budgets/${id}/invites/${encodeURIComponent(email)}`),
        dropMember: (id, userId) => call('DELETE', `/budgets/${id}/members/${userId}`),
        shareAccount: (id, accountId) => call('PUT', `/budgets/${id}/accounts/${accountId}`),
        unshareAccount: (id, accountId) => call('DELETE', `/budgets/${id}/accounts/${accountId}`),
        signOut: () => call('POST', '/auth/sign-out'),
        eraseUser: () => call('DELETE', '/account'),
      };
    },
  };
}
