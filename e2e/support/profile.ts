import { pressButton } from './fixtures';

export async function pressProfileRow(page, name: string) {
  await page.getByRole('tab', { name: 'Profile' }).click();
  await pressButton(page, name);
}
