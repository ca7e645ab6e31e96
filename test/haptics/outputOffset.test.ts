import {computeOutputOffsetMs} from '@/haptics/outputOffset';

const BLUETOOTH = {kind: 'bluetooth', latencyMs: 172, isVolumeZero: false};
const AUTO = {btOffsetMode: 'auto', btOffsetMs: -80, isMuted: false};
const MANUAL = {...AUTO, btOffsetMode: 'manual'};

it.each([
  ['Bluetooth in auto mode', 172, BLUETOOTH, AUTO],
  ['Bluetooth in manual mode', -80, BLUETOOTH, MANUAL],
  ['Bluetooth at volume 0', 0, {...BLUETOOTH, isVolumeZero: true}, AUTO],
  ['muted Bluetooth', 0, BLUETOOTH, {...AUTO, isMuted: true}],
  ['the speaker', 0, {...BLUETOOTH, kind: 'speaker'}, MANUAL],
  ['wired headphones', 0, {...BLUETOOTH, kind: 'headphones'}, MANUAL],
])('the offset for %s is %i ms', (_name, expectedMs, route, settings) => {
  expect(computeOutputOffsetMs(route, settings)).toBe(expectedMs);
});
