import { parseInvitationCode } from '../../src/utils/invitationCode';

const CODE = 'WM4K7QXA9DHW2MRB8TGN';

test.each([
  'wm4k-7qxa-9dhw-2mrb-8tgn',
  ' WM4K 7QXA\u00a09DHW\u20132MRB 8TGN\n',
  `havenline://register?code=${CODE}`,
  `Open this link: <havenline://register?source=mail&code=${CODE}>`,
])('reads the code in %j', text => {
  expect(parseInvitationCode(text)).toBe(CODE);
});

test.each([
  '',
  CODE.slice(1),
  `https://other.example/?code=${CODE}`,
  'WIFI:S:Hotel;T:WPA;;',
])('finds no code in %j', text => {
  expect(parseInvitationCode(text)).toBeNull();
});
