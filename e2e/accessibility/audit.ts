import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

import { MIN_TOUCH_SIZE } from '../../src/styles/tokens';

type NodeResult = Awaited<ReturnType<AxeBuilder['analyze']>>['violations'][number]['nodes'][number];

const FAILING_IMPACTS = ['serious', 'critical'];
const CONTROL_SELECTOR =
  'button, input, textarea, [role=button], [role=link], [role=tab], [role=checkbox], [role=radio]';

/** Runs in the page. Text that is still fading in would be measured with too little contrast. */
function hasFiniteAnimation(): boolean {
  return document.getAnimations().some(({ effect, playState }) => {
    return playState === 'running' && effect?.getComputedTiming().endTime !== Infinity;
  });
}

/** ARIA has no selected state for a button, but iOS and Android do, and both announce it. */
function isSelectedButtonFinding(ruleId: string, { html, all: checks }: NodeResult): boolean {
  return (
    ruleId === 'aria-allowed-attr' &&
    html.startsWith('<button') &&
    checks.every(({ data }) => /^aria-selected="\w+"$/.test(String(data)))
  );
}

/** Describes each visible control of the app that is narrower or lower than `MIN_TOUCH_SIZE`. */
function listSmallControls(page: Page): Promise<string[]> {
  return page
    .locator('#root')
    .locator(CONTROL_SELECTOR)
    .filter({ visible: true })
    .evaluateAll(
      (controls: HTMLElement[], minSize) =>
        controls
          .filter(({ offsetWidth, offsetHeight }) => Math.min(offsetWidth, offsetHeight) < minSize)
          .map(
            ({ ariaLabel, offsetWidth, offsetHeight }) =>
              `${ariaLabel}: ${offsetWidth}x${offsetHeight}`,
          ),
      MIN_TOUCH_SIZE,
    );
}

/** Records the serious and critical findings and the small controls on `page` as a failure, and lets the test go on. */
export async function auditScreen(page: Page, screenName: string): Promise<void> {
  await expect.poll(() => page.evaluate(hasFiniteAnimation)).toBe(false);
  const { violations } = await new AxeBuilder({ page })
    .options({ resultTypes: ['violations'] })
    // A browser needs this for its keyboard. A native scroll view scrolls without taking focus.
    .disableRules('scrollable-region-focusable')
    // The app has no frames, so axe needs no second page to merge their results in.
    .setLegacyMode()
    .analyze();
  const findings = violations
    .filter(({ impact }) => impact && FAILING_IMPACTS.includes(impact))
    .flatMap(({ id, nodes }) =>
      nodes
        .filter((node) => !isSelectedButtonFinding(id, node))
        .map(({ html, failureSummary }) => `${id}: ${html}\n${failureSummary}`),
    );
  expect.soft(findings, `findings on ${screenName}`).toEqual([]);
  expect.soft(await listSmallControls(page), `small controls on ${screenName}`).toEqual([]);
}
