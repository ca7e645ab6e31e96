import {NavigationContainer} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {render} from '@testing-library/react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {AppStoresProvider} from '@/components/AppStoresProvider';
import {MessageHost} from '@/components/ui/MessageHost';
import {PlatformContext} from '@/platform/PlatformContext';
import {advanceTime} from './renderApp';

const Stack = createNativeStackNavigator();
const INITIAL_STATE = {routes: [{name: 'Previous'}, {name: 'UnderTest'}]};

function EmptyScreen() {
  return null;
}

/** Renders `Screen` above an empty screen, on fake timers. It skips the cost of mounting the tabs. */
export async function renderScreen(Screen, platform) {
  jest.useFakeTimers();
  await render(
    <GestureHandlerRootView>
      <PlatformContext value={platform}>
        <AppStoresProvider>
          <NavigationContainer initialState={INITIAL_STATE}>
            <Stack.Navigator screenOptions={{headerShown: false}}>
              <Stack.Screen name="Previous" component={EmptyScreen} />
              <Stack.Screen name="UnderTest" component={Screen} />
            </Stack.Navigator>
          </NavigationContainer>
          <MessageHost />
        </AppStoresProvider>
      </PlatformContext>
    </GestureHandlerRootView>,
  );
  await advanceTime(0);
}
