// How an application moves. Each function takes it as stored and gives the fields that change.

const NO_REVISION = { revisedRegistrationNumber: null, revisedCredentialId: null };

const isVetted = ({ status }) => status === 'approved' || status === 'suspended';
const hasRevision = application => Boolean(application.revisedRegistrationNumber);
const isWaiting = application => application.status === 'pending' || hasRevision(application);

/** `current` is `{}` for a first application. With no new credential the latest one stands. */
export const afterSubmission = (current, { registrationNumber, newCredentialId }, now) => {
  const credentialId = newCredentialId ?? current.revisedCredentialId ?? current.credentialId;
  // An edit does not cost a waiting application its place in the queue.
  const queued = {
    submittedAt: isWaiting(current) ? current.submittedAt : now,
    rejectionReason: null,
  };
  if (!isVetted(current)) return { ...queued, status: 'pending', registrationNumber, credentialId };

  const isAsVetted =
    registrationNumber === current.registrationNumber && credentialId === current.credentialId;
  return isAsVetted
    ? { ...NO_REVISION, rejectionReason: null }
    : {
        ...queued,
        revisedRegistrationNumber: registrationNumber,
        revisedCredentialId: credentialId,
      };
};

const hasStatus = status => application => application.status === status;

/** What each decision can mean: `action` goes on the staff record, `notice` to the psychologist. */
const OUTCOMES = {
  approve: [
    {
      appliesTo: hasStatus('pending'),
      changes: ({ now }) => ({ status: 'approved', approvedAt: now }),
      action: 'application_approved',
      notice: 'application_approved',
    },
    {
      appliesTo: hasRevision,
      changes: ({ application }) => ({
        ...NO_REVISION,
        registrationNumber: application.revisedRegistrationNumber,
        credentialId: application.revisedCredentialId,
      }),
      action: 'revision_approved',
      notice: 'revision_approved',
    },
  ],
  reject: [
    {
      appliesTo: hasStatus('pending'),
      changes: ({ reason }) => ({ status: 'rejected', rejectionReason: reason }),
      action: 'application_rejected',
      notice: 'application_rejected',
    },
    {
      appliesTo: hasRevision,
      changes: ({ reason }) => ({ ...NO_REVISION, rejectionReason: reason }),
      action: 'revision_rejected',
      notice: 'revision_rejected',
    },
  ],
  suspend: [
    {
      appliesTo: hasStatus('approved'),
      changes: ({ reason }) => ({ status: 'suspended', suspensionReason: reason }),
      action: 'psychologist_suspended',
      notice: 'profile_suspended',
    },
  ],
  reinstate: [
    {
      appliesTo: hasStatus('suspended'),
      changes: () => ({ status: 'approved', suspensionReason: null }),
      action: 'psychologist_reinstated',
      notice: 'profile_reinstated',
    },
  ],
};

/** Undefined when the decision does not fit the application's state. */
export const outcomeOf = (decision, application) =>
  OUTCOMES[decision].find(outcome => outcome.appliesTo(application));

export const decisionsOpenFor = application =>
  Object.keys(OUTCOMES).filter(decision => outcomeOf(decision, application));
