import { add, isShown, launch, see } from '#test/app';

jest.mock('~/entity/price/api/configuredProvider', () =>
  jest.requireActual('~/entity/price/api/configuredProvider')
);

test('a build with no price source says so, and own rates still work', async () => {
  await launch();
  await add({ 'gold-type': 'quarter', quantity: '2', 'own-rate': '9000' });

  expect(see('price-source')).toHaveTextContent(/No price source is set/);
  expect(see('total')).toHaveTextContent('₺18,000.00');
  expect([isShown('refresh'), isShown('price-error')]).toEqual([false, false]);
});
