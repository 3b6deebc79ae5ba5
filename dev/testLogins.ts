import type { User } from '@/domain/model/user';

export type TestAccount = Pick<User, 'id' | 'role' | 'name' | 'email'>;

export const TEST_PASSWORD = 'full-tank';

export const TEST_LOGINS = {
  customer: { id: 'mia', role: 'customer', name: 'Mia Nguyen', email: 'customer@brimful.test' },
  driver: { id: 'sam', role: 'driver', name: 'Sam Okafor', email: 'driver@brimful.test' },
  secondDriver: { id: 'tess', role: 'driver', name: 'Tess Marino', email: 'driver2@brimful.test' },
  admin: { id: 'alex', role: 'admin', name: 'Alex Whitford', email: 'admin@brimful.test' },
} satisfies Record<string, TestAccount>;
