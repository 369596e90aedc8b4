import './ui/global.css';

import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { AppProviders } from './AppProviders';
import { ErrorScreen } from './components/ErrorScreen';
import { useStartup } from './hooks/useStartup';
import { t } from './i18n/translate';
import { RootNavigator } from './navigation/RootNavigator';
import type { AppServices } from './services/appServices';

type AppProps = { services: AppServices };

function AppContent({ services }: AppProps): ReactNode {
  const startup = useStartup(services);
  const isPending = startup.status === 'pending';

  useEffect(() => {
    if (!isPending) services.hideSplashScreen();
  }, [isPending, services]);

  if (startup.status === 'pending') return null;
  if (startup.status === 'failed') {
    return (
      <ErrorScreen
        title={t('common.startupError.title')}
        body={t('common.startupError.body')}
        actionLabel={t('common.retry')}
        onAction={startup.retry}
      />
    );
  }
  return (
    <ErrorBoundary
      fallbackRender={({ resetErrorBoundary }) => (
        <ErrorScreen
          title={t('common.renderError.title')}
          body={t('common.renderError.body')}
          actionLabel={t('common.renderError.action')}
          onAction={resetErrorBoundary}
        />
      )}
    >
      <AppProviders runtime={startup.runtime}>
        <RootNavigator />
      </AppProviders>
    </ErrorBoundary>
  );
}

export function App({ services }: AppProps): ReactNode {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <StatusBar style="auto" />
        <AppContent services={services} />
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
