import type {Phone} from './phone';

/** Answers the pages in English, and stops on the last, before anything is sent. */
export async function fillInOnboarding(
  phone: Phone,
  {
    nickname = 'Hanako',
    height = '170',
    weight = '',
    area = 'Outside the municipality',
    groupCode = '',
  } = {},
) {
  await phone.tap('Get started');
  await phone.field('Nickname').fill(nickname);
  await phone.tap('Next');
  await phone.choose('Female');
  await phone.field('Birth year').selectOption('1980');
  await phone.tap('Next');
  await phone.field('Height').fill(height);
  await phone.field('Weight').fill(weight);
  await phone.tap('Next');
  await phone.field('Residence area').selectOption({label: area});
  await phone.tap('Next');
  await phone.field('Group code').fill(groupCode);
  await phone.tap('Next');
  await phone.tap('Next');
}
