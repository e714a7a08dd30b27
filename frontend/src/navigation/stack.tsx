import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { DarkTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement, ReactNode } from 'react';
import { ScreenLayer } from '../components/ui';
import { colors } from '../constants/theme';
import { LegalScreen } from '../screens/accounts/LegalScreen';
import { PrivacyLinkListener } from './PrivacyLinkListener';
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
  return (
    <NavigationContainer theme={NAVIGATION_THEME}>
      <BottomSheetModalProvider>
        <RootStack.Navigator
          screenOptions={SCREEN_OPTIONS}
          layout={({ children: screens }) => (
            <>
              <ScreenLayer>{screens}</ScreenLayer>
              {overlay}
              <PrivacyLinkListener />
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
