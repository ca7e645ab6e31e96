import type {ReactElement} from 'react';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {AppStoresProvider} from '@/components/AppStoresProvider';
import {AppThemeProvider} from '@/components/AppThemeProvider';
import {RenderErrorBoundary} from '@/components/RenderErrorBoundary';
import {MessageHost} from '@/components/ui/MessageHost';
import {AppNavigator} from '@/navigation/AppNavigator';
import {PlatformContext} from '@/platform/PlatformContext';
import type {PlatformServices} from '@/platform/PlatformServices';

export function App({platform}: {platform: PlatformServices}): ReactElement {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <PlatformContext value={platform}>
          <AppStoresProvider>
            <AppThemeProvider>
              <RenderErrorBoundary>
                <AppNavigator />
              </RenderErrorBoundary>
              <MessageHost />
            </AppThemeProvider>
          </AppStoresProvider>
        </PlatformContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
