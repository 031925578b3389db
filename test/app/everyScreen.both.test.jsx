import { getStateFromPath } from '@react-navigation/native';
import { act, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { LINKS, SCREENS } from '../../src/navigation/screenMap.js';
import { createDevice } from './support/device.js';
import { openApp } from './support/openApp.jsx';
import { withRealServer } from './support/realServer.js';

const server = withRealServer();

let tour;
beforeAll(async () => {
  tour = await server.prepareTour();
});

const innermost = ({ routes }) =>
  routes.at(-1).state ? innermost(routes.at(-1).state) : routes.at(-1).name;
const screenAt = path => innermost(getStateFromPath(`/app/${path}`, LINKS));

const hasRendered = name =>
  waitFor(() => {
    expect(
      screen.root.findAll(node => node.props.navigation && node.props.route?.name === name).length,
    ).toBeGreaterThan(0);
    expect(screen.getAllByRole('heading').length).toBeGreaterThan(0);
    expect(screen.queryAllByLabelText('Loading').length).toBe(0);
  });

// Text outside a Text is an error on a phone, and a browser would not show the mistake.
const strayText = () =>
  screen.root
    .findAll(node => node.type === 'View')
    .flatMap(view => [view.props.children].flat(Infinity))
    .filter(child => ['string', 'number'].includes(typeof child));

test('the tour visits every screen', () => {
  const visited = new Set(tour.flatMap(visit => visit.paths).map(screenAt));
  expect(SCREENS.map(({ name }) => name).filter(name => !visited.has(name))).toEqual([]);
});

test.each(['visitor', 'newcomer', 'client', 'psychologist', 'reviewer'])(
  'every screen of a %s opens from its link',
  async who => {
    const { email, paths } = tour.find(visit => visit.who === who);
    await openApp(createDevice(server.url), { as: email && (await server.signIn(email)) });
    await screen.findAllByRole('heading');
    const [, followLink] = Linking.addEventListener.mock.lastCall;

    for (const path of paths) {
      await act(async () => followLink({ url: `alento://app/${path}` }));
      await hasRendered(screenAt(path));
      const failures = screen.queryAllByText(
        /Something went wrong|This didn't load|Nothing to show/,
      );
      expect([path, failures.length, strayText()]).toEqual([path, 0, []]);
    }
  },
);
