// The most that each grade allows: the share of packets lost, and the round trip in seconds.
const GRADES = [
  { grade: 'good', loss: 0.02, roundTrip: 0.3 },
  { grade: 'fair', loss: 0.08, roundTrip: 0.6 },
];

const total = (reports, field) => reports.reduce((sum, report) => sum + (report[field] ?? 0), 0);

// `stats` is what RTCPeerConnection.getStats gives.
export function sampleOf(stats) {
  const ofType = type => [...stats.values()].filter(report => report.type === type);
  const incoming = ofType('inbound-rtp');
  const route = stats.get(ofType('transport')[0]?.selectedCandidatePairId);
  return {
    received: total(incoming, 'packetsReceived'),
    lost: total(incoming, 'packetsLost'),
    lossOfSent: Math.max(0, ...ofType('remote-inbound-rtp').map(sent => sent.fractionLost ?? 0)),
    roundTrip: route?.currentRoundTripTime ?? 0,
  };
}

// Grades the worse direction. A muted microphone still sends packets, so receiving none means a
// poor connection.
export function qualityBetween(before, after) {
  const received = after.received - before.received;
  if (received <= 0) return 'poor';
  const lost = Math.max(0, after.lost - before.lost);
  const loss = Math.max(lost / (lost + received), after.lossOfSent);
  return (
    GRADES.find(most => loss <= most.loss && after.roundTrip <= most.roundTrip)?.grade ?? 'poor'
  );
}
