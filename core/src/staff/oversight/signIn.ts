import {z} from 'zod';
import {problem} from '../../problems';
import {searchKey, typedName} from '../../typedInput';

const USERNAME_LENGTH = {min: 1, max: 40};
export const PASSWORD_LENGTH = {min: 10, max: 200};

export const usernameSchema = typedName(USERNAME_LENGTH, {
  ja: `ユーザー名を${USERNAME_LENGTH.max}文字以内で入力してください。`,
  en: `Enter a username of at most ${USERNAME_LENGTH.max} characters.`,
}).overwrite(searchKey);

const passwordError = problem({
  ja: 'パスワードを入力してください。',
  en: 'Enter your password.',
});
const passwordSchema = z.string(passwordError).min(1, passwordError);

const newPasswordError = problem({
  ja: `パスワードは${PASSWORD_LENGTH.min}〜${PASSWORD_LENGTH.max}文字にしてください。`,
  en: `Choose a password of ${PASSWORD_LENGTH.min}–${PASSWORD_LENGTH.max} characters.`,
});

export const signInSchema = z.object({
  username: usernameSchema,
  password: passwordSchema,
});

export const passwordChangeSchema = z.object({
  password: passwordSchema,
  newPassword: z
    .string(newPasswordError)
    .min(PASSWORD_LENGTH.min, newPasswordError)
    .max(PASSWORD_LENGTH.max, newPasswordError),
});

export const staffMemberSchema = z.object({username: z.string()});
export type StaffMember = z.infer<typeof staffMemberSchema>;
