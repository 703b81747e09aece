import axe from 'axe-core';

const REPORTED_IMPACTS = ['serious', 'critical'];

function formatFinding(violation, node) {
  const messages = [...node.any, ...node.all, ...node.none].map((check) => check.message);
  return `${violation.id}: ${messages.join('; ')}: ${node.html}`;
}

/** Runs axe's default rules on `page`. Returns one line for each serious or critical finding. */
export async function findAccessibilityViolations(page) {
  const isInjected = await page.evaluate(() => Boolean(window.axe));
  if (!isInjected) await page.evaluate(axe.source);

  // CSS selectors and the details of passing nodes take most of a run's time, and aren't reported.
  const violations = await page.evaluate(async () => {
    const results = await window.axe.run({ resultTypes: ['violations'], selectors: false });
    return results.violations;
  });
  return violations
    .filter((violation) => REPORTED_IMPACTS.includes(violation.impact))
    .flatMap((violation) => violation.nodes.map((node) => formatFinding(violation, node)));
}
