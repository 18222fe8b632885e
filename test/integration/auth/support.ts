import { listAuditEvents } from '@bank/server/features/audit/auditEvents';
import { loadScope } from '@bank/server/features/businesses/businesses';
import { createDeviceKey } from '../../factories/phone';

/** Every rate limit window starts at a full hour. */
export function advanceToNextHour(clock) {
  const hourMs = 3_600_000;
  clock.setTime((Math.floor(clock.getNow().getTime() / hourMs) + 1) * hourMs);
}

export function loadOperatorScope(server, user) {
  return loadScope(server.database, user.businessId, server.clock.getNow());
}

export async function listSecurityEventTypes(server, user) {
  return (await listAuditEvents(server.database, user.businessId, user.id)).map(({ type }) => type);
}

export function submitPassword(server, user, overrides = {}) {
  return server.publicClient.auth.signIn({ username: user.username, password: user.password, ...overrides });
}

/** Returns the input that answers `challenge` with the latest SMS code. */
export function buildLinkInput(server, user, { challengeId }, overrides = {}) {
  const smsCode = server.smsSender.findLatestCode(user.phone);
  return { challengeId, smsCode, publicKey: createDeviceKey().publicKey, deviceName: 'Pixel 9', ...overrides };
}
