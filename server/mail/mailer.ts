import nodemailer from 'nodemailer';

export interface Mailbox {
  name: string;
  address: string;
}

export interface Mail {
  to: Mailbox;
  /** Whose mail it is. Replies go to them. */
  author: Mailbox;
  subject: string;
  text: string;
  html: string;
  files?: {name: string; type: string; bytes: Uint8Array}[];
}

/** A mail that trying again will not deliver. Its message is for the rep. */
export class Undeliverable extends Error {}

export interface Mailer {
  /** Every attempt at one mail has the same `id`, so that a mailbox can drop a repeat. */
  send(id: string, mail: Mail): Promise<void>;
}

interface SmtpError extends Error {
  code?: string;
  responseCode?: number;
  response?: string;
}

const isPermanent = ({code, responseCode}: SmtpError): boolean =>
  responseCode ? responseCode >= 500 : code === 'EENVELOPE';

const oneLine = (text: string): string => text.replace(/\s+/g, ' ');

const inHeader = ({name, address}: Mailbox): Mailbox => ({
  name: oneLine(name),
  address,
});

/** With no `from`, a mail comes from its author's own address. */
export function smtpMailer(url: string, from: string | undefined): Mailer {
  const transport = nodemailer.createTransport({
    url,
    connectionTimeout: 10_000,
    greetingTimeout: 15_000,
    socketTimeout: 60_000,
  });
  return {
    async send(id, {to, author, subject, text, html, files = []}) {
      try {
        await transport.sendMail({
          messageId: `<${id}@${author.address.split('@').pop()}>`,
          from: from ?? inHeader(author),
          replyTo: inHeader(author),
          to: inHeader(to),
          subject: oneLine(subject),
          text,
          html,
          attachments: files.map(({name, type, bytes}) => ({
            filename: oneLine(name),
            contentType: type,
            content: Buffer.from(bytes),
          })),
        });
      } catch (cause) {
        const error = cause as SmtpError;
        throw isPermanent(error)
          ? new Undeliverable(
              `The mail server refused it: ${error.response ?? error.message}`,
            )
          : error;
      }
    },
  };
}
