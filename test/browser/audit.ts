import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';

const WCAG_22_AA = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];
const SMALLEST_TARGET = 44;

/** Runs in the page. */
function findLayoutFaults(smallestTarget: number): string[] {
  const CONTROLS = 'a, button, input, [role=button], [role=checkbox], [role=radio], [role=tab]';
  const faults: string[] = [];

  function isCutOffSideways(box: DOMRect, around: Element | null): boolean {
    if (!around) return box.left < -1 || box.right > innerWidth + 1;
    const { overflowX, overflowY } = getComputedStyle(around);
    if (overflowX === 'auto' && overflowY === 'hidden') return false;
    const frame = around.getBoundingClientRect();
    const sticksOut = box.left < frame.left - 1 || box.right > frame.right + 1;
    return (overflowX !== 'visible' && sticksOut) || isCutOffSideways(box, around.parentElement);
  }

  for (const element of document.body.querySelectorAll<HTMLElement>('*')) {
    const isControl = element.matches(CONTROLS);
    const holdsText = [...element.childNodes].some((node) => node instanceof Text && node.data.trim());
    if (!(isControl || holdsText) || !element.checkVisibility()) continue;

    const name = element.ariaLabel ?? element.textContent;
    const box = element.getBoundingClientRect();
    if (isControl && !/[\p{L}\p{N}]/u.test(name)) faults.push(`No name: ${element.outerHTML}`);
    if (isControl && Math.round(Math.min(box.width, box.height)) < smallestTarget)
      faults.push(`Too small, at ${box.width} × ${box.height}: ${name}`);
    if (isCutOffSideways(box, element.parentElement)) faults.push(`Overflows sideways: ${name}`);
  }
  if (document.documentElement.scrollWidth > innerWidth) faults.push('The page scrolls sideways');
  return faults;
}

export async function findAccessFaults(page: Page): Promise<string[]> {
  // The app has no frames, so axe needs no second page to merge their results in.
  const axe = new AxeBuilder({ page }).setLegacyMode().options({ resultTypes: ['violations'] });
  const { violations } = await axe.withTags(WCAG_22_AA).analyze();
  return [
    ...violations.flatMap(({ id, nodes }) =>
      nodes.map((node) => `${id}: ${node.html}\n${node.failureSummary}`),
    ),
    ...(await page.evaluate(findLayoutFaults, SMALLEST_TARGET)),
  ];
}
