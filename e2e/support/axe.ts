import {expect, type Page} from '@playwright/test';
import axe from 'axe-core';

/** Fails the test, without ending it, on any serious fault that axe finds. */
export async function expectAccessible(page: Page, place = page.url()) {
  if (!(await page.evaluate(() => 'axe' in window))) {
    await page.evaluate(axe.source);
  }
  const {violations} = await page.evaluate<axe.AxeResults>(
    "axe.run({resultTypes: ['violations'], iframes: false})",
  );
  const serious = violations
    .filter(({impact}) => impact === 'serious' || impact === 'critical')
    .flatMap(({id, nodes}) => nodes.map(node => `${id}: ${node.html}`));
  expect.soft(serious, `axe on ${place}`).toEqual([]);
}
