import type { Page } from '@playwright/test';

const ROLES = ['button', 'checkbox', 'link', 'radio', 'switch', 'tab'];
const TARGET_SELECTOR = [
  ...ROLES.map((role) => `[role="${role}"]`),
  '[tabindex="0"][aria-label]',
  'input',
  'select',
  'textarea',
].join(', ');
// Adjacent targets can share a rounded pixel.
const TOLERANCE_PX = 1;

interface TouchTarget {
  label: string;
  /** Identifies the nearest scroll view or dialog. Targets of one layer never move apart. */
  layerIndex: number;
  left: number;
  right: number;
  top: number;
  bottom: number;
}

function listTouchTargets(page: Page): Promise<TouchTarget[]> {
  const visibleTargets = page.locator(TARGET_SELECTOR).filter({ visible: true });
  return visibleTargets.evaluateAll((elements) => {
    const layers = [...document.querySelectorAll('div')].filter(
      (element) =>
        element.ariaModal === 'true' || /auto|scroll/.test(getComputedStyle(element).overflow),
    );
    return elements
      .filter((element) => !element.closest('[aria-hidden="true"]'))
      .filter((element) => getComputedStyle(element).pointerEvents !== 'none')
      .map((element) => {
        const { left, right, top, bottom } = element.getBoundingClientRect();
        const label = element.ariaLabel ?? element.textContent ?? '';
        const layerIndex = layers.findLastIndex((layer) => layer.contains(element));
        return { label, layerIndex, left, right, top, bottom };
      });
  });
}

function isOverlapping(first: TouchTarget, second: TouchTarget): boolean {
  const width = Math.min(first.right, second.right) - Math.max(first.left, second.left);
  const height = Math.min(first.bottom, second.bottom) - Math.max(first.top, second.top);
  return first.layerIndex === second.layerIndex && width > TOLERANCE_PX && height > TOLERANCE_PX;
}

/** Throws if a tap on one control can reach another. A control inside another counts too. */
export async function assertNoOverlappingTargets(page: Page): Promise<void> {
  const targets = await listTouchTargets(page);
  const pairs = targets.flatMap((first, index) =>
    targets
      .slice(index + 1)
      .filter((second) => isOverlapping(first, second))
      .map((second) => `"${first.label}" and "${second.label}"`),
  );
  if (pairs.length > 0) {
    throw new Error(`Touch targets overlap: ${pairs.join('; ')}`);
  }
}
