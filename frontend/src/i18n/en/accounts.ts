export const accounts = {
  tagline: 'Know what’s in it. Train around your day.',
  signIn: 'Sign in',
  signUp: 'Create account',
  username: 'Username',
  email: 'Email',
  password: 'Password',
  passwordHint: 'At least 8 characters',
  showPassword: 'Show password',
  hidePassword: 'Hide password',
  consent:
    'By continuing you confirm you’re 13 or older and accept the <terms>Terms</terms> and <privacy>Privacy Policy</privacy>.',
  passwordReset: {
    link: 'Forgot password?',
    title: 'Reset password',
    message: 'Enter your email and we’ll send you a link to choose a new password.',
    send: 'Send reset link',
    sentTitle: 'Check your email',
    sentMessage: 'If {{email}} has an account, a reset link is on its way.',
    backToSignIn: 'Back to sign in',
  },
  finishSignUp: {
    title: 'One more step',
    message: 'Your email and password are saved, but your username isn’t. Pick one to finish.',
    submit: 'Finish sign-up',
  },
  signOut: {
    action: 'Sign out',
    title: 'Sign out before syncing?',
    message_one:
      '{{count}} change hasn’t synced yet. It stays on this phone and syncs when you sign in here again.',
    message_other:
      '{{count}} changes haven’t synced yet. They stay on this phone and sync when you sign in here again.',
    confirm: 'Sign out anyway',
  },
  onboarding: {
    progress: '{{step}} of {{stepCount}}',
    skip: 'Skip',
    skipAll: 'Skip all',
    finish: 'Finish',
  },
  profileFields: {
    birthYear: {
      label: 'Birth year',
      question: 'What year were you born?',
      explanation: 'Workouts and targets are adjusted to your age.',
    },
    goals: {
      label: 'Goals',
      question: 'What are you working toward?',
      explanation: 'Pick as many as you like. You can change them later.',
    },
    restrictions: {
      label: 'Dietary restrictions',
      question: 'Anything you don’t eat?',
      explanation: 'We point these out on labels and leave them out of meal plans.',
    },
    equipment: {
      label: 'Home equipment',
      question: 'What can you train with?',
      explanation: 'Nothing at all is fine too.',
    },
    injuries: {
      label: 'Injuries',
      question: 'Any injuries to work around?',
      explanation: 'Generated workouts leave out exercises that load these areas.',
    },
  },
  errors: {
    usernameTaken: 'That username is taken.',
    emailInUse: 'That email already has an account. Sign in instead.',
    emailInvalid: 'Enter a valid email address.',
    passwordWeak: 'Choose a stronger password.',
    credentialsInvalid: 'That email and password don’t match an account.',
    passwordIncorrect: 'That password isn’t right.',
    exportInterrupted: 'Your data changed during the export. Try again.',
    recentSignInRequired: 'Enter your password again to continue.',
  },
  validation: {
    usernameLength: 'Use 3 to 20 characters.',
    usernameCharacters: 'Use only letters, digits and underscores.',
    emailInvalid: 'Enter a valid email address.',
    passwordRequired: 'Enter your password.',
    passwordLength: 'Use at least 8 characters.',
    birthYearInvalid: 'Enter a four-digit year, like 1990.',
    birthYearTooRecent: 'You need to be 13 or older to use Fuelmark.',
  },
} as const;
