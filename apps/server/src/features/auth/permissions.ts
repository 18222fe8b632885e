import type { AccessPolicy } from '@bank/contract';
import type { UserRole } from '@bank/domain';
import { ApiError } from '../../errors/apiError';
import type { Session } from '../../scope';

export function assertRole({ user }: Session, role: UserRole): void {
  if (!user.roles.includes(role)) throw new ApiError('ROLE_REQUIRED', `request requires role ${role}`);
}

export function assertDeviceNotRooted({ device }: Session): void {
  if (device?.isRooted) throw new ApiError('DEVICE_ROOTED', 'request is blocked on a rooted or jailbroken device');
}

export function assertPolicy(session: Session, { access, role, blocksRootedDevice }: AccessPolicy): void {
  if (access === 'phone' && !session.device) throw new ApiError('PHONE_REQUIRED', 'request requires a phone session');
  if (role) assertRole(session, role);
  if (blocksRootedDevice) assertDeviceNotRooted(session);
}
