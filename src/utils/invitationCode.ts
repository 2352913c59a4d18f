const LINK_PATTERN = /havenline:\/\/register\/?\?(?:\S*&)?code=([0-9a-z-]+)/i;
const SEPARATOR_PATTERN = /[\s\u00ad\u200b\u2010-\u2015-]/g;
const CODE_PATTERN = /^[0-9A-Z]{20}$/;

/** The code in a registration link or in typed text, or null if `text` holds none. */
export function parseInvitationCode(text: string): string | null {
  const code = (LINK_PATTERN.exec(text)?.[1] ?? text)
    .replace(SEPARATOR_PATTERN, '')
    .toUpperCase();
  return CODE_PATTERN.test(code) ? code : null;
}

/** Groups `code` in fours, as the invitation mail does. */
export function formatInvitationCode(code: string): string {
  return code.replace(/.{4}(?=.)/g, '$&-');
}
