import {tokenize} from 'linkifyjs';

/** Every address matches. Text that does not match skips the tokenizer, whose first call is slow. */
const ADDRESS_CANDIDATE_PATTERN = /\S[.:@]\S/;

/** Splits `text` into spans that concatenate to it. Only web and email addresses get a `url`. */
export function splitTextLinks(text: string): {text: string; url?: string}[] {
  if (!ADDRESS_CANDIDATE_PATTERN.test(text)) {
    return [{text}];
  }
  return tokenize(text).map(token => {
    const url = token.isLink ? token.toHref('https') : '';
    return {text: token.toString(), url: /^(https?|mailto):/i.test(url) ? url : undefined};
  });
}
