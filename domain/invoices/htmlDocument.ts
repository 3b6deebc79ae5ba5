import escape from 'lodash/escape';

/** Mail and PDFs are always light, whatever the app's theme. */
export const DOCUMENT_COLORS = {
  brand: '#12744A',
  tint: '#E9F5EE',
  text: '#16211B',
  muted: '#56635B',
  border: '#DCE3DE',
  paper: '#FFFFFF',
} as const;

/** The letterhead of every email and PDF. Styles are inline because mail clients drop style sheets. */
export function renderHtmlDocument(title: string, bodyHtml: string): string {
  const { brand, text, paper } = DOCUMENT_COLORS;
  return `<!doctype html>
<html lang="en-AU">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${escape(title)}</title>
</head>
<body style="margin:0;background:${paper}">
<div style="max-width:640px;margin:0 auto;padding:32px 20px;color:${text};font:15px/1.5 -apple-system,'Segoe UI',Roboto,Helvetica,Arial,sans-serif;overflow-wrap:anywhere">
<div style="padding-bottom:12px;border-bottom:3px solid ${brand};color:${brand};font-size:26px;font-weight:800">Brimful</div>
${bodyHtml}
</div>
</body>
</html>`;
}
