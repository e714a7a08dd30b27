import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { DarkTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { type ReactElement, type ReactNode, useState } from 'react';
import { ScreenLayer } from '../components/ui';
import { colors } from '../constants/theme';
import { LegalScreen } from '../screens/accounts/LegalScreen';
import { PrivacyLinkOpener } from './privacyLink';
import type { RootStackParams } from './routes';

export const RootStack = createNativeStackNavigator<RootStackParams>();

const NAVIGATION_THEME: Theme = {
  ...DarkTheme,
  colors: {
    ...DarkTheme.colors,
    primary: colors.accent,
    background: colors.background,
    card: colors.background,
  },
};

/** By default iOS 26 goes back on any drag to the right, including one along a chart. */
const SCREEN_OPTIONS = { headerShown: false, fullScreenGestureEnabled: false };

interface StackContainerProps {
  /** Stays mounted over every screen. */
  overlay?: ReactNode;
  children: ReactNode;
}

/** The stack of `children` and the legal screens. Sheets render inside it, so they can navigate. */
export function StackContainer({ overlay, children }: StackContainerProps): ReactElement {
  const [isReady, setIsReady] = useState(false);
  return (
    <NavigationContainer theme={NAVIGATION_THEME} onReady={() => setIsReady(true)}>
      <BottomSheetModalProvider>
        <RootStack.Navigator
          screenOptions={SCREEN_OPTIONS}
          layout={({ children: screens }) => (
            <>
              <ScreenLayer>{screens}</ScreenLayer>
              {overlay}
              {isReady && <PrivacyLinkOpener />}
            </>
          )}
        >
          {children}
          <RootStack.Screen name="Terms" component={LegalScreen} />
          <RootStack.Screen name="Privacy" component={LegalScreen} />
        </RootStack.Navigator>
      </BottomSheetModalProvider>
    </NavigationContainer>
  );
}
