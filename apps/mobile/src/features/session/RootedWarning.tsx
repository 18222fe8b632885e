import { useTranslation } from '@bank/client/i18n';
import { useIsRooted } from '@bank/client/session';
import { View, type ViewStyle } from 'react-native';
import { Notice } from '../../ui';

export function RootedWarning({ style }: { style?: ViewStyle }) {
  const { t } = useTranslation();
  if (!useIsRooted()) return null;
  return (
    <View style={style}>
      <Notice tone="warning" title={t('auth.rooted.title')} message={t('auth.rooted.message')} />
    </View>
  );
}
