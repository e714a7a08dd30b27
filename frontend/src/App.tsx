import { QueryClientProvider } from '@tanstack/react-query';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useEffect, useState } from 'react';
import { I18nextProvider } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { ErrorBoundary } from './components/ErrorBoundary';
import { PendingInviteProvider } from './components/invites/PendingInviteProvider';
import { ToastHost } from './components/ui';
import { colors } from './constants/theme';
import { ServicesContext } from './hooks/app/useServices';
import { createQueryClient } from './hooks/data/createQueryClient';
import { i18n } from './i18n';
import { PrivacyLinkProvider } from './navigation/privacyLink';
import { SessionGate } from './navigation/SessionGate';
import type { AppServices } from './services/appServices';
import { watchDeviceState } from './services/watchDeviceState';

export function App({ services }: { services: AppServices }): ReactElement {
  // Serves the signed-out screens. Each session has a client of its own.
  const [queryClient] = useState(createQueryClient);
  useEffect(() => watchDeviceState(services), [services]);
  return (
    <GestureHandlerRootView style={styles.root}>
      <StatusBar style="light" />
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <I18nextProvider i18n={i18n}>
            <ServicesContext value={services}>
              <QueryClientProvider client={queryClient}>
                <PendingInviteProvider>
                  <ErrorBoundary>
                    <PrivacyLinkProvider>
                      <SessionGate />
                    </PrivacyLinkProvider>
                  </ErrorBoundary>
                </PendingInviteProvider>
                <ToastHost />
              </QueryClientProvider>
            </ServicesContext>
          </I18nextProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flex: 1, backgroundColor: colors.background } });
