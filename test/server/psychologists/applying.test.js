import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { MAX_FILE_BYTES } from '@alento/domain/schemas/applications.js';
import sharp from 'sharp';
import sql from 'sql-template-tag';
import { bothFiles, pdfSaying, plainPicture, sendApplication } from '../../support/applications.js';
import { ok, refused } from '../../support/httpClient.js';
import { startTestServer } from '../../support/testServer.js';

const server = await startTestServer();
const files = await bothFiles();
after(server.close);

const addApplicant = () => server.addClient({ role: 'psychologist' });
const filesOf = ({ id }) => server.db.many(sql`SELECT bytes FROM files WHERE owner_id = ${id}`);
const problemsOf = async call => (await refused(call, 400, 'invalid_input')).fields;

test('an application is tidied and waits as pending', async () => {
  const applicant = await addApplicant();
  assert.equal(await ok(applicant.get('/me/application')), null);

  const sent = await ok(
    sendApplication(applicant, {
      ...files,
      registrationNumber: ' CRP  06/1 ',
      bio: 'One.\r\nTwo. ',
      specialties: ['Anxiety', 'anxiety'],
      status: 'approved',
    }),
  );
  assert.deepEqual(
    [sent.status, sent.registrationNumber, sent.bio, sent.specialties],
    ['pending', 'CRP 06/1', 'One.\nTwo.', ['anxiety']],
  );
  assert.deepEqual(await ok(applicant.get('/me/application')), sent);
});

test('a faulty application names its fields and saves nothing', async () => {
  const applicant = await addApplicant();
  const cases = [
    [
      { credential: null, photo: null },
      { credential: 'file_required', photo: 'file_required' },
    ],
    [
      { bio: ' ', specialties: [] },
      { bio: 'required', specialties: 'too_few:1' },
    ],
    [{ priceCents: 120.5 }, { priceCents: 'invalid' }],
    [{ credential: '<script>alert(1)</script>' }, { credential: 'unreadable_credential' }],
    [{ credential: Buffer.alloc(0) }, { credential: 'unreadable_credential' }],
    [{ photo: '<svg xmlns="http://www.w3.org/2000/svg"/>' }, { photo: 'unreadable_photo' }],
    [{ photo: files.photo.subarray(0, 100) }, { photo: 'unreadable_photo' }],
  ];
  for (const [changes, problems] of cases) {
    assert.deepEqual(
      await problemsOf(sendApplication(applicant, { ...files, ...changes })),
      problems,
    );
  }
  assert.equal(await ok(applicant.get('/me/application')), null);
  assert.deepEqual(await filesOf(applicant), []);
});

test('a request that is not the expected form is refused', async () => {
  const applicant = await addApplicant();
  const send = (name, value) => {
    const parts = new FormData();
    parts.append(name, value);
    return problemsOf(applicant.put('/me/application', parts));
  };
  assert.deepEqual(await send('profile', '{"bio":'), { profile: 'invalid' });
  assert.deepEqual(await send('diploma', new Blob(['x'])), { diploma: 'invalid' });
  assert.deepEqual(await problemsOf(applicant.put('/me/application', {})), { profile: 'required' });
});

test('a file may be 15 MB and not a byte more', async () => {
  const applicant = await addApplicant();
  const sendBytes = length =>
    sendApplication(applicant, { ...files, credential: Buffer.concat([files.credential], length) });
  const { fields } = await refused(sendBytes(MAX_FILE_BYTES + 1), 413, 'too_large');
  assert.deepEqual(fields, { credential: 'over_file_limit:15' });
  await ok(sendBytes(MAX_FILE_BYTES));
});

test('a photo is turned upright, stripped of its metadata and served without a token', async () => {
  const leftHalfWhite = plainPicture(50, 80).extend({ left: 50, background: 'white' });
  const photo = await leftHalfWhite
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD0: { ImageDescription: 'Taken at home' } })
    .jpeg()
    .toBuffer();
  const { photoUrl } = await ok(sendApplication(await addApplicant(), { ...files, photo }));

  const served = sharp(await ok(server.visitor.get(photoUrl)));
  const { format, width, height, exif } = await served.metadata();
  assert.deepEqual([format, width, height, exif], ['jpeg', 400, 500, undefined]);
  const [redAtTopRight] = await served
    .extract({ left: 390, top: 10, width: 1, height: 1 })
    .raw()
    .toBuffer();
  assert.ok(redAtTopRight > 240);
});

test('a credential is sealed, and opens only for its owner and reviewers', async () => {
  const applicant = await addApplicant();
  const credential = pdfSaying('Licence 778899');
  const { credentialFileUrl } = await ok(sendApplication(applicant, { ...files, credential }));

  for (const viewer of [applicant, await server.addReviewer()]) {
    const { body, headers } = await viewer.get(credentialFileUrl);
    assert.deepEqual(body, credential);
    assert.equal(headers.get('content-type'), 'application/pdf');
    assert.equal(headers.get('cache-control'), 'no-store');
  }
  for (const stranger of [await server.addClient(), await server.addPsychologist()]) {
    await refused(stranger.get(credentialFileUrl), 404, 'not_found');
  }
  await refused(server.visitor.get(credentialFileUrl), 401, 'unauthorized');
  await refused(
    server.visitor.get(credentialFileUrl.replace('credentials', 'photos')),
    404,
    'not_found',
  );

  for (const { bytes } of await filesOf(applicant)) {
    assert.ok(!bytes.includes('778899') && !bytes.includes(credential.toString('base64')));
  }
});

test('a file that is left out stays, and one that is replaced goes', async () => {
  const applicant = await addApplicant();
  const first = await ok(sendApplication(applicant, files));
  const second = await ok(sendApplication(applicant, { photo: files.photo }));
  assert.equal(second.credentialFileUrl, first.credentialFileUrl);
  await ok(server.visitor.get(second.photoUrl));
  await refused(server.visitor.get(first.photoUrl), 404, 'not_found');
});

test('a first application sent three times at once keeps one pair of files', async () => {
  const applicant = await addApplicant();
  await Promise.all([1, 2, 3].map(() => ok(sendApplication(applicant, files))));
  assert.equal((await filesOf(applicant)).length, 2);
});

test('any spoken language and any script can be applied with and found', async () => {
  const applicant = await addApplicant();
  const details = { ...files, languages: ['pt', 'PT-pt', 'nl_BE'], bio: '心'.repeat(2000) };
  assert.deepEqual((await ok(sendApplication(applicant, details))).languages, ['pt-BR', 'nl']);
  await ok((await server.addReviewer()).post(`/review/applications/${applicant.id}/approve`));
  const { items } = await ok(
    (await server.addClient()).get('/psychologists?language=NL&approach=&after='),
  );
  assert.deepEqual(
    items.map(({ id }) => id),
    [applicant.id],
  );
});
