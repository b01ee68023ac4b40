import type { Locator, Page } from '@playwright/test';
import { button, enlargeText, expect, field, htmlFrame, shown, test } from './support';
import { choice, row, tab } from './support/rows';

const title = 'NullPointerExceptionInIrrigationSchedulerFactory when the clock changes in spring';
const label = 'needs-a-decision-from-the-greenhouse-committee';

/** The texts and controls that pass the window's sides, unless they scroll sideways or end in an ellipsis. */
function overflowing(body: HTMLElement) {
  const isInStrip = (node: Element) => {
    const { overflowX, overflowY } = getComputedStyle(node);
    const isStrip = overflowX === 'auto' && (overflowY === 'hidden' || node.matches('pre, table'));
    return isStrip || (node !== body && isInStrip(node.parentElement));
  };
  const nodes = body.querySelectorAll('[dir=auto], [role=button], [role=tab], main :not(:empty)');
  return [...nodes]
    .filter((node) => node.checkVisibility({ visibilityProperty: true }) && !isInStrip(node))
    .filter((node) => getComputedStyle(node.parentElement).textOverflow !== 'ellipsis')
    .filter((node) => {
      const { left, right } = node.getBoundingClientRect();
      return left < -1 || right > innerWidth + 1;
    })
    .map((node) => node.textContent);
}

async function expectUsable(page: Page, ...controls: Locator[]) {
  for (const control of controls) {
    // A trial click scrolls to the control, and fails if something covers it.
    await control.click({ trial: true });
    await expect(control).toBeInViewport();
  }
  await expect.poll(() => page.locator('body').evaluate(overflowing)).toEqual([]);
}

async function expectReadable(page: Page, text: string) {
  await expect(htmlFrame(page).locator('main')).toContainText(text);
  await expect(htmlFrame(page).locator('html')).toHaveCSS('font-size', '32px');
  await expect.poll(() => htmlFrame(page).locator('body').evaluate(overflowing)).toEqual([]);
  expect((await page.locator('iframe:visible').last().boundingBox()).height).toBeGreaterThan(150);
}

test('the core screens fit a 320-point phone with text at 200%', async ({
  page,
  repo,
  alice,
  bob,
  signIn,
}) => {
  const { id } = await repo.createLabel(label, '#d73a4a');
  await repo.as(bob).createIssue(title, { body: title, labels: [id], assignees: [alice.login, bob.login] });
  await repo
    .as(bob)
    .createPull(
      `Fix ${title}`,
      { 'src/main/java/org/example/IrrigationSchedulerFactory.java': 'class Scheduler {}\n' },
      { head: 'feature/replace-the-irrigation-scheduler-with-a-better-one', reviewers: [alice.login] },
    );
  await page.setViewportSize({ width: 320, height: 640 });
  await enlargeText(page, 2);
  await signIn();
  const buttons = (...names: string[]) => names.map((name) => button(page, name));

  await expect(shown(page, 'My repositories')).toHaveCSS('font-size', '28px');
  await expectUsable(page, ...buttons('New issue', 'My repositories', 'Unread inbox'));

  await tab(page, 'Issues').click();
  await expectUsable(page, field(page, 'Search'), row(page, title), ...buttons('Mentioned', 'New issue'));
  await row(page, title).click();
  await field(page, 'Write a comment').fill('Seen');
  await expectUsable(page, ...buttons('Back', 'Close', 'Assign', 'Send'));
  await field(page, 'Write a comment').clear();
  await expectReadable(page, title);
  await button(page, 'Labels').click();
  await expectUsable(page, choice(page, label));
  await button(page, 'Done').click();

  await tab(page, 'Pull requests').click();
  await row(page, `Fix ${title}`).click();
  await expectReadable(page, 'Review requested');
  await tab(page, 'Files changed').click();
  await expectReadable(page, 'class Scheduler');
  await tab(page, 'Review').click();
  await field(page, 'Review summary').fill('Fine');
  await expectUsable(page, button(page, 'Submit review'));
  await button(page, 'Merge').click();
  await expectUsable(page, button(page, 'Confirm merge'));
  await button(page, 'Cancel').click();

  await tab(page, 'Inbox').click();
  await button(page, 'All').click();
  await expectUsable(page, row(page, title), button(page, 'Needs me'));
  await tab(page, 'Settings').click();
  await expectUsable(page, ...buttons('Test again', 'About', 'Sign out'));
});
