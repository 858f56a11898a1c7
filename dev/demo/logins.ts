import type {Role} from '../../models/user';

export const DEMO_PASSWORD = 'linefolio-demo';

export const DEMO_LOGINS = {
  manager: {
    email: 'morgan@example.com',
    name: 'Morgan Ellery',
    role: 'manager',
  },
  east: {email: 'avery@example.com', name: 'Avery Lindqvist', role: 'rep'},
  west: {email: 'jordan@example.com', name: 'Jordan Okafor', role: 'rep'},
} as const satisfies Record<string, {email: string; name: string; role: Role}>;

export type DemoPerson = keyof typeof DEMO_LOGINS;
