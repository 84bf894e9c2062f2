import { useMutation, useQuery, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';

import { callApi } from '@/lib/api/client';
import { ApiError, isNetworkError } from '@/lib/api/errors';
import { sendRequest } from '@/lib/api/transport';
import type { Schemas } from '@/lib/api/types';
import { getCurrentLanguage } from '@/lib/i18n';
import { parseServerUrl } from '@/lib/server-url';
import { getServices } from '@/services/registry';
import { getServerUrl, updatePreferences, usePreferencesStore } from '@/stores/preferences-store';
import { startSession } from '@/stores/session-store';

type SessionMutation<Body> = UseMutationResult<Schemas['SessionTokens'], Error, Body>;

function useSessionMutation<Body>(mutationFn: (body: Body) => Promise<Schemas['SessionTokens']>) {
  return useMutation({ mutationFn, onSuccess: startSession, meta: { isErrorInline: true } });
}

export function useSignIn(): SessionMutation<Schemas['LoginRequest']> {
  return useSessionMutation((body) => callApi((api) => api.POST('/auth/login', { body })));
}

export function useRegister(): SessionMutation<Schemas['RegistrationRequest']> {
  return useSessionMutation((body) =>
    callApi((api) => api.POST('/auth/register', { body: { ...body, language: getCurrentLanguage() } })),
  );
}

export function useJoin(): SessionMutation<Schemas['JoinRequest']> {
  return useSessionMutation((body) =>
    callApi((api) => api.POST('/auth/join', { body: { ...body, language: getCurrentLanguage() } })),
  );
}

export function useResetPassword(): SessionMutation<Schemas['PasswordResetRequest']> {
  return useSessionMutation((body) => callApi((api) => api.POST('/auth/password-reset/confirm', { body })));
}

export function useRequestResetCode(): UseMutationResult<unknown, Error, Schemas['EmailRequest']> {
  return useMutation({
    mutationFn: (body) => callApi((api) => api.POST('/auth/password-reset', { body })),
    meta: { isErrorInline: true },
  });
}

export function useRegistrationStatus(): UseQueryResult<Schemas['RegistrationStatus']> {
  const serverUrl = usePreferencesStore(getServerUrl);
  return useQuery({
    queryKey: ['registration', serverUrl],
    queryFn: () => callApi((api) => api.GET('/auth/register')),
  });
}

/** Stores the address once a Gaugewalk server has answered at it. */
export function useSaveServerAddress(): UseMutationResult<void, Error, string> {
  return useMutation({
    mutationFn: async (address) => {
      const serverUrl = parseServerUrl(address, getServices().configuration);
      if (!(await isGaugewalkServer(serverUrl)))
        throw new ApiError({ code: 'server_not_found', field: 'address' });
      updatePreferences({ serverUrl });
    },
    meta: { isErrorInline: true },
  });
}

async function isGaugewalkServer(serverUrl: string): Promise<boolean> {
  try {
    return (
      (JSON.parse(await sendRequest(`${serverUrl}/health`)) as Schemas['Health']).product === 'gaugewalk'
    );
  } catch (error) {
    if (isNetworkError(error)) throw error;
    return false;
  }
}
