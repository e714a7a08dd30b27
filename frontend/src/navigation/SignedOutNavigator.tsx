import type { ReactElement } from 'react';
import { ForgotPasswordScreen } from '../screens/accounts/ForgotPasswordScreen';
import { WelcomeScreen } from '../screens/accounts/WelcomeScreen';
import { RootStack, StackContainer } from './stack';

export function SignedOutNavigator(): ReactElement {
  return (
    <StackContainer>
      <RootStack.Screen name="Welcome" component={WelcomeScreen} />
      <RootStack.Screen name="ForgotPassword" component={ForgotPasswordScreen} />
    </StackContainer>
  );
}
