import { spacing } from '@bank/client/design';
import { useTranslation } from '@bank/client/i18n';
import { View } from 'react-native';
import { createStylesHook, Text, useIsAppHidden } from '../../ui';
import { BrandMark } from './BrandMark';

/** Hides the content while the app is not active. The screens stay mounted beneath it, so no input is lost. */
export function PrivacyCover() {
  const styles = useStyles();
  const { t } = useTranslation();
  if (!useIsAppHidden()) return null;
  return (
    <View testID="privacy-cover" style={styles.cover}>
      <BrandMark size={64} />
      <Text variant="title">{t('common.appName')}</Text>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  cover: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    backgroundColor: colors.background,
  },
}));
