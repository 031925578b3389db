export const TEST_PASSWORD = 'slow breath in and out';

export const TEST_LOGINS = {
  client: 'client@alento.test',
  psychologist: 'psychologist@alento.test',
  applicant: 'applicant@alento.test',
  reviewer: 'reviewer@alento.test',
};
