import { BLANK_MEMBER_ROW, partyFormSchema } from './planFormSchemas';

const LEADER_ROW = { name: 'Climber', age: '34', emergencyContact: '090-0000-0001' };

function parseParty(members, leaderPhone = '') {
  return partyFormSchema.safeParse({ members, leaderPhone, leaderAddress: '' });
}

const listInvalidPaths = (result) => result.error?.issues.map((issue) => issue.path.join('.'));

it.each([
  ['０９０－００００－０００１', '090-0000-0001'],
  ['０９０ー００００ー０００１', '090-0000-0001'],
  ['＋８１　９０　００００　０００１', '+81 90 0000 0001'],
  ['（０３）００００−０００１', '(03)0000-0001'],
])('reads the phone number %s as %s', (input, expected) => {
  const { data } = parseParty([{ ...LEADER_ROW, emergencyContact: input }], input);

  expect([data.members[0].emergencyContact, data.leaderPhone]).toEqual([expected, expected]);
});

it('reads a full-width age and e-mail address', () => {
  const row = { ...LEADER_ROW, age: '３４', emergencyContact: 'ｈｏｍｅ＠ｅｘａｍｐｌｅ．ｃｏｍ' };

  expect(parseParty([row]).data.members).toEqual([
    { name: 'Climber', age: 34, emergencyContact: 'home@example.com' },
  ]);
});

it.each(['', '-1', '121', '3.5', '1e2', 'thirty'])('refuses the age "%s"', (age) => {
  expect(listInvalidPaths(parseParty([{ ...LEADER_ROW, age }]))).toEqual(['members.0.age']);
});

it.each(['110', 'home', '----------', '0'.repeat(16)])('refuses the contact "%s"', (text) => {
  expect(listInvalidPaths(parseParty([{ ...LEADER_ROW, emergencyContact: text }], text))).toEqual([
    'members.0.emergencyContact',
    'leaderPhone',
  ]);
});

it('accepts an older mobile address with consecutive dots', () => {
  const row = { ...LEADER_ROW, emergencyContact: 'home..1.@example.ne.jp' };

  expect(parseParty([row]).success).toBe(true);
});

it('drops blank rows', () => {
  expect(parseParty([BLANK_MEMBER_ROW, LEADER_ROW]).data.members).toHaveLength(1);
});

it('requires an emergency contact of the leader only', () => {
  const row = { ...LEADER_ROW, emergencyContact: '' };

  expect(listInvalidPaths(parseParty([row, row]))).toEqual(['members.0.emergencyContact']);
});
