import { readFile } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import { draftSchema } from '@alento/domain/schemas/contentRequests.js';
import { APP_LANGUAGES } from '@alento/domain/vocabulary.js';
import { claimStarterItem, insertDraft, updateVideo } from '../queries/desk.js';
import { keepVideo } from '../videoFiles.js';

// Each has a file per language: a "# title" line, a paragraph of summary, then the text.
const STARTER_ITEMS = [
  { slug: 'one-small-step', topics: ['depression'] },
  { slug: 'riding-a-wave-of-panic', topics: ['anxiety'] },
  { slug: 'too-much-at-once', topics: ['stress'] },
  { slug: 'a-hard-conversation', topics: ['relationships'] },
  { slug: 'the-inner-critic', topics: ['self-esteem'] },
  { slug: 'going-over-and-over', topics: ['depression'] },
  { slug: 'a-time-for-worry', topics: ['anxiety'] },
  { slug: 'rest-that-restores', topics: ['stress'] },
  { slug: 'saying-no-with-care', topics: ['relationships'] },
  { slug: 'more-than-your-results', topics: ['self-esteem'] },
  { slug: 'guided-breathing', topics: ['anxiety', 'stress'], type: 'video', durationSec: 60 },
];

const pathOf = name => fileURLToPath(new URL(name, import.meta.url));

const readText = async name => {
  const file = await readFile(pathOf(`${name}.md`), 'utf8');
  const [heading, summary, ...blocks] = file.split(/(?:\r?\n){2}/);
  return { title: heading.replace('# ', ''), summary, body: blocks.join('\n\n') };
};

// A second server waits at the claim until the first commits, and then finds the name taken.
const deliver = (services, { slug, topics, type = 'article', durationSec }, language) =>
  services.db.transaction(async tx => {
    const name = `${language}/${slug}`;
    if (!(await claimStarterItem(tx, name))) return;

    const now = services.clock.now();
    const draft = draftSchema.parse({ type, language, topics, ...(await readText(name)) });
    const { id } = await insertDraft(tx, { ...draft, modelWritten: true }, now);
    if (type === 'video') {
      await keepVideo(services, pathOf(`${slug}.mp4`), videoFile =>
        updateVideo(tx, id, { videoFile, durationSec }, now),
      );
    }
  });

/** Adds, as drafts, the starter items that this installation has never had. */
export const deliverStarterLibrary = async services => {
  for (const item of STARTER_ITEMS) {
    for (const language of APP_LANGUAGES) await deliver(services, item, language);
  }
};
