export const media = {
  tooLarge: 'This file is too large. The limit is {{limit, number}} MB.',
};
