import { useSession } from '@bank/client/session';
import { DarkTheme, DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { ToastHost, useTheme } from '../../ui';
import { PendingRouteProvider } from './PendingRouteProvider';
import { PrivacyCover } from './PrivacyCover';
import { useActivityHandlers } from './useActivityHandlers';

export function RootLayout() {
  const { scheme, colors } = useTheme();
  const isSignedIn = useSession().status === 'signed_in';
  const activityHandlers = useActivityHandlers();
  const navigationTheme = useMemo(() => {
    const baseTheme = scheme === 'dark' ? DarkTheme : DefaultTheme;
    return { ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } };
  }, [scheme, colors]);

  useEffect(() => {
    void setBackgroundColorAsync(colors.background);
  }, [colors]);

  return (
    <View style={styles.root} {...activityHandlers}>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      <ToastHost>
        <ThemeProvider value={navigationTheme}>
          <PendingRouteProvider>
            {/* A transition would show the figures of a session that timed out in the background. */}
            <Stack screenOptions={{ headerShown: false, animation: 'none' }}>
              <Stack.Protected guard={isSignedIn}>
                <Stack.Screen name="(signedIn)" />
              </Stack.Protected>
              <Stack.Protected guard={!isSignedIn}>
                <Stack.Screen name="sign-in" />
                <Stack.Screen name="set-password" options={{ animation: 'default' }} />
              </Stack.Protected>
            </Stack>
          </PendingRouteProvider>
        </ThemeProvider>
      </ToastHost>
      <PrivacyCover />
    </View>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
