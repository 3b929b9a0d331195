/** A sheet's control comes after the screen's, so the last match is used. */
export function clickButton(page, name: string) {
  return page.getByRole('button', { name }).filter({ visible: true }).last().click();
}
