import { parseServerSettings } from '../../../backend/src/settings.js';
import { createDevEnvironment } from '../../../dev/server/devEnvironment.js';

const parseWith = (name, value) =>
  parseServerSettings({
    ...createDevEnvironment(),
    DATABASE_URL: 'postgresql:///test',
    SMTP_URL: 'smtp://localhost',
    [name]: value,
  });

test.each([
  ['MAIL_FROM', 'nonsense'],
  ['CLOUD_CURRENCY', 'XYZ'],
])('%s cannot be %s', (name, value) => {
  expect(() => parseWith(name, value)).toThrow(name);
});

test.each(['hello@example.org', '"Rookscout, Ltd" <hello@example.org>'])(
  'MAIL_FROM can be %s',
  (sender) => {
    expect(parseWith('MAIL_FROM', sender).mailFrom).toBe(sender);
  },
);
