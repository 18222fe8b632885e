import { useTranslation } from '@bank/client/i18n';
import type { ScanFlow } from '@bank/client/qrCodes';
import { useWriteBlock } from '@bank/client/session';
import { QR_CODE_LENGTH } from '@bank/domain';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Button, fontFamilies, Notice, Screen, TextField } from '../../ui';
import { Viewfinder } from './Viewfinder';

export function CodeEntryStep({ flow }: { flow: ScanFlow }) {
  const { t } = useTranslation();
  const writeBlock = useWriteBlock();
  const [code, setCode] = useState('');
  const hasCode = code.trim() !== '';

  function submitCode(): void {
    if (hasCode) void flow.submitCode(code);
  }

  const retryAction = flow.isRetryable ? { label: t('common.retry'), onPress: flow.restartScan } : null;
  // The field is in the footer so that it and any error stay visible above the keyboard.
  const footer = (
    <>
      {flow.errorMessage ? <Notice tone="danger" message={flow.errorMessage} action={retryAction} /> : null}
      <TextField
        label={t('scan.code')}
        hint={t('scan.codeHint', { length: QR_CODE_LENGTH })}
        placeholder="XXXX-XXXX"
        value={code}
        onChangeText={setCode}
        onSubmitEditing={submitCode}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="go"
        style={styles.codeInput}
      />
      <Button
        label={t('common.continue')}
        isDisabled={!hasCode}
        disabledReason={writeBlock}
        isLoading={flow.pendingRequest === 'scan'}
        onPress={submitCode}
      />
    </>
  );
  return (
    <Screen title={t('scan.title')} footer={footer}>
      <Viewfinder onScan={(payload) => void flow.handleScanEvent(payload)} />
    </Screen>
  );
}

const styles = StyleSheet.create({ codeInput: { fontFamily: fontFamilies.medium, letterSpacing: 2 } });
