import { expect } from '@playwright/test';

const HOLDINGS = [
  { 'gold-type': 'quarter', quantity: '12', 'own-rate-currency': 'TRY', 'own-rate': '4150' },
  { 'gold-type': 'bracelet', quantity: '40', note: 'Düğünden' },
  { 'gold-type': 'gram', quantity: '25' },
  { kind: 'currency', currency: 'USD', quantity: '1500' },
  { kind: 'currency', currency: 'EUR', quantity: '800' },
  { kind: 'crypto', coin: 'bitcoin', quantity: '0,015' },
];

const PURCHASES = [
  {
    'gold-type': 'gram',
    quantity: '10',
    'cost-currency': 'TRY',
    cost: '14600',
    date: '2023-06-05',
  },
  {
    'gold-type': 'quarter',
    quantity: '4',
    'cost-currency': 'TRY',
    cost: '0',
    date: '2024-01-20',
    note: 'Nişan',
  },
  {
    'gold-type': 'bracelet',
    quantity: '20',
    'cost-currency': 'TRY',
    cost: '48500',
    date: '2025-10-17',
    'own-rate': '2200',
  },
  { 'gold-type': 'full', quantity: '2', 'cost-currency': 'USD', cost: '1090', date: '2025-03-14' },
];

/** Opens every screen and sheet, from the first launch on, and calls `look` at each. */
export async function tour(saver, standIn, language, look) {
  await saver.page.goto('/');
  await saver.tap(`language-${language}`);
  await look('welcome');
  await saver.tap('continue', 'display-TRY');
  await look('portfolio-empty');
  await saver.tap('tab-vault');
  await look('vault-empty');

  await saver.tap('tab-portfolio');
  for (const holding of HOLDINGS) await saver.add(holding);
  await saver.tap('tab-vault');
  for (const purchase of PURCHASES) await saver.add(purchase);
  await expect(saver.see('toast')).toBeHidden();

  await look('vault');
  await saver.tap('safe-TRY');
  await look('safe');
  await saver.tap('purchase-row');
  await saver.enter({ quantity: '15' });
  await look('purchase-edit');
  await saver.tap('close');
  await look('discard-sheet');
  await saver.tap('confirm', 'add');
  await saver.enter({ quantity: '5', cost: '9000', date: '2999-01-01' });
  await look('purchase-new');
  await saver.tap('cost-currency');
  await look('currency-sheet');
  await saver.tap('close-sheet', 'close', 'confirm', 'back', 'tab-portfolio');

  await look('portfolio');
  await saver.tap('hide-amounts');
  await look('portfolio-hidden');
  await saver.tap('hide-amounts');
  await saver.swipe(saver.see('holding-row').first());
  await look('portfolio-swiped');
  await saver.tap('row-delete');
  await look('delete-sheet');
  await saver.tap('cancel');
  await expect(saver.see('row-delete')).toBeHidden();
  await saver.tap('holding-row');
  await look('holding-edit');
  await saver.tap('gold-type');
  await look('gold-type-sheet');
  await saver.tap('option-jewellery');
  await saver.enter({ quantity: language === 'tr' ? '1.250' : '1,250' });
  await look('holding-asking');
  await saver.tap('kind-currency');
  await saver.enter({ currency: 'USD', quantity: '100', 'own-rate': '320' });
  await look('holding-cash');
  await saver.tap('save');
  await look('doubt-sheet');
  await saver.tap('cancel', 'kind-crypto', 'coin');
  await look('coin-sheet');
  await saver.tap('close-sheet', 'close', 'confirm', 'tab-market');

  await look('market');
  await saver.see('fetch-time').scrollIntoViewIfNeeded();
  await look('market-end');
  await saver.tap('tab-settings');
  await look('settings');
  await saver.tap('delete-all');
  await look('delete-all-sheet');
  await saver.tap('cancel', 'gold-table');
  await look('gold-table');
  await saver.tap('reset-gold-table');
  await look('reset-sheet');
  await saver.tap('cancel', 'gold-quarter');
  await look('gold-terms');

  standIn.mode = 'old';
  await saver.page.goto('/');
  await expect(saver.see('price-stale')).toBeVisible();
  standIn.mode = 'error';
  await saver.page.reload();
  await saver.tap('retry');
  await look('portfolio-offline');
  await saver.page.goto('/nowhere');
  await expect(saver.see('problem')).toBeVisible();
  await look('not-found');
}

/** Doubles the text size, as a browser's or a phone's own setting does. */
export const doubleText = (page) =>
  page.addInitScript(() =>
    addEventListener('DOMContentLoaded', () => (document.documentElement.style.fontSize = '200%'))
  );

/** Waits until fonts have loaded and nothing is moving. */
export async function settle(page) {
  await page.evaluate(async () => {
    await document.fonts.ready;
    await new Promise((resolve) => setTimeout(resolve, 300));
  });
}
