import type { FileChooser, Page } from '@playwright/test';
import { PHOTO_PATH } from './accounts';

/** Presses the last match, which is the one in an open sheet or dialog. */
export function pressButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true }).last().click();
}

/** Finds text on the current screen only; earlier screens of the stack stay in the page, hidden. */
export function getVisibleText(page: Page, text: string | RegExp) {
  return page.getByText(text).and(page.locator(':not([aria-hidden="true"] *):visible')).first();
}

export function openTab(page: Page, name: string) {
  return page.getByRole('tab', { name }).click();
}

export async function pressProfileRow(page: Page, name: string | RegExp) {
  await openTab(page, 'Profile');
  await pressButton(page, name);
}

/** Presses the button that opens a file picker, and picks file. */
export async function chooseFile(
  page: Page,
  buttonName: string,
  file: Parameters<FileChooser['setFiles']>[0],
) {
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, buttonName);
  await (await fileChooser).setFiles(file);
}

export async function addPhoto(page: Page) {
  await pressButton(page, 'Add a photo');
  await chooseFile(page, 'Choose from gallery', PHOTO_PATH);
}
