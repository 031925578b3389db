/** "  José " and "jose" fold to the same text, for searching. */
export const foldText = text =>
  text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .replace(/\s+/g, ' ')
    .trim();

const searchWords = query => foldText(query).split(' ').filter(Boolean);

export const matchesSearch = (text, query) => {
  const folded = foldText(text);
  return searchWords(query).every(word => folded.includes(word));
};
