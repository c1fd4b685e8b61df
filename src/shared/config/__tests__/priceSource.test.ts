import { resolvePriceSource } from '../priceSource';

test.each([
  [undefined, 'unset'],
  ['https://prices.example/v1?key=1', 'ready'],
  ['http://localhost:8790/prices', 'ready'],
  ['http://127.0.0.1', 'ready'],
  ['http://prices.example', 'insecure'],
  ['http://localhost.prices.example', 'insecure'],
  ['http://localhost:80@prices.example', 'insecure'],
])('in a release build, %s is %s', (priceUrl, status) => {
  expect(resolvePriceSource({ priceUrl }, { isDevelopment: false }).status).toBe(status);
});

test("in development, a phone reaches the computer's loopback through the development server's host", () => {
  const runtime = { isDevelopment: true, developmentHost: 'laptop.example:8081' };
  expect(resolvePriceSource({ priceUrl: 'http://localhost:8790/prices' }, runtime)).toEqual({
    status: 'ready',
    url: 'http://laptop.example:8790/prices',
  });
});
