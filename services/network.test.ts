import NetInfo from '@react-native-community/netinfo';
import { createNetworkMonitor } from './network';

jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);

it.each([
  ['an outage', ['wifi', 'none'], [true, false]],
  ['a switch to mobile data as a short outage', ['wifi', 'cellular'], [true, false, true]],
])('reports %s', (_description, connectionTypes, expectedStates) => {
  const states = [];
  createNetworkMonitor().subscribe((isConnected) => states.push(isConnected));
  const [emitState] = NetInfo.addEventListener.mock.lastCall;

  connectionTypes.forEach((type) => emitState({ type, isConnected: type !== 'none' }));

  expect(states).toEqual(expectedStates);
});

it('turns off the reachability check, which would contact a foreign host', () => {
  createNetworkMonitor();

  expect(NetInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false);
});
