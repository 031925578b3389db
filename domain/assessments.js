/** Every item is answered from 0 to this. */
export const HIGHEST_ANSWER = 3;

const band = (min, max, label) => ({ min, max, label });
const LOWER_BANDS = [band(0, 4, 'minimal'), band(5, 9, 'mild'), band(10, 14, 'moderate')];

/** `meaningfulChange` is from Löwe 2004 (PMID 15550799) and Toussaint 2020 (PMID 32090765). */
export const ASSESSMENTS = {
  depression9: {
    title: 'PHQ-9',
    topic: 'depression',
    itemCount: 9,
    riskItems: [8],
    bands: [...LOWER_BANDS, band(15, 19, 'moderately severe'), band(20, 27, 'severe')],
    meaningfulChange: 5,
  },
  anxiety7: {
    title: 'GAD-7',
    topic: 'anxiety',
    itemCount: 7,
    riskItems: [],
    bands: [...LOWER_BANDS, band(15, 21, 'severe')],
    meaningfulChange: 4,
  },
};

export const ASSESSMENT_IDS = Object.keys(ASSESSMENTS);

export const highestTotal = definitionId => ASSESSMENTS[definitionId].itemCount * HIGHEST_ANSWER;

/** Holds for a questionnaire that is only partly answered, too. */
export const showsRisk = ({ definitionId, answers }) =>
  ASSESSMENTS[definitionId].riskItems.some(item => answers[item] > 0);

export const scoreAnswers = ({ definitionId, answers }) => {
  const total = answers.reduce((sum, answer) => sum + answer, 0);
  return {
    total,
    band: ASSESSMENTS[definitionId].bands.find(({ max }) => total <= max).label,
    riskFlagged: showsRisk({ definitionId, answers }),
  };
};

/**
 * How a result differs from the one before it of the same questionnaire, or null for the first.
 * `history` is newest first.
 */
export const changeSincePrevious = (result, history) => {
  const sameKind = history.filter(other => other.definitionId === result.definitionId);
  const previous = sameKind.find((_, place) => sameKind[place - 1]?.id === result.id);
  if (!previous) return null;
  const points = result.total - previous.total;
  return {
    points,
    since: previous.takenAt,
    meaningful: Math.abs(points) >= ASSESSMENTS[result.definitionId].meaningfulChange,
  };
};
