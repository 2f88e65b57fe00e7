import type { PreviewApp } from './PreviewApp';

/** Logs `amountText` mg of semaglutide now, and returns to the current screen. */
export async function logUnscheduledDose(app: PreviewApp, amountText: string): Promise<void> {
  await app.navigateTo('/log-dose?compoundId=semaglutide');
  await app.enterText('Amount', amountText);
  await app.page.getByRole('radio', { name: 'Left abdomen', exact: true }).click();
  await app.pressButton('Save dose');
  await app.page.getByText('Dose saved').waitFor();
}
