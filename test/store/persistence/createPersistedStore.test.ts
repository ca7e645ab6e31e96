import {z} from 'zod';
import {createPersistedStore} from '@/store/persistence/createPersistedStore';
import {createFakeKeyValueStorage} from '../../fakes/createFakeStorageServices';

const STORED_TEXT = '{"state":{"count":7},"version":1}';

let storage;

beforeEach(() => {
  storage = createFakeKeyValueStorage();
});

async function openStore() {
  const store = createPersistedStore({
    storage,
    key: 'counter',
    version: 1,
    initialState: {count: 0},
    parseState: state => z.object({count: z.int()}).parse(state),
  });
  await store.hydrateState();
  return store;
}

async function saveCount(store, count) {
  store.setState({count});
  await store.flushState();
}

function getProblem(store) {
  return store.persistenceStatus.getState().problem;
}

function failCalls(methodName) {
  return jest.spyOn(storage, methodName).mockRejectedValue(new Error('EIO'));
}

it('restores the saved state at the next launch', async () => {
  await saveCount(await openStore(), 3);

  expect((await openStore()).getState()).toEqual({count: 3});
});

it('coalesces consecutive changes into one write', async () => {
  const store = await openStore();
  const setItem = jest.spyOn(storage, 'setItem');

  store.setState({count: 6});
  await saveCount(store, 7);

  expect(setItem.mock.calls).toEqual([['counter', STORED_TEXT]]);
});

describe('a damaged value', () => {
  it.each([
    ['truncated JSON', '{"state":{"cou'],
    ['an empty string', ''],
    ['a missing version', '{"state":{"count":1}}'],
    ['an invalid state', '{"state":{"count":"many"},"version":1}'],
  ])('is quarantined: %s', async (_, storedText) => {
    storage.values.set('counter', storedText);

    const store = await openStore();

    expect(getProblem(store)).toBe('quarantined');
    expect(store.getState()).toEqual({count: 0});
    expect([...storage.values]).toEqual([['counter.quarantine.1', storedText]]);
  });

  it('does not overwrite an earlier quarantined value', async () => {
    storage.values.set('counter', 'first');
    await openStore();
    storage.values.set('counter', 'second');

    await openStore();

    expect([...storage.values]).toEqual([
      ['counter.quarantine.1', 'first'],
      ['counter.quarantine.2', 'second'],
    ]);
  });

  it('is not overwritten when it cannot be quarantined', async () => {
    storage.values.set('counter', 'damaged');
    const setItem = failCalls('setItem');
    const store = await openStore();
    setItem.mockRestore();

    await saveCount(store, 1);

    expect(getProblem(store)).toBe('unreadable');
    expect(storage.values.get('counter')).toBe('damaged');
  });
});

it('does not overwrite a value after a failed read', async () => {
  storage.values.set('counter', STORED_TEXT);
  failCalls('getItem');

  await saveCount(await openStore(), 1);

  expect(storage.values.get('counter')).toBe(STORED_TEXT);
});

it('does not overwrite a value of a newer version', async () => {
  const newerText = '{"state":{"counts":[7]},"version":2}';
  storage.values.set('counter', newerText);

  await saveCount(await openStore(), 1);

  expect(storage.values.get('counter')).toBe(newerText);
});

describe('a failed write', () => {
  it('is reported, and the state stays in memory', async () => {
    const store = await openStore();
    failCalls('setItem');

    await saveCount(store, 7);

    expect(getProblem(store)).toBe('writeFailed');
    expect(store.getState()).toEqual({count: 7});
  });

  it('is retried by the next flush', async () => {
    const store = await openStore();
    const setItem = failCalls('setItem');
    await saveCount(store, 7);
    setItem.mockRestore();

    await store.flushState();

    expect(getProblem(store)).toBeNull();
    expect(storage.values.get('counter')).toBe(STORED_TEXT);
  });
});
