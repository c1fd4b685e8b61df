import { requestedCoinIds } from '../model/coins';

// React Native's own XMLHttpRequest runs here, down to the call that it makes to the native side.
const mockSendRequest = jest.fn();
jest.mock('react-native/Libraries/Network/RCTNetworking', () => ({
  __esModule: true,
  default: {
    sendRequest: mockSendRequest,
    addListener: () => ({ remove() {} }),
    abortRequest() {},
  },
}));

test('a phone is told to send no cookies, and only fixed headers', async () => {
  jest.useFakeTimers();
  globalThis.XMLHttpRequest = jest.requireActual(
    'react-native/Libraries/Network/XMLHttpRequest'
  ).default;
  const { createHttpPriceProvider } = jest.requireActual('../api/httpPriceProvider');

  const request = createHttpPriceProvider('https://prices.example/').fetchSnapshot(['bitcoin']);
  await Promise.all([
    expect(request).rejects.toThrow('timeout'),
    jest.advanceTimersByTimeAsync(10_000),
  ]);

  const [method, , url, headers, body, , , , , withCredentials] = mockSendRequest.mock.lastCall;
  expect({ method, url, headers, body, withCredentials }).toEqual({
    method: 'GET',
    url: `https://prices.example/?ids=${requestedCoinIds([]).join()}`,
    headers: {
      accept: 'application/json',
      'accept-language': 'en',
      'cache-control': 'no-cache, no-store',
      'user-agent': 'GoldSavings',
    },
    body: null,
    withCredentials: false,
  });
});
