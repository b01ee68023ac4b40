import type { Page } from '@playwright/test';

/** Records what the app posts through `Notification`, which a headless browser never shows. Call it first. */
export async function recordNotifications(page: Page, permission: NotificationPermission = 'granted') {
  await page.addInitScript((initial) => {
    class Recorded {
      static permission = initial;
      static posted: Recorded[] = [];
      static requestPermission = async () => (Recorded.permission = 'granted');
      showing = true;
      constructor(
        readonly title: string,
        readonly options: NotificationOptions,
      ) {
        Recorded.posted.push(this);
      }
      close() {
        this.showing = false;
      }
    }
    Object.assign(window, { Notification: Recorded });
  }, permission);

  const read = (onlyShowing: boolean): Promise<string[]> =>
    page.evaluate(
      (only) =>
        Notification.posted
          .filter(({ showing }) => showing || !only)
          .map(({ title, options }) => `${title} | ${options.body}`),
      onlyShowing,
    );
  return {
    posted: () => read(false),
    showing: () => read(true),
    clickLast: () => page.evaluate(() => Notification.posted.at(-1).onclick()),
  };
}
