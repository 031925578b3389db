import { userSchema } from '@alento/domain/schemas/users.js';
import { configure, fireEventAsync, render, screen } from '@testing-library/react-native';
import App from '../../../src/App.jsx';
import { installPorts } from '../../../src/ports/index.js';
import { beginSignIn, restoreSignIn, unloadSignIn } from '../../../src/store/account.js';

// A screen's first visit compiles it, which is slow on a busy machine.
configure({ asyncUtilTimeout: 30_000 });

// A real server answers when it will, also between a test's steps, where no act() can enclose it.
// So React is told to schedule as it does on a phone.
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

const WINDOW = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, right: 0, bottom: 34, left: 0 },
};

/** Signs the device in with no screen, as a person from the test server. */
export const signIn = async (device, person) => {
  installPorts(device);
  await restoreSignIn();
  await beginSignIn({ ...person, user: person.role ? userSchema.parse(person) : null });
};

/** Renders the whole app on a device from createDevice, first signing it in `as` a person if given. */
export const openApp = async (device, { as: person } = {}) => {
  if (person) {
    await signIn(device, person);
    await unloadSignIn();
  }
  return render(<App ports={device} windowMetrics={WINDOW} />);
};

export const restart = device => {
  screen.unmount();
  return openApp(device);
};

export const tap = async (name, role = 'button') =>
  fireEventAsync.press(await screen.findByRole(role, { name }));
export const type = async (label, text) =>
  fireEventAsync.changeText(await screen.findByLabelText(label), text);
export const sees = text => screen.findAllByText(text);
