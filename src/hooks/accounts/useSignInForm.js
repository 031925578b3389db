import { useState } from 'react';
import { useSignIn } from '../../api/services/signIn.js';
import { useForm } from '../useForm.js';

/** A form that signs in. When the account has a second step, `secondStep` is its sheet's props. */
export const useSignInForm = (method, options) => {
  const signIn = useSignIn(method);
  const [firstStep, setFirstStep] = useState(null);
  const form = useForm({
    ...options,
    onSubmit: details =>
      signIn.mutateAsync(details).catch(error => {
        if (error.code !== 'two_step_required') throw error;
        setFirstStep(details);
      }),
  });
  const secondStep = firstStep && {
    onSubmit: ({ twoStepCode }) => signIn.mutateAsync({ ...firstStep, twoStepCode }),
    onClose: () => setFirstStep(null),
  };
  return { form, secondStep };
};
