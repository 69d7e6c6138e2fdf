type Part = [fileName: string, content: string | Buffer];

/** Encodes each byte outside printable ASCII, and puts a soft line break after it. */
function encodeQuotedPrintable(text: string) {
  return Buffer.from(text)
    .toString('latin1')
    .replace(/[=\x80-\xFF]/g, (byte) => `=${byte.charCodeAt(0).toString(16).toUpperCase()}=\r\n`);
}

function formatPart([fileName, content]: Part) {
  const isHtml = typeof content === 'string';
  return [
    '--b',
    `Content-Type: ${isHtml ? 'text/html; charset=UTF-8' : 'application/octet-stream'}`,
    `Content-Transfer-Encoding: ${isHtml ? 'quoted-printable' : 'base64'}`,
    `Content-Location: file:///C:/${fileName}`,
    '',
    isHtml ? encodeQuotedPrintable(content) : content.toString('base64'),
  ];
}

/** Returns an MHTML file. A string is an HTML part, and a buffer is an image. */
export function createWebArchive(...parts: Part[]) {
  return [
    'Subject: Export',
    'MIME-Version: 1.0',
    'Content-Type: multipart/related;\r\n\tboundary="b"',
    '',
    ...parts.flatMap(formatPart),
    '--b--',
  ].join('\r\n');
}
