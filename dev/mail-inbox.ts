import fastify from 'fastify';
import type {ParsedMail} from 'mailparser';
import {type Html, html} from '../server/http/html';
import {MailCatcher} from './stand-ins/mail-catcher';

function showMail(mail: ParsedMail, index: number): Html {
  const to = [mail.to].flat()[0]?.text;
  const files = mail.attachments.map(
    ({filename, contentType, content}) =>
      html`<p>
        <a
          download="${filename}"
          href="data:${contentType};base64,${content.toString('base64')}"
          >${filename}</a
        >
      </p>`,
  );
  return html`<details ${index === 0 && 'open'}>
    <summary><b>${mail.subject}</b> to ${to}</summary>
    <p>From ${mail.from?.text}. Replies go to ${mail.replyTo?.text}.</p>
    ${files}
    <iframe
      title="HTML part"
      sandbox="allow-popups allow-popups-to-escape-sandbox"
      srcdoc="${`${mail.html}<base target="_blank">`}"></iframe>
    <pre>${mail.text}</pre>
  </details>`;
}

const showInbox = (mails: readonly ParsedMail[]): Html =>
  html`<!doctype html>
    <html lang="en">
      <title>Caught mail</title>
      <style>
        body {
          max-width: 760px;
          margin: auto;
          padding: 16px;
          font: 15px system-ui;
        }
        summary {
          padding: 12px 0;
          cursor: pointer;
        }
        iframe {
          width: 100%;
          height: 620px;
          border: 0;
        }
        pre {
          white-space: pre-wrap;
        }
      </style>
      <h1>Caught mail</h1>
      <p>
        ${String(mails.length)} since the server started. Reload to see more.
      </p>
      ${mails.toReversed().map(showMail)}
    </html>`;

export interface Inbox {
  smtpUrl: string;
  /** Where a browser shows what was caught. */
  url: string;
}

/** A mail catcher with a page to read it on, each on a free port. It ends with the process. */
export async function startInbox(): Promise<Inbox> {
  const catcher = await MailCatcher.start();
  const url = await fastify()
    .get('/', (_request, reply) =>
      reply
        .type('text/html; charset=utf-8')
        .send(showInbox(catcher.mails).markup),
    )
    .listen({host: '127.0.0.1', port: 0});
  return {smtpUrl: catcher.url, url};
}
