import { createSignedInFirm } from '../../factories/firm';
import { test as baseTest } from '../support/fixtures';
import { confirmSignIn } from './desktopActions';

export { enterPin, expect, expectNoAxeViolations, getButton } from '../support/fixtures';
export * from './desktopActions';

export const test = baseTest.extend({
  firm: async ({ server }, provide) => provide(await createSignedInFirm(server)),

  openSignedInDesktop: ({ openDesktop, firm }, provide) =>
    provide(async (path = '/', phone = firm.phone) => {
      const page = await openDesktop({ path });
      await confirmSignIn(page, phone);
      return page;
    }),
});
