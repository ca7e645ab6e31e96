import {PairingCodeVerifier} from '../../../desktop/host/PairingCodeVerifier';

let verifier;

beforeEach(() => {
  jest.useFakeTimers();
  verifier = new PairingCodeVerifier();
});

function submitWrongCodes(remoteAddresses) {
  const wrongCode = verifier.pairingCode === '000000' ? '111111' : '000000';
  remoteAddresses.forEach(address => verifier.verifyCode(wrongCode, address));
}

const submitRightCode = address =>
  verifier.verifyCode(verifier.pairingCode, address);

it('always generates 6 digits, leading zeros included', () => {
  const codes = Array.from(
    {length: 200},
    () => new PairingCodeVerifier().pairingCode,
  );

  expect(codes.filter(code => !/^\d{6}$/.test(code))).toEqual([]);
});

it("does not block a phone for another phone's mistakes", () => {
  submitWrongCodes(Array(5).fill('first'));

  expect(submitRightCode('first')).toBe('rateLimited');
  expect(submitRightCode('second')).toBe('accepted');
});

it('limits wrong codes that come from many addresses', () => {
  submitWrongCodes(Array.from({length: 30}, (_, index) => `address ${index}`));

  expect(submitRightCode('another address')).toBe('rateLimited');
});

it('lifts the limit after a minute', () => {
  submitWrongCodes(Array(5).fill('first'));

  jest.advanceTimersByTime(60000);

  expect(submitRightCode('first')).toBe('accepted');
});
