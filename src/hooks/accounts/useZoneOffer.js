import { sameZone } from '@alento/domain/time.js';
import { listedDeviceZone } from '@alento/domain/zones.js';
import { useQuery } from '@tanstack/react-query';
import { reportStorageFailure } from '../../api/errors.js';
import { vault } from '../../store/vault.js';
import { useFormat } from '../useFormat.js';

const DECLINED = 'declined-zone';

const readZones = async () => ({ here: listedDeviceZone(), declined: await vault.read(DECLINED) });

/** Gives the device's `zone` when it differs from the profile's and was not declined before. */
export const useZoneOffer = () => {
  const { timeZone } = useFormat();
  // A query, so that the zone is read again when the app comes back from a journey.
  const { data, refetch } = useQuery({ queryKey: ['zoneOffer'], queryFn: readZones });
  const offered = data && data.here !== data.declined && !sameZone(data.here, timeZone);
  return {
    zone: offered ? data.here : null,
    decline: () => vault.write(DECLINED, data.here).then(() => refetch(), reportStorageFailure),
  };
};
