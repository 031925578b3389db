import assert from 'node:assert/strict';
import { test } from 'node:test';
import { formatPrice, parsePrice, priceAsTyped } from '@alento/domain/money.js';
import { check } from '@alento/domain/schemas/problems.js';
import { MAX_PRICE_CENTS, priceRangeFormSchema } from '@alento/domain/schemas/psychologists.js';
import { APP_LANGUAGES } from '@alento/domain/vocabulary.js';
import fc from 'fast-check';

test('a price means the same with a decimal comma or point', () => {
  for (const typed of ['120,50', '120.50', ' 120,5 ']) {
    assert.deepEqual(parsePrice(typed), { cents: 12050 }, typed);
  }
});

test('thousands may be grouped when that leaves no doubt', () => {
  for (const typed of ['1234', '1.234,00', '1,234.00', '1 234', '1\u00a0234,0']) {
    assert.deepEqual(parsePrice(typed), { cents: 123400 }, typed);
  }
});

test('a price that could be read two ways is not guessed', () => {
  for (const typed of ['1.234', '1,234', '120.500']) {
    assert.deepEqual(parsePrice(typed), { problem: 'ambiguous_price' }, typed);
  }
});

test('what is not an amount is refused', () => {
  for (const typed of ['', 'free', '-5', '1e3', '12,34,56', '1.234.56', '1234.567', '€80']) {
    assert.deepEqual(parsePrice(typed), { problem: 'invalid_price' }, typed);
  }
});

test('any price put into a field reads back to the cent, in every language', () => {
  const prices = fc.nat(MAX_PRICE_CENTS);
  const readsBack = (cents, language) => parsePrice(priceAsTyped(cents, language)).cents === cents;
  fc.assert(fc.property(prices, fc.constantFrom(...APP_LANGUAGES), readsBack), { seed: 1 });
});

test('a price range may be open at either end, but not upside down or beyond the limit', () => {
  const range = (minPriceCents, maxPriceCents) =>
    check(priceRangeFormSchema, { minPriceCents, maxPriceCents });
  assert.deepEqual(range('', '90,5').data, { minPriceCents: undefined, maxPriceCents: 9050 });
  assert.deepEqual(range('90', '80').problems, { maxPriceCents: 'below_minimum_price' });
  assert.deepEqual(range('1.234', '').problems, { minPriceCents: 'ambiguous_price' });
  assert.deepEqual(range('', '1000001').problems, { maxPriceCents: 'too_large:1000000' });
});

test('only a price with cents shows them', () => {
  assert.equal(formatPrice(8000, 'USD', 'en'), '$80');
  assert.equal(formatPrice(12050, 'BRL', 'pt-BR'), 'R$\u00a0120,50');
});
