import {extractText} from 'unpdf';

/** Returns the page count and the text of a PDF, with white space collapsed. */
export async function readPdf(content) {
  const {totalPages, text} = await extractText(new Uint8Array(content), {mergePages: true});
  // A dot that the font draws as a glyph of its own has no code point, and is extracted as a control character.
  return {
    pageCount: totalPages,
    text: text
      .replace(/\n/g, ' ')
      .replace(/\p{Cc}/gu, '')
      .replace(/\s+/g, ' '),
  };
}
