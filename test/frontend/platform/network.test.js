import { jest } from '@jest/globals';
import { createNativeNetwork } from '../../../frontend/src/services/native/network.js';

const API_URL = 'https://api.rookscout.example';
const WIFI_STATE = {
  type: 'wifi',
  isConnected: true,
  isInternetReachable: true,
  details: { isConnectionExpensive: false },
};

test("checks reachability against the app's own server", () => {
  const netInfo = { configure: jest.fn() };
  createNativeNetwork({ netInfo, apiUrl: API_URL });
  expect(netInfo.configure.mock.calls[0][0]).toMatchObject({
    reachabilityUrl: 'https://api.rookscout.example/health',
    useNativeReachability: false,
  });
});

test.each([
  ['wifi', {}, { isOnline: true, isWifi: true }],
  ['wifi before the first check', { isInternetReachable: null }, { isOnline: true, isWifi: true }],
  ['wifi behind a login page', { isInternetReachable: false }, { isOnline: false, isWifi: false }],
  [
    'a metered hotspot',
    { details: { isConnectionExpensive: true } },
    { isOnline: true, isWifi: false },
  ],
  ['mobile data', { type: 'cellular' }, { isOnline: true, isWifi: false }],
  [
    'airplane mode',
    { type: 'none', isConnected: false, details: null },
    { isOnline: false, isWifi: false },
  ],
])('reports %s', (_description, changes, expected) => {
  const addEventListener = (callback) => callback({ ...WIFI_STATE, ...changes });
  const netInfo = { configure: () => {}, addEventListener };
  const listener = jest.fn();
  createNativeNetwork({ netInfo, apiUrl: API_URL }).subscribe(listener);
  expect(listener).toHaveBeenCalledWith(expected);
});
