import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

type NodeResult = Awaited<ReturnType<AxeBuilder['analyze']>>['violations'][number]['nodes'][number];

const FAILING_IMPACTS = ['serious', 'critical'];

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

/** Records the serious and critical findings on `page` as a failure, and lets the test go on. */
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
}
