import { randomUUID } from 'node:crypto';
import { DEFAULT_PREFERENCES } from '@bank/contract';
import { createMoney } from '@bank/domain';
import { deactivateUser } from '@bank/server/features/auth/users';
import { notifyUsers } from '@bank/server/features/notifications/notifyUsers';
import { savePreferences } from '@bank/server/features/preferences/preferences';
import { createScope } from '@bank/server/scope';
import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';
import { signInOnPhone } from '../factories/phone';
import { createSoleUser, createTestBusiness, createTestUser } from '../factories/users';
import { startTestServer } from '../support/testServer';

const id = randomUUID();
const payment = { amount: createMoney(600_000, 'EUR'), recipientName: 'Nordholz AG' };
const approvalNeeded = { kind: 'approval_needed', orderId: id, creatorName: 'Ben', ...payment };
const notificationsBySwitch = {
  approvalNeeded: [approvalNeeded],
  paymentFailed: ['failed', 'rejected', 'returned', 'cancelled'].map((outcome) => ({
    kind: `payment_${outcome}`,
    paymentId: id,
    ...payment,
  })),
  queryAnswered: [{ kind: 'query_answered', invoiceId: id, invoiceNumber: 'RE-1' }],
  discountReminder: [{ kind: 'discounts_at_risk', totals: [payment.amount], invoiceCount: 2, until: '2027-01-08' }],
};

let server, business, user;
beforeAll(async () => {
  server = await startTestServer({ config: { logLevel: 'fatal' } });
});
afterAll(() => server.close());
beforeEach(async () => {
  server.smsSender.isFailing = false;
  business = await createTestBusiness(server);
  user = await createTestUser(server, business);
});

async function deliverNotifications(notifications, recipients = [user]) {
  const userIds = recipients.map((recipient) => recipient.id);
  for (const notification of notifications) await notifyUsers(server.database, business.id, userIds, notification);
  await server.runJobs();
  return recipients.flatMap(({ phone }) => server.smsSender.listTexts(phone));
}

async function listRetryDelays() {
  const { rows } = await server.pool.query(
    'select extract(epoch from run_at - created_at)::int as seconds from graphile_worker.jobs where attempts = 0',
  );
  return rows.map(({ seconds }) => seconds);
}

test('each recipient receives the text in their own language, with the deep link', async () => {
  const germanUser = await createTestUser(server, business);
  const frenchUser = await createTestUser(server, business);
  await savePreferences(server.database, business.id, germanUser.id, { language: 'de' });
  await savePreferences(server.database, business.id, frenchUser.id, { language: 'fr' });
  expect(await deliverNotifications([approvalNeeded], [user, germanUser, frenchUser])).toEqual([
    `Approval needed: €6,000.00 to Nordholz AG, from Ben. corporatebank://approvals/${id}`,
    `Freigabe erforderlich: 6.000,00 € an Nordholz AG, erstellt von Ben. corporatebank://approvals/${id}`,
    `Validation requise : 6 000,00 € pour Nordholz AG, à la demande de Ben. corporatebank://approvals/${id}`,
  ]);
});

test.each(Object.keys(DEFAULT_PREFERENCES.notifications))(
  'the %s switch stops only its own notifications',
  async (switchName) => {
    const notifications = { ...DEFAULT_PREFERENCES.notifications, [switchName]: false };
    await savePreferences(server.database, business.id, user.id, { notifications });
    const { [switchName]: disabledNotifications, ...enabledGroups } = notificationsBySwitch;
    const enabledNotifications = Object.values(enabledGroups).flat();
    expect(await deliverNotifications(disabledNotifications)).toEqual([]);
    expect(await deliverNotifications(enabledNotifications)).toHaveLength(enabledNotifications.length);
  },
);

test('a newly linked device is reported although every switch is off', async () => {
  const notifications = Object.fromEntries(Object.keys(notificationsBySwitch).map((switchName) => [switchName, false]));
  await savePreferences(server.database, business.id, user.id, { notifications });
  await signInOnPhone(server, user, { deviceName: 'Pixel 9' });
  await server.runJobs();
  expect(server.smsSender.listTexts(user.phone).at(-1)).toMatch(/^A new phone was linked .*"Pixel 9"/);
});

test('a deactivated user and a user of another business receive nothing', async () => {
  await deactivateUser(server.database, createScope(business, server.clock.getNow()), user.id);
  expect(await deliverNotifications([approvalNeeded], [user, await createSoleUser(server)])).toEqual([]);
});

test('a failed SMS is retried after 60 seconds', async () => {
  server.smsSender.isFailing = true;
  await deliverNotifications([approvalNeeded]);
  expect(await listRetryDelays()).toEqual([60]);

  server.smsSender.isFailing = false;
  await server.runJobs({ includeDelayed: true });
  expect(server.smsSender.listTexts(user.phone)).toHaveLength(1);
  expect(await listRetryDelays()).toEqual([]);
});

test('an SMS is abandoned after 10 attempts', async () => {
  server.smsSender.isFailing = true;
  await deliverNotifications([approvalNeeded]);
  for (let attemptNumber = 2; attemptNumber <= 10; attemptNumber++) {
    expect(await listRetryDelays()).toEqual([60]);
    await server.runJobs({ includeDelayed: true });
  }
  expect(await listRetryDelays()).toEqual([]);
});
