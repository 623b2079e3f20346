import { shallow } from 'zustand/vanilla/shallow';

import { readDraft, setCustomer, updateLine, writeDraft } from '~/entity/bill-draft/core';

import { buildDraft, buildDraftLine, createTestShop } from '../../../../dev/factories';
import { openEditor } from '../api/openEditor';
import { selectLine } from '../model/selectLine';

/** Opens a shop whose storage holds an unfinished walk-in bill with two lines. */
async function createShopWithDraft() {
  const shop = await createTestShop();
  const lines = [
    buildDraftLine(shop.batch),
    buildDraftLine(shop.batch, { rateText: '90' }),
  ] as const;
  const draft = buildDraft(shop.store, [...lines], { billType: 'NON_GST', discountPaise: 1000 });
  await writeDraft(shop.store, draft);
  return { ...shop, draft, lines };
}

test('a request for a customer starts a bill on credit', async () => {
  const { store, customer } = await createTestShop();
  const { editor } = await openEditor(store, { customerId: customer.id });
  expect(editor.draft).toMatchObject({ customerId: customer.id, payment: { amountPaise: 0 } });
});

test('the customer of a draft without lines is not kept', async () => {
  const { store, customer } = await createTestShop();
  await openEditor(store, { customerId: customer.id });
  expect((await openEditor(store, {})).editor.draft.customerId).toBeNull();
});

test('a request for another customer leaves the unfinished draft in place', async () => {
  const { store, customer, draft } = await createShopWithDraft();
  const { editor, conflictingDraft } = await openEditor(store, { customerId: customer.id });
  expect(editor.draft).toEqual(draft);
  expect(conflictingDraft?.customerId).toBe(customer.id);
});

test("a request for the draft's own customer has no conflict", async () => {
  const { store, customer, draft } = await createShopWithDraft();
  await writeDraft(store, setCustomer(draft, customer.id));
  expect((await openEditor(store, { customerId: customer.id })).conflictingDraft).toBeNull();
});

test('an edit is stored', async () => {
  const { store, lines } = await createShopWithDraft();
  const { editor } = await openEditor(store, {});
  editor.updateDraft((draft) => updateLine(draft, lines[0].id, { quantityText: '2.' }));
  expect((await readDraft(store)).lines[0]?.quantityText).toBe('2.');
});

test('an edit of one line leaves the selection of another line equal', async () => {
  const { store, lines } = await createShopWithDraft();
  const { editor } = await openEditor(store, {});
  const selectSecondLine = () => selectLine(editor.state.getState(), lines[1].id);
  const previousSelection = selectSecondLine();
  editor.updateDraft((draft) => updateLine(draft, lines[0].id, { quantityText: '3' }));
  expect(shallow(selectSecondLine(), previousSelection)).toBe(true);
});

test('a second save during the first is ignored', async () => {
  const { editor } = await openEditor((await createShopWithDraft()).store, {});
  expect(await Promise.all([editor.saveDraft(), editor.saveDraft()])).toMatchObject([
    { number: 'KK-O-001' },
    null,
  ]);
});

test('opening the editor during a save starts the next bill', async () => {
  const { store } = await createShopWithDraft();
  const { editor } = await openEditor(store, {});
  await Promise.all([editor.saveDraft(), openEditor(store, {})]);
  expect(editor.state.getState()).toMatchObject({ phase: 'editing', draft: { lines: [] } });
});

test('the bill after a save is empty and keeps the bill type', async () => {
  const { store } = await createShopWithDraft();
  await (await openEditor(store, {})).editor.saveDraft();
  expect((await openEditor(store, {})).editor.draft).toMatchObject({
    lines: [],
    discountPaise: 0,
    billType: 'NON_GST',
  });
});
