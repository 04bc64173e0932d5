// The keyboard and autofill for each kind of field.

export const EMAIL_INPUT = {
  inputMode: 'email',
  autoComplete: 'email',
  // On iOS this pairs the address with the saved password.
  textContentType: 'username',
  autoCapitalize: 'none',
  autoCorrect: false,
} as const;

export const CURRENT_PASSWORD_INPUT = { secure: true, autoComplete: 'current-password' } as const;
export const NEW_PASSWORD_INPUT = { secure: true, autoComplete: 'new-password' } as const;

/** With `onSubmitEditing`, for a field whose Enter key moves on without closing the keyboard. */
export const LEADS_ON = { enterKeyHint: 'next', submitBehavior: 'submit' } as const;
