import { screen } from '@testing-library/react-native';
import { addDays } from 'date-fns/addDays';

import { add, enter, isShown, launch, read, see, tap } from '#test/app';
import { refuseWrites, storedRows } from '#test/database';
import { aPurchase } from '#test/records';
import { toCalendarDay } from '~/shared/lib';

test("the date starts as today, and the system's picker can change it", async () => {
  await launch({ url: '/vault' });
  await add({ quantity: '1', cost: '2000' });
  await add({ quantity: '1', cost: '2000', date: new Date(2021, 2, 1, 0, 30) });
  expect(storedRows('purchases').map(({ purchasedOn }) => purchasedOn)).toEqual([
    toCalendarDay(new Date()),
    '2021-03-01',
  ]);
});

test('a future date shows an error and disables Save', async () => {
  await launch({ url: '/vault' });
  await tap('add');
  await enter({ quantity: '1', cost: '2000', date: addDays(new Date(), 1) });
  expect(see('date-error')).toHaveTextContent('The date cannot be in the future.');
  expect(see('save')).toBeDisabled();
});

test('the preview gives the price paid for a unit, and the profit at the rate in force', async () => {
  await launch({ url: '/purchase/new' });
  await enter({ 'gold-type': 'quarter', quantity: '4', cost: '12000' });
  expect([...read('preview-paid'), ...read('preview-profit')]).toEqual(['₺3,000.00', '+₺3,842.23']);
  await enter({ 'own-rate': '2900' });
  expect(see('preview-profit')).toHaveTextContent('-₺400.00');
});

describe('also adding to Portfolio', () => {
  async function addToBoth() {
    await tap('add');
    await enter({
      'gold-type': 'bracelet',
      karat: '14',
      quantity: '10',
      cost: '9000',
      'own-rate': '1500',
    });
    expect(see('also-portfolio')).not.toBeChecked();
    await tap('also-portfolio', 'save');
  }

  test('makes a holding that outlives the purchase', async () => {
    await launch({ url: '/vault' });
    await addToBoth();
    await tap('safe-TRY', 'purchase-row', 'delete', 'confirm', 'tab-portfolio');
    expect(see('total')).toHaveTextContent('₺15,000.00');
    expect(storedRows('holdings')).toMatchObject([{ karat: 14, ownRateCurrency: 'TRY' }]);
  });

  test('stores both or neither', async () => {
    await launch({ url: '/vault' });
    refuseWrites('holdings');
    await addToBoth();
    expect([isShown('save-error'), storedRows('purchases')]).toEqual([true, []]);
  });
});

test('a part sale offers to lower the cost in proportion', async () => {
  await launch({ url: '/safe/TRY', purchases: [aPurchase({ quantity: '3', costAmount: '7000' })] });
  await tap('purchase-row');
  await enter({ quantity: '4' });
  expect(isShown('part-sale')).toBe(false);
  await enter({ quantity: '1' });
  await tap('match-cost');
  expect(see('cost')).toHaveDisplayValue('2333.33');

  // A corrected quantity gets a new offer.
  await enter({ quantity: '2' });
  await tap('match-cost', 'save');
  expect(see('toast')).toHaveTextContent('Saved in the Lira safe');
  expect(storedRows('purchases')).toMatchObject([{ quantity: '2', costAmount: '4666.67' }]);
});

test("a cost over five times today's value is asked about once, with a word on the old lira", async () => {
  await launch({ url: '/vault' });
  await add({ quantity: '1', cost: '19,000,000', date: new Date(2004, 11, 31) });
  expect(screen.getByText(/over five times today’s value of ₺2,469.18/)).toBeOnTheScreen();
  expect(screen.getByText(/Six zeros were dropped/)).toBeOnTheScreen();

  await tap('confirm', 'safe-TRY', 'purchase-row', 'save');
  expect(isShown('save')).toBe(false);
  expect(storedRows('purchases')).toMatchObject([{ costAmount: '19000000' }]);
});
