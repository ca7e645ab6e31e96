import {formatByteCount} from '@/utils/formatByteCount';

it.each([
  [0, '0 MB'],
  [1, '0.1 MB'],
  [4_200_000, '4.2 MB'],
  [42_400_000, '42 MB'],
  [999_600_000, '1 GB'],
  [1_240_000_000, '1.2 GB'],
])('formats %i bytes as %s', (byteCount, expected) => {
  expect(formatByteCount(byteCount)).toBe(expected);
});
