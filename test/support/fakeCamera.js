import { writeFile } from 'node:fs/promises';
import { inflateSync } from 'node:zlib';

const FRAME = { width: 640, height: 480 };
const MODULE_PIXELS = 8;
const CODE_ORIGIN = { left: 220, top: 140 };
const LUMA = { black: 16, white: 235 };
const NEUTRAL_CHROMA = 128;

/** Returns the `[column, row]` of each dark module of the QR code in a PDF that has one label. */
export function extractQrModules(pdfBytes) {
  const streams = [...pdfBytes.toString('latin1').matchAll(/\nstream\n(.*?)\nendstream/gs)];
  const content = streams.map(([, stream]) => inflateSync(Buffer.from(stream, 'latin1'))).join('\n');
  return [...content.matchAll(/^(\d+) (\d+) 1 1 re$/gm)].map((match) => match.slice(1).map(Number));
}

/** Writes a one-frame Y4M video of a QR code's dark `modules`, for Chromium's fake camera to loop. */
export function writeQrVideo(videoPath, modules) {
  const luma = Buffer.alloc(FRAME.width * FRAME.height, LUMA.white);
  for (const [column, row] of modules) {
    for (let line = 0; line < MODULE_PIXELS; line += 1) {
      const top = CODE_ORIGIN.top + row * MODULE_PIXELS + line;
      const offset = top * FRAME.width + CODE_ORIGIN.left + column * MODULE_PIXELS;
      luma.fill(LUMA.black, offset, offset + MODULE_PIXELS);
    }
  }
  const header = `YUV4MPEG2 W${FRAME.width} H${FRAME.height} F10:1 Ip A1:1 C420jpeg\nFRAME\n`;
  return writeFile(
    videoPath,
    Buffer.concat([Buffer.from(header), luma, Buffer.alloc(luma.length / 2, NEUTRAL_CHROMA)]),
  );
}
