import type { UserRole } from '@bank/domain';
import { useTranslation } from '../i18n';
import { useIsOnline, useProfile } from './sessionHooks';
import { useClient } from './useClient';

interface WriteRequirements {
  role?: UserRole;
  blocksRootedDevice?: boolean;
  requiresPhone?: boolean;
}

/** Returns the reason to show beside a disabled action, or null. Permanent reasons come before "You're offline". */
export function useWriteBlock({ role, blocksRootedDevice, requiresPhone }: WriteRequirements = {}): string | null {
  const { t } = useTranslation();
  const { platform, isRooted } = useClient();
  const { user } = useProfile();
  const isOnline = useIsOnline();
  if (role && !user.roles.includes(role)) return t(`errors.roleRequired.${role}`);
  if (requiresPhone && platform !== 'phone') return t('errors.PHONE_REQUIRED');
  if (blocksRootedDevice && isRooted) return t('errors.DEVICE_ROOTED');
  return isOnline ? null : t('errors.OFFLINE');
}
