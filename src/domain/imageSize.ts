/** In pixels. */
export interface ImageSize {
  width: number;
  height: number;
}

const PNG_SIGNATURE = [0x89, 0x50, 0x4e, 0x47, 0x0d, 0x0a, 0x1a, 0x0a];
/** The type and checksum of the IEND chunk. */
const PNG_TRAILER = [0x49, 0x45, 0x4e, 0x44, 0xae, 0x42, 0x60, 0x82];
const PNG_WIDTH_OFFSET = 16;
const PNG_HEIGHT_OFFSET = 20;
const PNG_HEADER_LENGTH = 33;

const JPEG_SIGNATURE = [0xff, 0xd8];
const JPEG_TRAILER = [0xff, 0xd9];
/** The start-of-frame markers of baseline, extended and progressive images. */
const JPEG_FRAME_MARKERS = [0xffc0, 0xffc1, 0xffc2];
const JPEG_MARKER_LENGTH = 2;
const JPEG_HEIGHT_OFFSET = 5;
const JPEG_WIDTH_OFFSET = 7;

function isEnclosedBy(bytes: Uint8Array, signature: number[], trailer: number[]): boolean {
  const trailerOffset = bytes.length - trailer.length;
  return (
    signature.every((byte, index) => bytes[index] === byte) &&
    trailer.every((byte, index) => bytes[trailerOffset + index] === byte)
  );
}

function readPngSize(view: DataView): ImageSize | null {
  if (view.byteLength < PNG_HEADER_LENGTH) return null;
  return { width: view.getUint32(PNG_WIDTH_OFFSET), height: view.getUint32(PNG_HEIGHT_OFFSET) };
}

function readJpegSize(view: DataView): ImageSize | null {
  let offset = JPEG_SIGNATURE.length;
  while (offset + JPEG_WIDTH_OFFSET + 1 < view.byteLength) {
    if (JPEG_FRAME_MARKERS.includes(view.getUint16(offset))) {
      return {
        width: view.getUint16(offset + JPEG_WIDTH_OFFSET),
        height: view.getUint16(offset + JPEG_HEIGHT_OFFSET),
      };
    }
    offset += JPEG_MARKER_LENGTH + view.getUint16(offset + JPEG_MARKER_LENGTH);
  }
  return null;
}

/** Returns the size of a complete PNG or JPEG file, or null for any other `bytes`, such as HTML or a truncated image. */
export function readImageSize(bytes: Uint8Array): ImageSize | null {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
  let size: ImageSize | null = null;
  if (isEnclosedBy(bytes, PNG_SIGNATURE, PNG_TRAILER)) size = readPngSize(view);
  if (isEnclosedBy(bytes, JPEG_SIGNATURE, JPEG_TRAILER)) size = readJpegSize(view);
  return size && size.width > 0 && size.height > 0 ? size : null;
}
