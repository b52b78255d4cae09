import type { Language } from '@cardfold/core/text';
import escapeHtml from 'escape-html';

/** What a message says, as plain text. Both of its parts are made from this. */
export interface Letter {
  language: Language;
  heading: string;
  intro: string;
  action: { code: string } | { label: string; url: string };
  detail: string;
  footnote: string;
}

export function asText({ heading, intro, action, detail, footnote }: Letter): string {
  const actionLine = 'code' in action ? action.code : `${action.label}: ${action.url}`;
  return `${[heading, intro, actionLine, detail, footnote].join('\n\n')}\n`;
}

const codePanel = (code: string) =>
  `<div class="panel" style="padding:20px 0;border-radius:16px;background:#EEF2FF;color:#3730A3;font-size:36px;font-weight:800;letter-spacing:8px;text-align:center">${escapeHtml(code)}</div>`;

const button = (label: string, url: string) =>
  `<a href="${escapeHtml(url)}" style="display:block;padding:16px;border-radius:16px;background:#4F46E5;color:#FFFFFF;font-weight:700;text-align:center;text-decoration:none">${escapeHtml(label)}</a>`;

/** Tables and inline styles are what mail programs agree on. It loads nothing, so opening it tells nobody. */
export const asHtml = ({
  language,
  heading,
  intro,
  action,
  detail,
  footnote,
}: Letter): string => `<!doctype html>
<html lang="${language}">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="color-scheme" content="light dark">
<title>${escapeHtml(heading)}</title>
<style>
@media (prefers-color-scheme: dark) {
  .page { background: #0F172A !important; color: #F1F5F9 !important }
  .card { background: #1E293B !important; border-color: #1E293B !important }
  .panel { background: #0F172A !important; color: #C7D2FE !important }
  .brand { color: #818CF8 !important }
  .quiet { color: #94A3B8 !important }
}
</style>
</head>
<body class="page" style="margin:0;padding:32px 16px;background:#F8FAFC">
<table class="page" role="presentation" align="center" cellpadding="0" cellspacing="0" style="width:100%;max-width:480px;color:#0F172A;font:16px/1.5 Inter,-apple-system,'Segoe UI',Roboto,Arial,sans-serif;word-break:break-word">
<tr><td class="brand" style="padding:0 28px 16px;color:#4F46E5;font-size:20px;font-weight:800">Cardfold</td></tr>
<tr><td class="card" style="padding:28px;border:1px solid #E2E8F0;border-radius:20px;background:#FFFFFF">
<h1 style="margin:0 0 8px;font-size:24px;line-height:1.25">${escapeHtml(heading)}</h1>
<p style="margin:0 0 24px">${escapeHtml(intro)}</p>
${'code' in action ? codePanel(action.code) : button(action.label, action.url)}
<p class="quiet" style="margin:24px 0 0;color:#5B6B82;font-size:14px">${escapeHtml(detail)}</p>
</td></tr>
<tr><td class="quiet" style="padding:16px 28px 0;color:#5B6B82;font-size:13px">${escapeHtml(footnote)}</td></tr>
</table>
</body>
</html>
`;
