import { ASSESSMENTS } from './assessments.js';
import { WORDING } from './questionnaireWording.js';

/** A questionnaire's scoring together with its published words in one language. */
export const definitionOf = (id, language) => {
  const { title, riskItems, bands } = ASSESSMENTS[id];
  const { options, credit, [id]: form } = WORDING[language];
  return {
    id,
    title,
    stem: form.stem,
    items: form.items.map((text, item) => ({ text, riskFlag: riskItems.includes(item) })),
    options: options.map((label, value) => ({ label, value })),
    bands,
    credit,
  };
};
