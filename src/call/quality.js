const WEAK_LOSS = 0.08;
const WEAK_ROUND_TRIP_SECONDS = 0.6;

/** The running totals that matter in a WebRTC statistics report. */
export const sampleOf = report => {
  const entries = [...report.values()];
  const inbound = entries.filter(entry => entry.type === 'inbound-rtp');
  const total = field => inbound.reduce((sum, entry) => sum + (entry[field] ?? 0), 0);
  const transport = entries.find(entry => entry.type === 'transport');
  return {
    received: total('packetsReceived'),
    lost: total('packetsLost'),
    roundTrip: report.get(transport?.selectedCandidatePairId)?.currentRoundTripTime ?? 0,
  };
};

/** Whether loss or delay between two samples was enough to disturb a conversation. */
export const isWeak = (earlier, later) => {
  const lost = later.lost - earlier.lost;
  const expected = lost + later.received - earlier.received;
  return lost > expected * WEAK_LOSS || later.roundTrip > WEAK_ROUND_TRIP_SECONDS;
};
