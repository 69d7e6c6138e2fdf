import { AppError } from '@paperdesk/contracts';
import { expect, test } from 'vitest';

import { verifyTypedPassword } from '../../src/features/protect/typedPassword';

const createVerifier = (password) => async (candidate) => {
  if (candidate !== password) throw new AppError('incorrect_password', 'password differs');
};

test.each([
  [' abcd1234\n', 'abcd1234'],
  ['it’s “me”', `it's "me"`],
  ['abcd ', 'abcd '],
  ['it’s', 'it’s'],
])('the text %j opens a file whose password is %j', async (text, password) => {
  expect(await verifyTypedPassword(text, createVerifier(password))).toBe(password);
});

test('a wrong password with a trailing space is rejected', async () => {
  await expect(verifyTypedPassword('wrong ', createVerifier('abcd'))).rejects.toMatchObject({
    code: 'incorrect_password',
  });
});
