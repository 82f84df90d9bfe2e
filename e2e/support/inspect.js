// What every screen is held to. With SCREENSHOTS set to a folder, each is also saved there.
import { expect, expectAccessible } from './server.js';

function findLayoutFaults() {
  const root = [...document.querySelectorAll('[role=dialog]')].pop() ?? document.body;
  const shown = (selector) =>
    [...root.querySelectorAll(selector)].filter(
      (element) => element.checkVisibility() && !element.closest('[aria-hidden=true]'),
    );
  const describe = (fault) => (element) => `${fault}: ${element.ariaLabel ?? element.textContent}`;
  const tooSmall = shown(
    '[role=button], [role=link], [role=tab], [role=radio], [role=checkbox], [role=switch], input, textarea',
  ).filter((element) => {
    const { width, height } = element.getBoundingClientRect();
    return Math.min(width, height) < 43.5;
  });
  const overflowing = shown('[dir]')
    .filter((element) => element.firstChild?.nodeType === Node.TEXT_NODE)
    .filter((element) => {
      const { left, right } = element.getBoundingClientRect();
      return left < -1 || right > innerWidth + 1 || element.scrollWidth > element.clientWidth + 1;
    });
  return [
    ...tooSmall.map(describe('target under 44 points')),
    ...overflowing.map(describe('text overflows')),
  ];
}

/** Browsers do not pass a system text size on to the app, so this does what a phone would. */
function scaleText(factor) {
  const texts = [...document.querySelectorAll('[dir], input, textarea')].filter(
    (element) =>
      element.style.fontSize && !element.closest('[aria-hidden=true], [data-testid^=day-]'),
  );
  for (const { style } of texts) {
    style.fontSize = `${parseFloat(style.fontSize) * factor}px`;
    if (style.lineHeight) style.lineHeight = `${parseFloat(style.lineHeight) * factor}px`;
  }
}

/** Gives `see(name)`, which checks the screen as it is, then 320 points wide with doubled text. */
export function inspector({ page, language }) {
  const size = page.viewportSize();
  let count = 0;
  const save = (name) =>
    process.env.SCREENSHOTS &&
    page.screenshot({ path: `${process.env.SCREENSHOTS}/${language}/${name}.png` });
  return async function see(screen) {
    const name = `${`${(count += 1)}`.padStart(2, '0')}-${screen}`;
    await save(name);
    await expectAccessible(page);
    await page.setViewportSize({ width: 320, height: size.height });
    await save(`narrow/${name}`);
    expect.soft(await page.evaluate(findLayoutFaults), `${screen} at 320 points`).toEqual([]);
    await page.evaluate(scaleText, 2);
    await save(`large/${name}`);
    expect.soft(await page.evaluate(findLayoutFaults), `${screen} at 200% text`).toEqual([]);
    await page.evaluate(scaleText, 0.5);
    await page.setViewportSize(size);
  };
}
