import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { ErrorBoundary } from 'react-error-boundary';
import { KeyboardAvoidingView, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { ConnectionProvider } from './api/ConnectionProvider';
import { ToastProvider } from './components/molecules/Toast';
import { UnexpectedError } from './components/molecules/UnexpectedError';
import { OfflineBanner } from './features/connectivity/OfflineBanner';
import { EventDraftProvider } from './features/eventForm/EventDraftProvider';
import { InvitationProvider } from './features/invitations/InvitationProvider';
import { SessionProvider } from './features/session/SessionProvider';
import { UploadQueueProvider } from './features/uploads/UploadQueueProvider';
import { LocaleProvider } from './i18n/LocaleProvider';
import { AppNavigator } from './navigation/AppNavigator';
import type { AppServices } from './services/ports';
import { ServicesContext } from './services/ServicesContext';
import { colors } from './theme';
import { fontSources } from './theme/fonts';

export interface AppProps {
    services: AppServices;
}

export function App({ services }: AppProps) {
    const [areFontsLoaded, fontError] = useFonts(fontSources);

    return (
        <GestureHandlerRootView style={styles.root}>
            <StatusBar style='light' />
            <SafeAreaProvider>
                <ServicesContext value={services}>
                    <LocaleProvider>
                        <ErrorBoundary
                            fallbackRender={({ resetErrorBoundary }) => (
                                <UnexpectedError onRetry={resetErrorBoundary} />
                            )}
                        >
                            {(areFontsLoaded || fontError) && <AppContent />}
                        </ErrorBoundary>
                    </LocaleProvider>
                </ServicesContext>
            </SafeAreaProvider>
        </GestureHandlerRootView>
    );
}

function AppContent() {
    return (
        <ConnectionProvider>
            <ToastProvider>
                <InvitationProvider>
                    {/* At the root its frame starts at the top of the window, so no screen needs a keyboard offset. */}
                    <KeyboardAvoidingView behavior='padding' style={styles.root}>
                        <OfflineBanner>
                            <SessionProvider>
                                <UploadQueueProvider>
                                    <EventDraftProvider>
                                        <AppNavigator />
                                    </EventDraftProvider>
                                </UploadQueueProvider>
                            </SessionProvider>
                        </OfflineBanner>
                    </KeyboardAvoidingView>
                </InvitationProvider>
            </ToastProvider>
        </ConnectionProvider>
    );
}

const styles = StyleSheet.create({
    root: { flex: 1, backgroundColor: colors.background },
});
