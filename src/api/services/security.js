import {
  authenticatorSchema,
  recoveryCodesSchema,
  securitySchema,
} from '@alento/domain/schemas/credentials.js';
import { userSchema } from '@alento/domain/schemas/users.js';
import { useMutation, useQuery } from '@tanstack/react-query';
import { keepUser } from '../../store/account.js';
import { api } from '../client.js';
import { refresh } from '../queryClient.js';

export const useSecurity = () =>
  useQuery({
    queryKey: ['security'],
    queryFn: () => api.get('/me/security', { answer: securitySchema }),
  });

// A refusal can also mean that another device changed something.
const useSecurityChange = mutationFn =>
  useMutation({ mutationFn, onSettled: () => refresh('security', 'devices') });

export const useChangePassword = () => useSecurityChange(change => api.put('/me/password', change));

export const useRequestAddressChange = () =>
  useSecurityChange(change => api.post('/me/email/request', change));

export const useChangeAddress = () =>
  useMutation({
    mutationFn: proved => api.put('/me/email', proved, { answer: userSchema }),
    onSuccess: keepUser,
  });

export const useSetUpTwoStep = () =>
  useSecurityChange(proof =>
    api.post('/me/two-step/setup', proof, { answer: authenticatorSchema }),
  );

export const useTurnOnTwoStep = () =>
  useSecurityChange(code => api.put('/me/two-step', { code }, { answer: recoveryCodesSchema }));

export const useTurnOffTwoStep = () =>
  useSecurityChange(proof => api.delete('/me/two-step', proof));

export const useRenewRecoveryCodes = () =>
  useSecurityChange(proof =>
    api.post('/me/two-step/recovery-codes', proof, { answer: recoveryCodesSchema }),
  );
