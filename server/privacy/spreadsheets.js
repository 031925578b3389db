import { localDate, localTime } from '@alento/domain/time.js';
import { stringify } from 'csv-stringify/sync';
import { personalData } from '../wellbeing/personalData.js';

const spreadsheetOf = (rows, columns) =>
  stringify(rows, {
    columns,
    header: true,
    // Without the mark, Excel reads UTF-8 in the system's code page.
    bom: true,
    record_delimiter: 'windows',
    // With that delimiter, a note's bare line feed would be left unquoted.
    quoted_match: '\n',
    escape_formulas: true,
  });

export const moodSpreadsheet = async (services, client) => {
  const { moodEntries } = await personalData(services, client);
  const rows = moodEntries.map(entry => ({ ...entry, tags: entry.tags.join(', ') }));
  return spreadsheetOf(rows.reverse(), ['date', 'score', 'tags', 'note']);
};

export const scoresSpreadsheet = async (services, client) => {
  const { assessmentResults } = await personalData(services, client);
  const rows = assessmentResults.map(({ takenAt, definitionId, total, band, answers }) => ({
    date: localDate(takenAt, client.timeZone),
    time: localTime(takenAt, client.timeZone),
    questionnaire: definitionId,
    total,
    band,
    answers: answers.join(' '),
  }));
  return spreadsheetOf(rows.reverse(), [
    'date',
    'time',
    'questionnaire',
    'total',
    'band',
    'answers',
  ]);
};
