import { screen } from '@testing-library/react-native';

import { launch, restartApp, see, tap, textOf } from '#test/app';
import { aCashHolding, aCoinHolding, aHolding, aPurchase } from '#test/records';

/** All that a screen shows or speaks, less the figures that say nothing of the sums held. */
function exposed() {
  const main = screen.UNSAFE_getAllByProps({ role: 'main' }).at(-1);
  const labels = main
    .findAll(({ props }) => props.accessibilityLabel)
    .map(({ props }) => props.accessibilityLabel);
  return [textOf(main), ...labels]
    .join(' ')
    .replace(/\d+ \w{3} \d{4}|, \d\d:\d\d|24 karat|\d purchases/g, '');
}

test('"Hide amounts" leaves no figure or note in text or labels, and is remembered', async () => {
  await launch({
    holdings: [
      aHolding({ quantity: '1', ownRate: '4100', ownRateCurrency: 'TRY', note: 'secret' }),
      aCashHolding('USD', '750'),
      aCoinHolding('bitcoin', 'BTC', '0.3'),
    ],
    purchases: [aPurchase({ ownSaleRate: '2600', note: 'secret' }), aPurchase({ costAmount: '0' })],
  });
  expect(exposed()).toMatch(/\d/);
  await tap('hide-amounts');
  await restartApp();
  expect(see('total')).toHaveTextContent('••••');

  for (const [place, landmark] of [
    ['tab-portfolio', 'Total savings'],
    ['tab-vault', 'Gold Vault'],
    ['safe-TRY', 'Purchases'],
  ]) {
    await tap(place);
    expect(exposed()).toContain(landmark);
    expect(exposed()).not.toMatch(/\d|secret|piece\b/);
  }
});
