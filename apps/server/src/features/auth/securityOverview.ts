import type { SecurityOverview } from '@bank/contract';
import type { Database } from '../../database/schema';
import type { Session } from '../../scope';
import { listDevices } from './devices';
import { findSessionError, selectSessionStates } from './sessionState';

export async function getSecurityOverview(database: Database, session: Session): Promise<SecurityOverview> {
  const [devices, desktopSessions] = await Promise.all([
    listDevices(database, session.businessId, session.user.id),
    selectSessionStates(database)
      .where('sessions.businessId', '=', session.businessId)
      .where('sessions.userId', '=', session.user.id)
      .where('browser', 'is not', null)
      .$narrowType<{ browser: string }>()
      .orderBy('sessions.createdAt', 'desc')
      .execute(),
  ]);
  return {
    devices: devices.map(({ id, name, linkedAt, lastSeen }) => ({
      id,
      name,
      linkedAt: linkedAt.toISOString(),
      lastSeen: lastSeen.toISOString(),
      isCurrent: id === session.device?.id,
    })),
    desktopSessions: desktopSessions
      .filter((state) => !findSessionError(state, session.now))
      .map(({ sessionId, browser, createdAt, lastActiveAt }) => ({
        id: sessionId,
        browser,
        createdAt: createdAt.toISOString(),
        lastSeen: lastActiveAt.toISOString(),
        isCurrent: sessionId === session.sessionId,
      })),
  };
}
