/** A sheet's control comes after the screen's, and wins. */
export function clickButton(page, name: string) {
  return page.getByRole('button', { name }).filter({ visible: true }).last().click();
}
