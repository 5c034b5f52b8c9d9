import {
  dailyGoalSchema,
  fieldErrors,
  groupCodeSchema,
  nicknameSchema,
  pinSchema,
  signUpSchema,
  weightKgSchema,
  weightUploadSchema,
} from '.';

test.each([65.4, '65.4', '６５．４', '65,4', ' 65.4　', '６５。４', '65、4'])(
  '%p means 65.4 kg',
  typed => {
    expect(weightKgSchema.parse(typed)).toBe(65.4);
  },
);

test.each([350, '19.9', '65.45', '', '6e1', '0x41', '65,400', null, true])(
  '%p is refused with the weight range',
  weightKg => {
    expect(
      fieldErrors(weightUploadSchema, {weightKg}, 'en').weightKg,
    ).toContain('20–300 kg');
  },
);

test.each(['8,000', '８，０００', '8 000'])('%p means 8000 steps', typed => {
  expect(dailyGoalSchema.parse(typed)).toBe(8000);
});

test('codes ignore case, width, spaces and dashes', () => {
  expect(groupCodeSchema.parse(' ａｂｃｄー23 45')).toBe('ABCD2345');
  expect(pinSchema.parse('０１２-３４５')).toBe('012345');
});

test.each([
  ['　たろう ', true],
  ['👨‍👩‍👧‍👦'.repeat(12), true],
  ['𠮷田', true],
  ['👨‍👩‍👧‍👦', false],
  ['あ'.repeat(13), false],
  ['a\nb', false],
  ['a\u202eb', false],
  ['a\ud800', false],
  ['\u200b\u200b', false],
  ['\u3164\u3164', false],
  ['a\u200b', false],
])('nickname %j accepted: %s', (nickname, accepted) => {
  expect(nicknameSchema.safeParse(nickname).success).toBe(accepted);
});

test('optional sign-up fields may be blank', () => {
  const typed = {
    nickname: 'はな',
    birthYear: '１９５５',
    sex: 'female',
    heightCm: '152',
    areaId: null,
  };
  expect(
    signUpSchema.parse({...typed, weightKg: ' ', groupCode: ''}),
  ).toMatchObject({birthYear: 1955, weightKg: null, groupCode: null});
});
