import {extractText} from 'unpdf';

/** Returns the page count and the text of a PDF, with white space collapsed. */
export async function readPdf(content) {
  const {totalPages, text} = await extractText(new Uint8Array(content), {mergePages: true});
  return {pageCount: totalPages, text: text.replace(/\s+/g, ' ')};
}
