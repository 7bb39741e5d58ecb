import type { GeocodedPlace } from '@leads/places/geocoder';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useStreetSource } from '../../api/streets';

/** Looks a typed place up on the device. The gazetteer is large, so it is fetched on first use. */
export function usePlaceLookup(text: string): UseQueryResult<GeocodedPlace | null> {
  const streetsOf = useStreetSource();
  return useQuery({
    queryKey: ['places', text],
    queryFn: async () => {
      const { createLocalGeocoder } = await import('@leads/places/geocoder');
      return createLocalGeocoder(streetsOf).geocode(text);
    },
    enabled: text !== '',
    staleTime: Infinity,
    refetchOnWindowFocus: false,
  });
}
