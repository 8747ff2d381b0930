/** For text that the keyboard must not change, such as a user name. */
export const VERBATIM_INPUT_PROPS = { autoCapitalize: 'none', autoCorrect: false } as const;

export const URL_INPUT_PROPS = { ...VERBATIM_INPUT_PROPS, inputMode: 'url' } as const;

export const SECRET_INPUT_PROPS = { ...VERBATIM_INPUT_PROPS, secureTextEntry: true } as const;
