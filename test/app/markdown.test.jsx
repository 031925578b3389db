import { fireEvent, render, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import Markdown from '../../src/components/markdown/Markdown.jsx';

const show = text => render(<Markdown text={text} language="en" />);

test('headings, lists, quotes and emphasis become native elements', () => {
  show('## Rest\n\n3. **Sit**\n   down\n4. Breathe\n   - *slowly*\n\n> Caf&eacute;\n\n---');
  expect(screen.getByRole('heading')).toHaveTextContent('Rest');
  expect(screen.root).toHaveTextContent('Rest3.Sit down4.Breathe•slowlyCafé');
  expect(screen.getByText('slowly')).toHaveStyle({ fontStyle: 'italic' });
});

test.each([
  '<script>alert(1)</script>',
  'A <img src="x" onerror="alert(1)"> <b>tag</b>',
  '[tap](javascript:alert(1))',
  '[tap](data:text/html,hello)',
  '[tap](alento://app/profile)',
  '[tap](/me/export)',
  '```code```',
])('%s stays text', text => {
  show(text);
  expect(screen.root).toHaveTextContent(text);
  expect(screen.queryByRole('link')).toBeNull();
});

test('an image leaves only its description', () => {
  show('![A *calm* lake](https://example.test/lake.png)');
  expect(screen.root).toHaveTextContent('A calm lake');
  expect(JSON.stringify(screen.toJSON())).not.toContain('example.test');
});

test.each(['https://example.test/help', 'mailto:help@example.test', 'tel:5550100'])(
  'a link to %s is handed to the system',
  address => {
    Linking.openURL.mockResolvedValue();
    show(`[Reach out](${address})`);
    fireEvent.press(screen.getByRole('link', { name: 'Reach out' }));
    expect(Linking.openURL).toHaveBeenLastCalledWith(address);
  },
);
