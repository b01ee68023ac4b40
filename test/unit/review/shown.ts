import { DiffReader, rowsOf } from '@/domain/parseDiff';
import { renderLines } from '@/markup/diff/lines';

export function readDiff(bytes: Uint8Array, chunkSize = bytes.length) {
  const reader = new DiffReader();
  for (let at = 0; at < bytes.length; at += chunkSize) reader.push(bytes.subarray(at, at + chunkSize));
  return reader.finish();
}

/** A file with one hunk, from its signed lines. */
export function fileOf(lines: string[]) {
  const count = (other: string) => lines.filter((line) => line[0] !== other).length;
  const hunk = `@@ -1,${count('+')} +1,${count('-')} @@`;
  return readDiff(Buffer.from(`diff --git a/a.txt b/a.txt\n${hunk}\n${lines.join('\n')}\n`))[0];
}

const entities = { '&lt;': '<', '&gt;': '>', '&quot;': '"', '&#39;': "'", '&amp;': '&' };
const textOf = (markup: string) =>
  markup.replace(/<\/?mark>/g, '').replace(/&[^;]+;/g, (entity) => entities[entity]);

/** The lines as the page gets them, read back from blocks of `blockSize` rows. */
export function shownLines(file, blockSize = 40) {
  let page = '';
  for (let start = 0; start < rowsOf(file).length; start += blockSize)
    page += renderLines({ file, position: 0, start, end: start + blockSize });
  const pattern =
    /data-value="0:(\d+)"><i>(\d*)<\/i><i>(\d*)<\/i><b>(.?)<\/b><span data-line="\w*">([^]*?)<\/span>/g;
  return [...page.matchAll(pattern)].map(([, row, old, next, sign, markup]) => ({
    row: Number(row),
    old: Number(old),
    new: Number(next),
    sign,
    text: textOf(markup),
    marks: [...markup.matchAll(/<mark>(.*?)<\/mark>/g)].map(([, marked]) => textOf(marked)),
  }));
}
