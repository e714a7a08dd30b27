import type { ReactElement } from 'react';
import { useUser } from '../hooks/accounts/useUser';
import { OnboardingScreen } from '../screens/accounts/OnboardingScreen';
import { ADMIN_SCREENS } from '../screens/admin';
import { COMMUNITY_SCREENS } from '../screens/community';
import { DIRECTORY_SCREENS } from '../screens/directory';
import { MARKET_SCREENS } from '../screens/market';
import { MEAL_PLANS_SCREENS } from '../screens/mealPlans';
import { MEALS_SCREENS } from '../screens/meals';
import { PRO_SCREENS } from '../screens/pro';
import { ProSheetHost } from '../screens/pro/ProSheetHost';
import { SCAN_SCREENS } from '../screens/scan';
import { SETTINGS_SCREENS } from '../screens/settings';
import { TRAINERS_SCREENS } from '../screens/trainers';
import { WORKOUTS_SCREENS } from '../screens/workouts';
import type { RouteName, ScreenDefinition } from './routes';
import { RootStack, StackContainer } from './stack';
import { TabNavigator } from './TabNavigator';

const SCREENS = Object.entries({
  ...SCAN_SCREENS,
  ...MEALS_SCREENS,
  ...WORKOUTS_SCREENS,
  ...PRO_SCREENS,
  ...MEAL_PLANS_SCREENS,
  ...COMMUNITY_SCREENS,
  ...DIRECTORY_SCREENS,
  ...ADMIN_SCREENS,
  ...MARKET_SCREENS,
  ...TRAINERS_SCREENS,
  ...SETTINGS_SCREENS,
}) as [RouteName, ScreenDefinition<RouteName>][];

/** Only the animation: a native modal would cover the app's sheets and toasts on iOS. */
const MODAL_OPTIONS = { animation: 'slide_from_bottom', animationDuration: 250 } as const;

export function SignedInNavigator(): ReactElement {
  const { isOnboarded } = useUser();
  return (
    <StackContainer overlay={<ProSheetHost />}>
      {isOnboarded ? (
        <>
          <RootStack.Screen name="Tabs" component={TabNavigator} />
          {SCREENS.map(([name, { getComponent, isModal }]) => (
            <RootStack.Screen
              key={name}
              name={name}
              getComponent={getComponent}
              options={isModal ? MODAL_OPTIONS : undefined}
            />
          ))}
        </>
      ) : (
        <RootStack.Screen name="Onboarding" component={OnboardingScreen} />
      )}
    </StackContainer>
  );
}
