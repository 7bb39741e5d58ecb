import { settingsRoutes, type UserSettings } from '@leads/contract/settings/routes';
import { useMutation, useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { savedOnDevice } from './query-cache';
import { useApi, useUser } from './session';
import { useUnsent } from './unsent';

const KEY = ['settings'];

export type SettingsChange = Partial<UserSettings>;

export function useSettings(): UseQueryResult<UserSettings> {
  const api = useApi();
  const unsent = useUnsent<SettingsChange>(KEY);
  return useQuery({
    queryKey: KEY,
    queryFn: ({ signal }) => api.call(settingsRoutes.get, { signal }),
    select: (settings): UserSettings => Object.assign({}, settings, ...unsent),
    ...savedOnDevice,
  });
}

export function useChangeSettings(
  onError: (error: Error) => void,
): (change: SettingsChange) => void {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationKey: KEY,
    scope: { id: 'settings' },
    mutationFn: (body: SettingsChange) => api.call(settingsRoutes.change, { body }),
    async onSuccess(settings, { units }) {
      await queryClient.cancelQueries({ queryKey: KEY });
      queryClient.setQueryData(KEY, settings);
      // Screens read units from the account, which comes with a new token.
      if (units) api.renew().catch(() => undefined);
    },
    onError,
  }).mutate;
}

/**
 * At launch and on each return, gives the server this device's time zone and takes any units chosen
 * meanwhile. It ignores the `settings` topic, or devices in two zones would take turns for ever.
 */
export function useSettingsUpkeep(): void {
  const api = useApi();
  const { units } = useUser();
  useQuery({
    queryKey: ['device', 'settings'],
    async queryFn({ signal }) {
      const settings = await api.call(settingsRoutes.get, { signal });
      const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
      if (settings.units !== units) await api.renew();
      if (settings.timeZone === timeZone) return settings;
      return api.call(settingsRoutes.change, { body: { timeZone }, signal });
    },
  });
}
