import { lazy, Suspense } from 'react';
import { useZoneOffer } from '../../hooks/accounts/useZoneOffer.js';
import CrashGuard from '../layout/CrashGuard.jsx';

const ZoneOfferCard = lazy(() => import('./ZoneOfferCard.jsx'));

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
