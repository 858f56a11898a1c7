export const validation = {
  required: 'Fill this in.',
  taken: '{{name}} already has this.',
  tooSmall: {
    string: 'Use at least {{limit}} characters.',
    number: 'Enter {{limit, number}} or more.',
    array: 'Choose at least {{limit, number}}.',
  },
  tooBig: {
    string: 'Use at most {{limit, number}} characters.',
    number: 'Enter {{limit, number}} or less.',
    array: 'Choose at most {{limit, number}}.',
  },
  /** By a schema's format or rule. */
  rules: {
    amount: 'Enter an amount with up to 2 decimals and no thousands separator.',
    currency: 'Enter a three-letter code, such as USD.',
    date: 'Choose a date.',
    email: 'Enter an email address, such as name@example.com.',
    endsBeforeStart: 'The last day cannot be before the first.',
    orderPrefix:
      'Use up to 12 letters, digits or dashes. Q- is kept for quotes.',
    percent: 'Enter a percentage from 0 to 100, with up to 2 decimals.',
    safeint: 'Enter a whole number.',
    serverUrl: 'Enter an https address, such as orders.example.com.',
    timeZone: 'Choose a time zone.',
    unitPrice:
      'Enter a price with up to 4 decimals and no thousands separator.',
  },
  /** By a failure's code. */
  failures: {
    appTooOld:
      'This app is too old for the server. Update it; your changes are kept.',
    offline:
      'The server cannot be reached. Check your connection and try again.',
    serverError: 'The server failed. Try again in a moment.',
    storage:
      'This device could not save. If it is full, make some room, then try again.',
    unexpected: 'Something went wrong. Try again.',
    wrongCredentials: 'Wrong email or password.',
    wrongPassword: 'That is not your current password.',
  },
};
