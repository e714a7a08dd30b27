export type AccountsParams = {
  Welcome: undefined;
  ForgotPassword: { email: string };
  Onboarding: undefined;
  Terms: undefined;
  Privacy: undefined;
};
