import MarkdownIt from 'markdown-it';

const SAFE_LINK = /^(https?:\/\/|mailto:|tel:)/i;

// Whatever is switched off here, raw HTML included, stays the text that was typed.
const parser = new MarkdownIt({ html: false }).disable(['table', 'code', 'fence', 'backticks']);
parser.validateLink = url => SAFE_LINK.test(url);

// markdown-it gives a flat run of opening and closing tokens.
const nested = tokens => {
  const open = [[]];
  for (const token of tokens) {
    const siblings = open.at(-1);
    if (token.nesting < 0) {
      open.pop();
    } else if (token.children) {
      // A line of text, or an image, of which only the description is kept.
      siblings.push(...nested(token.children));
    } else {
      const node = {
        ...Object.fromEntries(token.attrs ?? []),
        type: token.type.replace(/_open$/, ''),
        tag: token.tag,
        text: token.content,
        children: [],
      };
      siblings.push(node);
      if (token.nesting > 0) open.push(node.children);
    }
  }
  return open[0];
};

/** A tree of `{ type, tag, text, children }`. A link adds `href`, and a numbered list may add `start`. */
export const parseMarkdown = text => nested(parser.parse(text, {}));
