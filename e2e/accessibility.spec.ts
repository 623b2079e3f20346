import AxeBuilder from '@axe-core/playwright';

import { expect, test } from './support';
import { listScreenStates } from './support/listScreenStates';
import { waitForStableLayout } from './support/waitForStableLayout';

// These rules concern the preview's HTML page and keyboard focus, which a phone does not have.
const BROWSER_ONLY_RULES = ['document-title', 'html-has-lang', 'scrollable-region-focusable'];

test.use({ language: 'mr' });

for (const screen of listScreenStates()) {
  test(`${screen.name} has no serious accessibility violation`, async ({
    app,
    page,
    device,
    shops,
  }) => {
    await screen.openState({ app, page, device, shops });
    await waitForStableLayout(page);

    // A document preview runs no scripts, so axe cannot enter its frame.
    const { violations } = await new AxeBuilder({ page })
      .options({ iframes: false, resultTypes: ['violations'] })
      .setLegacyMode()
      .disableRules(BROWSER_ONLY_RULES)
      .analyze();

    const seriousViolations = violations
      .filter(({ impact }) => impact === 'serious' || impact === 'critical')
      .flatMap(({ id, nodes }) =>
        nodes.map((node) => `${id}: ${node.failureSummary} ${node.html}`)
      );
    expect(seriousViolations).toEqual([]);
  });
}
