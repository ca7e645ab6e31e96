import NetInfo from '@react-native-community/netinfo';
import {AppState} from 'react-native';
import {createAppState, createNetworkState} from '@/native/deviceStates';

jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);

it("turns off netinfo's reachability request before subscribing", () => {
  let isReachabilityEnabled = true;
  NetInfo.addEventListener.mockImplementationOnce(() => {
    isReachabilityEnabled =
      NetInfo.configure.mock.lastCall[0].reachabilityShouldRun();
  });

  createNetworkState();

  expect(isReachabilityEnabled).toBe(false);
});

it.each([
  ['wifi', true, true],
  ['vpn', true, true],
  ['cellular', true, false],
  ['none', false, false],
])(
  'maps network type %s without internet access',
  (type, isConnected, isOnLocalNetwork) => {
    const networkState = createNetworkState();
    const [listener] = NetInfo.addEventListener.mock.lastCall;

    listener({type, isConnected, isInternetReachable: false});

    expect(networkState.getState()).toEqual({isConnected, isOnLocalNetwork});
  },
);

it.each([
  ['active', true],
  ['inactive', false],
  ['background', false],
])('maps app state %s to isForeground %s', (state, isForeground) => {
  const appState = createAppState();
  const [, listener] = AppState.addEventListener.mock.lastCall;

  listener(state);

  expect(appState.getState()).toEqual({isForeground});
});
