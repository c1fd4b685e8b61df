import { screen } from '@testing-library/react-native';

import { isShown, launch, read, see } from '#test/app';
import { fakePriceProvider, SNAPSHOT } from '#test/fakePriceProvider';
import { aCoinHolding } from '#test/records';

const prices = (...ids) => ids.flatMap((id) => read(`market-${id}`));

test('Market shows gold, cross rates and the coins that are held', async () => {
  fakePriceProvider.answerWith({
    asOf: SNAPSHOT.fetchedAt,
    fetchedAt: new Date(2030, 0, 2, 9, 30).toISOString(),
  });
  const holdings = [
    aCoinHolding('bitcoin', 'BTC', '1'),
    aCoinHolding('bitcoin', 'BTC', '2'),
    aCoinHolding('solana', 'SOL', '1'),
  ];
  await launch({ url: '/market', holdings });

  expect(prices('ounce-GBP', 'gram-TRY', 'resat')).toEqual([
    '£1,896.00',
    '₺2,469.18',
    '₺16,333.60',
  ]);
  expect(prices('EUR-TRY', 'TRY-USD')).toEqual(['₺34.7826', '$0.03125']);
  expect(prices('bitcoin', 'solana')).toEqual(['₺1,920,000.00', 'no price']);
  expect(isShown('market-shiba-inu')).toBe(false);
  expect(see('fetch-time')).toHaveTextContent('Last fetched 2 Jan 2030, 09:30');
  expect(screen.getByText(/Prices come from third parties/)).toBeOnTheScreen();
});

test('with no snapshot, every price is a dash and the banner offers a retry', async () => {
  fakePriceProvider.failWith('unreachable');
  await launch({ url: '/market' });
  expect(prices('ounce-USD', 'quarter', 'USD-TRY')).toEqual(['—', '—', '—']);
  expect(isShown('retry')).toBe(true);
});
