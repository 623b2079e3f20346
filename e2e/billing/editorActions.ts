import type { Page } from '@playwright/test';
import { expect } from '../support';

export function getButton(page: Page, name: string) {
  return page.getByRole('button', { name });
}

export function getQuantityInput(page: Page) {
  return page.getByRole('textbox', { name: 'Quantity of Imidacloprid 500 ml' });
}

export async function addLine(page: Page, quantityText: string) {
  await getButton(page, 'Imidacloprid 500 ml').click();
  await getQuantityInput(page).fill(quantityText);
}

export async function saveBill(page: Page, expectedNumber = 'KK-O-001') {
  await getButton(page, 'Save bill').click();
  await expect(page.getByRole('heading', { name: expectedNumber })).toBeVisible();
}
