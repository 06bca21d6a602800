import escape from 'escape-html';
import type { SendMailOptions } from 'nodemailer';

import { palette } from '../support/palette';
import type { Settings } from '../support/settings';
import { textsIn } from '../support/texts';
import type { Block, MailContent } from './template';

const buttonStyle = `display:inline-block;padding:12px 20px;border:0;border-radius:12px;background:${palette.accent};color:${palette.onAccent};font:inherit;font-weight:800;text-decoration:none`;

const lines = (text: string): string => escape(text).replace(/\n/g, '<br>');

function asText(block: Block, base: string): string {
  if ('text' in block) return block.text;
  if ('note' in block) return block.note;
  if ('button' in block) return `${block.button}:\n${base}${block.path}`;
  if ('link' in block) return `${block.link}:\n${base}${block.path}`;
  if ('facts' in block) return block.facts.map(([label, value]) => `${label}: ${value}`).join('\n');
  return block.caption;
}

function asHtml(block: Block, base: string): string {
  if ('text' in block) return `<p>${lines(block.text)}</p>`;
  if ('note' in block) return `<p style="font-size:14px;color:${palette.faint}">${lines(block.note)}</p>`;
  if ('button' in block) {
    return `<p><a href="${escape(base + block.path)}" style="${buttonStyle}">${escape(block.button)}</a></p>`;
  }
  if ('link' in block) {
    return `<p style="margin:4px 0;font-size:14px"><a href="${escape(base + block.path)}" style="color:${palette.accentText}">${escape(block.link)}</a></p>`;
  }
  if ('facts' in block) {
    const rows = block.facts.map(
      ([label, value]) =>
        `<tr><td style="width:42%;padding:4px 12px 4px 0;color:${palette.faint}">${escape(label)}</td><td style="font-weight:700">${lines(value)}</td></tr>`,
    );
    return `<table role="presentation" style="width:100%;margin:16px 0;padding:12px 16px;border-radius:12px;background:${palette.inset}">${rows.join('')}</table>`;
  }
  return `<p style="text-align:center"><img src="cid:${escape(block.filename)}" width="${block.width}" alt=""><br>${lines(block.caption)}</p>`;
}

type Heading = Pick<MailContent, 'language' | 'subject'>;

const framed = ({ language, subject }: Heading, content: string): string =>
  `<!doctype html><html lang="${language}"><head><meta charset="utf-8"><meta name="viewport" content="width=device-width"><title>${escape(subject)}</title></head>` +
  `<body style="margin:0;padding:20px;background:${palette.page};color:${palette.text};font:16px/24px 'Plus Jakarta Sans',Arial,sans-serif">` +
  `<div role="main" style="max-width:520px;margin:0 auto;padding:24px;border:1px solid ${palette.line};border-radius:16px;background:${palette.card};overflow-wrap:anywhere">` +
  `<div style="font-weight:800;color:${palette.accentText}">${escape(textsIn(language)('codes.appName'))}</div>` +
  `<h1 style="font-size:22px;line-height:28px">${escape(subject)}</h1>${content}</div></body></html>`;

/** A page in the look of the mail that led to it. `submit` labels a button that posts to the page's own address. */
export const layOutPage = (page: Heading & { blocks: Block[]; submit?: string }): string =>
  framed(
    page,
    page.blocks.map((block) => asHtml(block, '')).join('') +
      (page.submit
        ? `<form method="post"><button style="${buttonStyle}">${escape(page.submit)}</button></form>`
        : ''),
  );

export type Mail = SendMailOptions & { to: { name: string; address: string }; subject: string; text: string };

/** The mail as text and as HTML in the app's look. */
export function layOut(content: MailContent, { publicUrl, mailFrom }: Settings): Mail {
  const appName = textsIn(content.language)('codes.appName');
  return {
    from: mailFrom.includes('<') ? mailFrom : { name: appName, address: mailFrom },
    to: { name: '', address: content.to },
    subject: content.subject,
    headers: { 'Auto-Submitted': 'auto-generated', 'Content-Language': content.language, ...content.headers },
    text: `${content.blocks
      .map((block) => asText(block, publicUrl))
      .filter(Boolean)
      .join('\n\n')}\n`,
    html: framed(content, content.blocks.map((block) => asHtml(block, publicUrl)).join('')),
    attachments: content.blocks.flatMap((block) =>
      'picture' in block ? [{ filename: block.filename, cid: block.filename, content: block.picture }] : [],
    ),
  };
}
