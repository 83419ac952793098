import { defineScene } from './defineScene';

for (const [stepIndex, stepName] of (['discover', 'collect', 'travel'] as const).entries()) {
  defineScene(`welcome-${stepName}`, async ({ openApp, t }) => {
    const page = await openApp({ isFirstLaunch: true });
    for (let pressCount = 0; pressCount < stepIndex; pressCount++) {
      await page.getByRole('button', { name: t('welcome.next') }).click();
    }
    await page.getByText(t(`welcome.${stepName}.title`)).waitFor();
    return page;
  });
}
