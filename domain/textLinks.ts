import {tokenize} from 'linkifyjs';

/** Splits `text` into spans that concatenate to it. Only web and email addresses get a `url`. */
export function splitTextLinks(text: string): {text: string; url?: string}[] {
  return tokenize(text).map(token => {
    const url = token.isLink ? token.toHref('https') : '';
    return {text: token.toString(), url: /^(https?|mailto):/i.test(url) ? url : undefined};
  });
}
