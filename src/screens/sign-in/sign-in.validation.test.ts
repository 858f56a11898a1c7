import {signInSchema} from './sign-in.validation';

const serverOf = (typed, serverSchemes) =>
  signInSchema({serverSchemes}).safeParse({
    serverUrl: typed,
    email: 'riley@example.com',
    password: 'a password',
  }).data?.serverUrl;

test.each([
  ['orders.example.com', 'https://orders.example.com'],
  [' Orders.Example.com/app/orders?only=quote ', 'https://orders.example.com'],
  ['HTTPS://orders.example.com:8443/', 'https://orders.example.com:8443'],
  ['localhost:3000', 'https://localhost:3000'],
])('"%s" is the server at %s', (typed, server) => {
  expect(serverOf(typed, ['https'])).toBe(server);
});

test.each([
  'http://orders.example.com',
  ' HTTP://192.168.1.20:3000',
  'http://localhost:3000',
])('"%s" is refused, except in development', typed => {
  expect(serverOf(typed, ['https'])).toBeUndefined();
  expect(serverOf(typed, ['https', 'http'])).toBe(typed.trim().toLowerCase());
});

test.each(['', 'https://', 'ftp://example.com', 'riley@example.com', 'a b'])(
  '"%s" is no server',
  typed => {
    expect(serverOf(typed, ['https', 'http'])).toBeUndefined();
  },
);
