import { strFromU8, strToU8 } from 'fflate';

export function toBytes(content: string | Uint8Array): Uint8Array {
  return typeof content === 'string' ? strToU8(content) : content.slice();
}

export function concatBytes(chunks: readonly Uint8Array[]): Uint8Array {
  const bytes = new Uint8Array(chunks.reduce((byteCount, chunk) => byteCount + chunk.length, 0));
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}

/** Keeps a byte order mark, so that a test can see it. */
export function decodeText(bytes: Uint8Array): string {
  return new TextDecoder('utf-8', { ignoreBOM: true }).decode(bytes);
}

export function encodeBase64(bytes: Uint8Array): string {
  return btoa(strFromU8(bytes, true));
}

export function decodeBase64(text: string): Uint8Array {
  return strToU8(atob(text), true);
}
