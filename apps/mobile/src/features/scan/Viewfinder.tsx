import { colorSchemes, radii } from '@bank/client/design';
import { useTranslation } from '@bank/client/i18n';
import { CameraView, type BarcodeSettings } from 'expo-camera';
import { useIsFocused } from 'expo-router';
import CameraOff from 'lucide-react-native/icons/camera-off';
import { useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAdapters } from '../../adapters/appAdapters';
import { createStylesHook, EmptyState, Text } from '../../ui';
import { useCameraAccess } from './useCameraAccess';

const SCANNER_SETTINGS: BarcodeSettings = { barcodeTypes: ['qr'] };
const TARGET_SIZE = 220;

export function Viewfinder({ onScan }: { onScan: (payload: string) => void }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { openSystemSettings } = useAdapters();
  const isGranted = useCameraAccess();
  const isFocused = useIsFocused();
  const [hasMountError, setHasMountError] = useState(false);
  const handleMountError = useCallback(() => setHasMountError(true), []);

  if (isGranted === false || hasMountError) {
    const cause = isGranted ? 'unavailable' : 'permission';
    const settingsAction = { label: t('scan.permission.openSettings'), onPress: () => void openSystemSettings() };
    return (
      <View style={styles.frame}>
        <EmptyState
          icon={CameraOff}
          title={t(`scan.${cause}.title`)}
          message={t(`scan.${cause}.message`)}
          action={isGranted ? undefined : settingsAction}
        />
      </View>
    );
  }
  return (
    <>
      <View style={[styles.frame, styles.cameraFrame]}>
        {isGranted && isFocused ? (
          <CameraView
            aria-hidden
            testID="camera"
            facing="back"
            barcodeScannerSettings={SCANNER_SETTINGS}
            onBarcodeScanned={({ data }) => onScan(data)}
            onMountError={handleMountError}
            style={StyleSheet.absoluteFill}
          />
        ) : null}
        <View style={styles.target} />
      </View>
      <Text variant="secondary" color="textMuted" align="center">
        {t('scan.instruction')}
      </Text>
    </>
  );
}

// The camera image is dark in both themes.
const cameraColors = colorSchemes.dark;

const useStyles = createStylesHook((colors) => ({
  frame: {
    flexGrow: 1,
    minHeight: TARGET_SIZE + 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.panel,
    backgroundColor: colors.panel,
    overflow: 'hidden',
  },
  cameraFrame: { backgroundColor: cameraColors.panel },
  target: {
    width: TARGET_SIZE,
    height: TARGET_SIZE,
    borderWidth: 3,
    borderColor: cameraColors.text,
    borderRadius: radii.panel,
    boxShadow: `0 0 0 600px ${cameraColors.backdrop}`,
  },
}));
