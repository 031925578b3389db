import { lazy, Suspense } from 'react';
import { useZoneOffer } from '../../hooks/accounts/useZoneOffer.js';

const ZoneOfferCard = lazy(() => import('./ZoneOfferCard.jsx'));

const ZoneOffer = () => {
  const { zone, decline } = useZoneOffer();
  return (
    zone && (
      <Suspense>
        <ZoneOfferCard zone={zone} onDecline={decline} />
      </Suspense>
    )
  );
};

export default ZoneOffer;
