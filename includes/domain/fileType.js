// 1,026 bytes: a PDF header may start anywhere in the first 1,024.
const HEADER_BASE64_LENGTH = 1368;

const IMAGE_SIGNATURES = [
  /^\xff\xd8\xff/,
  /^\x89PNG/,
  /^GIF8[79]a/,
  /^RIFF.{4}WEBP/s,
  /^.{4}ftyp(hei[cmsx]|hev[cx]|m[is]f1|avif)/s,
  /^BM.{4}\0{4}/s,
  /^(II\*\0|MM\0\*)/,
];

/** Returns `image`, `pdf` or null from the content, because senders mislabel files. */
export function detectFileType(base64) {
  const header = globalThis.atob(base64.slice(0, HEADER_BASE64_LENGTH));
  if (IMAGE_SIGNATURES.some(signature => signature.test(header))) {
    return 'image';
  }
  return header.includes('%PDF-') ? 'pdf' : null;
}
