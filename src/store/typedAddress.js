import { create } from 'zustand';

/** Carried between the sign-in screens in memory, since a URL would leave it in the history. */
export const useTypedAddress = create(() => ({ email: '' }));

export const forgetAddress = () => useTypedAddress.setState({ email: '' });

/** A form's address field that also leaves its value for the next screen. */
export const carried = field => ({
  ...field,
  onChange: email => {
    useTypedAddress.setState({ email });
    field.onChange(email);
  },
});
