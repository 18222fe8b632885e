/**
 * Opens `url` under a fake clock. The app is closed first, because the clock briefly shows 1970 while it is
 * being installed, and the idle timer ends a session whose clock has been set back.
 */
export async function reopenWithFakeClock(page, url = page.url()) {
  await page.goto('about:blank');
  await page.clock.install();
  await page.goto(url);
}
