import { createTransport } from 'nodemailer';
import { printable } from '../cli/output';

export interface MailSettings {
  smtpUrl: string;
  from: string;
}

export interface Letter {
  to: string;
  subject: string;
  paragraphs: string[];
}

function connectionUrl(smtpUrl: string): string {
  const url = new URL(smtpUrl);
  const defaults = {
    connectionTimeout: '15000',
    socketTimeout: '60000',
    // A password never crosses in clear unless the address itself says so.
    requireTLS: String(url.password !== ''),
  };
  for (const [name, value] of Object.entries(defaults)) {
    if (!url.searchParams.has(name)) url.searchParams.set(name, value);
  }
  return url.href;
}

/** Plain text only, a line to a paragraph, so a name can add no markup, header or paragraph. */
export async function sendMail({ smtpUrl, from }: MailSettings, letter: Letter): Promise<void> {
  try {
    await createTransport(connectionUrl(smtpUrl)).sendMail({
      from,
      to: { name: '', address: letter.to },
      subject: printable(letter.subject),
      text: letter.paragraphs.map(printable).join('\n\n'),
    });
  } catch (error) {
    const { code, responseCode } = error as { code?: string; responseCode?: number };
    // The error itself quotes the recipient, and would be logged.
    throw new Error(`The mail was not sent: ${[code, responseCode].filter(Boolean).join(' ')}`);
  }
}
