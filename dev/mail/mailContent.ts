import type { ReceivedMail } from './ReceivedMail';

export function findQrImageUrl(mail: ReceivedMail): string | undefined {
  return /<img src="(data:image\/png[^"]+)"/.exec(mail.html)?.[1];
}

export function findRegistrationLink(mail: ReceivedMail): string | undefined {
  return /havenline:\/\/register\S+/.exec(mail.text)?.[0];
}

export function findOneTimeCode(mail: ReceivedMail): string | undefined {
  return /^(\d{6}) is your code/.exec(mail.text)?.[1];
}
