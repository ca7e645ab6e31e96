import {ClockOffsetEstimator} from '@/services/desktop/ClockOffsetEstimator';

function estimateOffset(roundTrips) {
  const estimator = new ClockOffsetEstimator();
  roundTrips.forEach(({offsetMs, requestDelayMs, replyDelayMs}, index) => {
    const sentAtMs = index * 2000;
    estimator.addRoundTrip({
      sentAtMs,
      hostTimeMs: sentAtMs + requestDelayMs + offsetMs,
      receivedAtMs: sentAtMs + requestDelayMs + replyDelayMs,
    });
  });
  return estimator.getOffsetMs();
}

it('has no estimate before the first round trip', () => {
  expect(new ClockOffsetEstimator().getOffsetMs()).toBeNull();
});

it('is exact after one symmetric round trip', () => {
  const roundTrip = {offsetMs: 9000, requestDelayMs: 40, replyDelayMs: 40};

  expect(estimateOffset([roundTrip])).toBe(9000);
});

it('combines the fastest request with the fastest reply', () => {
  const offsetMs = estimateOffset([
    {offsetMs: 9000, requestDelayMs: 5, replyDelayMs: 80},
    {offsetMs: 9000, requestDelayMs: 70, replyDelayMs: 5},
  ]);

  expect(offsetMs).toBe(9000);
});

it('is unaffected by a very late reply', () => {
  const offsetMs = estimateOffset([
    {offsetMs: 9000, requestDelayMs: 5, replyDelayMs: 5},
    {offsetMs: 9000, requestDelayMs: 5, replyDelayMs: 1500},
  ]);

  expect(offsetMs).toBe(9000);
});

it('follows a clock jump at the next round trip', () => {
  const offsetMs = estimateOffset([
    {offsetMs: 9000, requestDelayMs: 5, replyDelayMs: 5},
    {offsetMs: 9500, requestDelayMs: 20, replyDelayMs: 20},
  ]);

  expect(offsetMs).toBe(9500);
});

it('forgets old round trips, so that it follows slow drift', () => {
  const offsetMs = estimateOffset([
    {offsetMs: 9000, requestDelayMs: 1, replyDelayMs: 1},
    ...Array(32).fill({offsetMs: 9010, requestDelayMs: 20, replyDelayMs: 20}),
  ]);

  expect(offsetMs).toBe(9010);
});
