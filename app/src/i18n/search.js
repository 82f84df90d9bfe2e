import { cleanEnglish } from '@arrival-card/core';

const fold = (text) =>
  cleanEnglish(text)
    .toLowerCase()
    .replace(/[ .'-]/g, '');

/** Options whose title or `terms` hold the query: exact matches first, then those that start so. */
export function filterOptions(options, query) {
  const wanted = fold(query);
  if (!wanted) return options;
  const rankOf = (term) =>
    term === wanted ? 0 : term.startsWith(wanted) ? 1 : term.includes(wanted) ? 2 : 3;
  return options
    .map((option) => ({
      option,
      rank: Math.min(...[option.title, ...(option.terms ?? [])].map(fold).map(rankOf)),
    }))
    .filter(({ rank }) => rank < 3)
    .sort((a, b) => a.rank - b.rank)
    .map(({ option }) => option);
}
