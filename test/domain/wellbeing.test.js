import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  ASSESSMENTS,
  changeSincePrevious,
  scoreAnswers,
  showsRisk,
} from '@alento/domain/assessments.js';
import { recentConcerns } from '@alento/domain/concerns.js';
import { countryOfZone } from '@alento/domain/countryOfZone.js';
import { countTags, unbrokenRuns } from '@alento/domain/mood.js';
import { definitionOf } from '@alento/domain/questionnaires.js';
import { addDays, daysBetween } from '@alento/domain/time.js';
import { APP_LANGUAGES } from '@alento/domain/vocabulary.js';
import fc from 'fast-check';

const answersTotalling = (total, length) =>
  Array.from({ length }, (_, item) => Math.min(3, Math.max(0, total - 3 * item)));

const BOUNDARIES = {
  depression9: {
    minimal: [0, 4],
    mild: [5, 9],
    moderate: [10, 14],
    'moderately severe': [15, 19],
    severe: [20, 27],
  },
  anxiety7: { minimal: [0, 4], mild: [5, 9], moderate: [10, 14], severe: [15, 21] },
};

for (const [definitionId, bands] of Object.entries(BOUNDARIES)) {
  for (const [band, totals] of Object.entries(bands)) {
    test(`${definitionId}: ${totals.join(' and ')} are ${band}`, () => {
      for (const total of totals) {
        const answers = answersTotalling(total, ASSESSMENTS[definitionId].itemCount);
        const score = scoreAnswers({ definitionId, answers });
        assert.deepEqual([score.total, score.band], [total, band]);
      }
    });
  }
}

test('only the ninth depression answer flags risk, whatever the total', () => {
  const nineAnswers = fc.array(fc.nat(3), { minLength: 9, maxLength: 9 });
  fc.assert(
    fc.property(nineAnswers, answers => {
      assert.equal(showsRisk({ definitionId: 'depression9', answers }), answers[8] !== 0);
      assert.equal(showsRisk({ definitionId: 'anxiety7', answers: answers.slice(2) }), false);
    }),
  );
});

test('each language has every item, four options and the credit', () => {
  for (const language of APP_LANGUAGES) {
    for (const [id, { itemCount }] of Object.entries(ASSESSMENTS)) {
      const { items, options, credit } = definitionOf(id, language);
      assert.equal(new Set(items.map(item => item.text)).size, itemCount);
      assert.deepEqual(
        options.map(option => option.value),
        [0, 1, 2, 3],
      );
      assert.match(credit, /Spitzer.*Williams.*Kroenke/);
    }
  }
});

test('a change matters from 5 points for depression and 4 for anxiety', () => {
  const matters = (definitionId, points) => {
    const latest = { id: 'b', definitionId, total: 10 + points };
    return changeSincePrevious(latest, [latest, { id: 'a', definitionId, total: 10 }]).meaningful;
  };
  const changes = [-5, -4, -3, 3, 4, 5];
  assert.deepEqual(
    changes.filter(points => matters('depression9', points)),
    [-5, 5],
  );
  assert.deepEqual(
    changes.filter(points => matters('anxiety7', points)),
    [-5, -4, 4, 5],
  );
});

test('a result is not compared with one of the other questionnaire', () => {
  const latest = { id: 'b', definitionId: 'anxiety7', total: 3 };
  const history = [latest, { id: 'a', definitionId: 'depression9', total: 20 }];
  assert.equal(changeSincePrevious(latest, history), null);
});

test("the chart's line joins neighbouring days and never crosses a skipped one", () => {
  fc.assert(
    fc.property(fc.uniqueArray(fc.nat(20)), days => {
      const dates = days.map(day => addDays('2028-02-20', day));
      const runs = unbrokenRuns(dates.map(date => ({ date })));
      assert.deepEqual(
        runs.flat().map(entry => entry.date),
        dates.sort(),
      );
      runs.forEach((run, place) => {
        assert.equal(daysBetween(run[0].date, run.at(-1).date), run.length - 1);
        assert.ok(place === 0 || daysBetween(runs[place - 1].at(-1).date, run[0].date) > 1);
      });
    }),
  );
});

test('tags are counted whatever their text', () => {
  assert.deepEqual(countTags([{ tags: ['calm', 'constructor'] }, { tags: ['constructor'] }]), [
    { tag: 'constructor', count: 2 },
    { tag: 'calm', count: 1 },
  ]);
});

test('concerns come from recent tags and from the latest result of each topic', () => {
  const entries = [
    { date: '2027-03-01', tags: ['lonely', 'stressed', 'calm'] },
    { date: '2027-02-27', tags: ['overwhelmed'] },
    { date: '2027-01-05', tags: ['insecure'] },
  ];
  const results = [
    { definitionId: 'depression9', total: 3, band: 'minimal', takenAt: '2027-02-20T10:00:00Z' },
    { definitionId: 'anxiety7', total: 11, band: 'moderate', takenAt: '2027-02-10T10:00:00Z' },
    { definitionId: 'depression9', total: 21, band: 'severe', takenAt: '2027-02-01T10:00:00Z' },
  ];
  assert.deepEqual(recentConcerns({ entries, results }, '2027-03-01'), [
    'anxiety',
    'stress',
    'relationships',
  ]);
  assert.deepEqual(recentConcerns({ entries, results }, '2027-09-01'), []);
});

test('a zone gives its own country, never one that only shares its clock', () => {
  const countries = {
    'America/Sao_Paulo': 'BR',
    'America/Phoenix': 'US',
    'America/Toronto': 'CA',
    'America/Buenos_Aires': 'AR',
    'US/Pacific': 'US',
    'Asia/Calcutta': 'IN',
    'Europe/London': 'GB',
    'Europe/Oslo': 'NO',
    'Asia/Tokyo': null,
    'Europe/Zurich': null,
    'America/Panama': null,
    'America/Puerto_Rico': null,
    UTC: null,
  };
  for (const [zone, country] of Object.entries(countries)) {
    assert.equal(countryOfZone(zone), country, zone);
  }
});
