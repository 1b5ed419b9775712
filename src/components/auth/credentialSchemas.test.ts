import { emailSchema, passwordSchema } from './credentialSchemas';

it.each([
  ['7 Latin letters', false, 'a'.repeat(7)],
  ['72 Latin letters', true, 'a'.repeat(72)],
  ['73 Latin letters', false, 'a'.repeat(73)],
  ['24 Ethiopic letters', true, 'ሀ'.repeat(24)],
  ['25 Ethiopic letters', false, 'ሀ'.repeat(25)],
])('treats a password of %s as valid: %s', (_name, expectedIsValid, password) => {
  expect(passwordSchema.safeParse(password).success).toBe(expectedIsValid);
});

it('removes the space that a keyboard adds after an email address', () => {
  expect(emailSchema.parse('hana@example.com ')).toBe('hana@example.com');
});
