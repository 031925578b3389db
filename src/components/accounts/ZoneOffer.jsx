import { Suspense } from 'react';
import { useZoneOffer } from '../../hooks/accounts/useZoneOffer.js';
import CrashGuard from '../layout/CrashGuard.jsx';
import { onDemand } from '../layout/onDemand.js';

const ZoneOfferCard = onDemand(() => import('./ZoneOfferCard.jsx'));

const ZoneOffer = () => {
  const { zone, decline } = useZoneOffer();
  return (
    zone && (
      <CrashGuard>
        <Suspense>
          <ZoneOfferCard zone={zone} onDecline={decline} />
        </Suspense>
      </CrashGuard>
    )
  );
};

export default ZoneOffer;
