import {setUpHost} from './setUpHost';

const {getHost, getWrongCode, createPairMessage, openPairingSocket, pairPhone} =
  setUpHost();

afterEach(() => jest.useRealTimers());

it('answers the right code with the host name', async () => {
  const {reply} = await pairPhone();

  expect(reply).toEqual({type: 'paired', hostName: 'Living room laptop'});
});

it('answers a heartbeat with both clocks', async () => {
  const phone = await pairPhone();
  await phone.readMessage();

  phone.sendMessage({type: 'heartbeat', phoneTimeMs: 1234});

  expect(await phone.readMessage()).toEqual({
    type: 'heartbeat',
    phoneTimeMs: 1234,
    hostTimeMs: expect.any(Number),
  });
});

it('allows one attempt per connection', async () => {
  const phone = await openPairingSocket();

  phone.sendMessage(createPairMessage({pairingCode: getWrongCode()}));
  phone.sendMessage(createPairMessage());
  await phone.closed;

  expect(phone.receivedMessages).toEqual([
    {type: 'rejected', reason: 'wrongCode'},
  ]);
});

it.each([
  ['a heartbeat', '{"type":"heartbeat","phoneTimeMs":0}'],
  [
    'a read',
    '{"type":"readAnalysis","requestId":1,"mediaId":1,"position":0,"length":9}',
  ],
  ['text that is not JSON', 'hello'],
])('closes without a reply on %s before pairing', async (_, text) => {
  const phone = await openPairingSocket();

  phone.socket.send(text);
  await phone.closed;

  expect(phone.receivedMessages).toEqual([]);
});

it('closes without a reply on a message over 1 KiB', async () => {
  const phone = await openPairingSocket();

  phone.sendMessage(createPairMessage({padding: 'x'.repeat(1024)}));
  await phone.closed;

  expect(phone.receivedMessages).toEqual([]);
});

it('closes a connection after 6 s of silence', async () => {
  jest.useFakeTimers();
  const phone = await openPairingSocket();

  jest.advanceTimersByTime(6000);
  await phone.closed;

  expect(phone.receivedMessages).toEqual([]);
});

it('reports another protocol version to a phone with the right code', async () => {
  const {reply} = await pairPhone({version: 2});

  expect(reply.reason).toBe('versionMismatch');
});

it('hides its protocol version from a phone with a wrong code', async () => {
  const {reply} = await pairPhone({version: 2, pairingCode: getWrongCode()});

  expect(reply.reason).toBe('wrongCode');
});

it('refuses even the right code after 5 wrong ones', async () => {
  for (let attemptIndex = 0; attemptIndex < 5; attemptIndex++) {
    await pairPhone({pairingCode: getWrongCode()});
  }

  expect((await pairPhone()).reply.reason).toBe('rateLimited');
});

it('pairs 8 phones and refuses the ninth', async () => {
  const phones = await Promise.all(Array.from({length: 8}, () => pairPhone()));

  expect(phones.map(({reply}) => reply.type)).toEqual(Array(8).fill('paired'));
  expect((await pairPhone()).reply.reason).toBe('sessionFull');
});

it('does not serve the page', async () => {
  const {port} = getHost().pairing.address;

  const response = await fetch(`http://127.0.0.1:${port}/`);

  expect([response.status, await response.text()]).toEqual([404, '']);
});
