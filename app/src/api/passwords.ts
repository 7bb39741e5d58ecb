import { accountRoutes, type AdminReset } from '@leads/contract/accounts/routes';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useApi } from './session';
import { send } from './transport';

export function requestPasswordReset(body: { email: string }): Promise<{ sendsMail: boolean }> {
  return send(accountRoutes.forgotPassword, { body });
}

export function useChangePassword(): (body: {
  password: string;
  newPassword: string;
}) => Promise<void> {
  const api = useApi();
  return (body) => api.call(accountRoutes.changePassword, { body });
}

export function useAdminResets(): UseQueryResult<AdminReset[]> {
  const api = useApi();
  return useQuery({
    queryKey: ['account', 'admin-resets'],
    queryFn: async ({ signal }) => (await api.call(accountRoutes.adminResets, { signal })).items,
  });
}
