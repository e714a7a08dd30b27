/** The keyboard settings of a field for an invite code. The length allows a pasted link. */
export const INVITE_CODE_INPUT = {
  autoCapitalize: 'characters',
  autoComplete: 'off',
  autoCorrect: false,
  maxLength: 200,
  returnKeyType: 'done',
} as const;
