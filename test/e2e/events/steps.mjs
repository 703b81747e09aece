export const getButton = (scope, name) => scope.getByRole('button', { name, exact: true });
export const getHeading = (scope, name) => scope.getByRole('heading', { name, exact: true });
export const getTextbox = (scope, name) => scope.getByRole('textbox', { name, exact: true });

/** Screens beneath the focused one stay in the DOM, so a text lookup must skip hidden matches. */
export const getVisibleText = (page, text) => page.getByText(text).filter({ visible: true });

export const closeDialog = (page, name) =>
  getButton(page.getByRole('dialog', { name }), 'Close').last().click();

export async function pickHour(page, fieldLabel, hourLabel) {
  await getButton(page, new RegExp(`^${fieldLabel}:`)).click();
  await page.getByRole('radio', { name: hourLabel, exact: true }).click();
  await getButton(page, 'Done').click();
}
