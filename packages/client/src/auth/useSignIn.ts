import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useStore } from 'zustand';
import { useTranslation } from '../i18n';
import { useSession } from '../session';
import { getSignInErrorMessage } from './messages';
import { useCredentialForm } from './useCredentialForm';
import { usePhoneClient } from './usePhoneClient';

/** "scan" signs in with the device key, on the way to QR Scan. */
export type SignInMethod = 'password' | 'device_key' | 'scan';

export function useSignIn() {
  const { t } = useTranslation();
  const client = usePhoneClient();
  const { endReason } = useSession();
  const link = useStore(client.deviceLinkStore, ({ links }) => links[0]);
  const [isLinkRequired, setIsLinkRequired] = useState(false);
  const form = useCredentialForm({ username: link?.username ?? '', password: '' }, ({ username, password }) => ({
    username: username.trim() ? null : t('auth.usernameRequired'),
    password: password ? null : t('auth.passwordRequired'),
  }));

  const mutation = useMutation({
    async mutationFn(method: SignInMethod) {
      if (method === 'password') return client.signInWithPassword(form.values.username, form.values.password);
      if (link) await client.signInWithDeviceKey(link, t('auth.signInAs', { username: link.username }));
      return null;
    },
  });

  function signIn(method: SignInMethod): void {
    if (mutation.isPending) return;
    mutation.reset();
    setIsLinkRequired(method !== 'password' && !link);
    if (method === 'password' ? form.validateFields() : link) mutation.mutate(method);
  }

  function getNotice(): { tone: 'neutral' | 'warning' | 'danger'; message: string } | null {
    const errorMessage = getSignInErrorMessage(t, mutation.error);
    if (errorMessage) return { tone: 'danger', message: errorMessage };
    if (isLinkRequired) return { tone: 'warning', message: t('errors.DEVICE_NOT_LINKED') };
    if (endReason === 'revoked') return { tone: 'warning', message: t('errors.SESSION_REVOKED') };
    return endReason === 'expired' ? { tone: 'neutral', message: t('errors.SESSION_EXPIRED') } : null;
  }

  return {
    getFieldProps: form.getFieldProps,
    isLinked: link !== undefined,
    pendingMethod: mutation.isPending ? mutation.variables : null,
    notice: getNotice(),
    signIn,
    smsStep: mutation.data && { challenge: mutation.data, confirmCode: client.linkDevice, cancel: mutation.reset },
  };
}
