import { expect, test } from './support/fixtures';

const TWO_QUARTERS = { 'gold-type': 'quarter', quantity: '2' };
const OWN_RATE = { 'own-rate-currency': 'TRY', 'own-rate': '9000' };

test('1. a fresh install leads to an empty Portfolio, with no sign-in', async ({ saver, page }) => {
  await saver.start();
  await expect(saver.text('No holdings yet')).toBeVisible();
  await expect(saver.text(/sign|log ?in/i)).toHaveCount(0);
  await expect(page.locator('input')).toHaveCount(0);
});

test('2. gold by the piece, still there after a reload', async ({ saver, page }) => {
  await saver.start();
  await saver.add(TWO_QUARTERS);
  await expect(saver.see('row-value')).toHaveText('$247.53');
  await page.reload();
  await expect(saver.see('row-value')).toHaveText('$247.53');
});

test('3. an own rate replaces the suggestion and is marked', async ({ saver }) => {
  await saver.start();
  await saver.add(TWO_QUARTERS);
  await saver.tap('holding-row');
  await saver.enter(OWN_RATE);
  await saver.save();
  await saver.tap('display-TRY');
  await expect(saver.see('row-value')).toHaveText('₺18,000.00');
  await expect(saver.see('row-own-rate')).toBeVisible();
});

test('4. "Use suggested" brings the suggestion back', async ({ saver }) => {
  await saver.start();
  await saver.add({ ...TWO_QUARTERS, ...OWN_RATE });
  await saver.tap('display-TRY', 'holding-row', 'use-suggested');
  await saver.save();
  await expect(saver.see('row-value')).toHaveText('₺7,921.11');
  await expect(saver.see('row-own-rate')).toBeHidden();
});

test('5. the total in grams of gold', async ({ saver }) => {
  await saver.start();
  await saver.add({ kind: 'currency', currency: 'USD', quantity: '100' });
  await expect(saver.see('total-grams')).toContainText('1.30 g');
});

test('6. a safe for each currency, each with its own profit', async ({ saver }) => {
  await saver.start();
  await saver.tap('tab-vault');
  await saver.add({ quantity: '2', 'cost-currency': 'TRY', cost: '5000' });
  await saver.add({ 'gold-type': 'quarter', quantity: '1', 'cost-currency': 'USD', cost: '100' });
  await expect(saver.see('safe-TRY').getByTestId('safe-profit')).toHaveText('-₺61.65');
  await expect(saver.see('safe-USD').getByTestId('safe-profit')).toHaveText('+$23.77');
});

test('7. a future date shows an error and disables Save', async ({ saver }) => {
  await saver.start();
  await saver.tap('tab-vault', 'add');
  await saver.enter({ quantity: '1', cost: '70', date: '2999-01-01' });
  await expect(saver.see('date-error')).toHaveText('The date cannot be in the future.');
  await expect(saver.see('save')).toBeDisabled();
});

test('8. offline, a refresh fails and the cached prices are labelled', async ({
  saver,
  page,
  context,
}) => {
  await page.clock.install({ time: '2026-03-05T14:05:00+03:00' });
  await saver.start();
  await saver.add(TWO_QUARTERS);
  await expect(saver.see('total')).toHaveText('$247.53');
  await context.setOffline(true);
  await page.clock.fastForward('01:01');
  await saver.tap('refresh');
  await expect(saver.see('price-error')).toContainText('could not be reached');
  await expect(saver.see('price-time')).toHaveText('Prices from 5 Mar 2026, 14:05');
  await expect(saver.see('total')).toHaveText('$247.53');
});

test('9. with no snapshot, cash shows a dash', async ({ saver, standIn }) => {
  await standIn.stop();
  await saver.start();
  await saver.add({ kind: 'currency', currency: 'EUR', quantity: '50' });
  await expect(saver.see('row-value')).toHaveText('—');
  await expect(saver.see('total')).toHaveText('—');
});

test('10. language and theme change at once, and persist', async ({ saver, page }) => {
  async function expectDarkTurkish() {
    const title = page.getByRole('heading', { name: 'Portföy' });
    await expect(title).toHaveCSS('color', 'rgb(245, 246, 248)');
    await expect(page.getByRole('main')).toHaveCSS('background-color', 'rgb(18, 18, 20)');
    await expect(saver.text('Henüz varlık yok')).toBeVisible();
  }
  await saver.start();
  await saver.tap('tab-settings', 'language-tr', 'theme-dark', 'tab-portfolio');
  await expectDarkTurkish();
  await page.reload();
  await expectDarkTurkish();
});

test('11. "Delete all data" empties Portfolio and Vault', async ({ saver, page }) => {
  await saver.start();
  await saver.add(TWO_QUARTERS);
  await saver.tap('tab-vault');
  await saver.add({ quantity: '1', cost: '70' });
  await saver.tap('tab-settings', 'delete-all');
  await expect(saver.see('confirm')).toBeDisabled();
  await saver.enter({ 'delete-word': 'DELETE' });
  await saver.tap('confirm', 'tab-vault');
  await expect(saver.text('Record your first gold purchase')).toBeVisible();
  await page.reload();
  await saver.tap('tab-portfolio');
  await expect(saver.text('No holdings yet')).toBeVisible();
});

test('12. crypto counts in the total', async ({ saver }) => {
  await saver.start();
  await saver.add({ kind: 'crypto', coin: 'bitcoin', quantity: '0.5' });
  await saver.add({ kind: 'currency', currency: 'USD', quantity: '100' });
  const bitcoin = saver.see('holding-row').filter({ hasText: 'Bitcoin' });
  await expect(bitcoin.getByTestId('row-value')).toHaveText('$30,000.00');
  await expect(saver.see('total')).toHaveText('$30,100.00');
});
