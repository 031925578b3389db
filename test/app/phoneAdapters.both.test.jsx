import { nativeModules } from './support/nativeModules.js';
import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { cipher } from '../../native/cipher.js';
import { DateInput } from '../../native/DateInput.jsx';
import { pickers } from '../../native/pickers.js';
import { saveFile } from '../../native/saveFile.js';
import { secureStore } from '../../native/secureStore.js';
import { showLanguage } from '../../src/config/i18n.js';

const { ImagePicker, RNCDatePicker, RNDocumentPicker, RNEncryptedStorage, RNShare } = nativeModules;

beforeAll(() => showLanguage('en'));
afterEach(() => jest.clearAllMocks());

describe('picking a photo', () => {
  const libraryAnswers = answer =>
    ImagePicker.launchImageLibrary.mockImplementation((options, reply) => reply(answer));

  test('asks for a format that the server reads, and gives a part to upload', async () => {
    const uri = 'file:///tmp/me.jpg';
    libraryAnswers({ assets: [{ uri, fileName: 'me.jpg', type: 'image/jpg', fileSize: 900 }] });
    const part = { uri, name: 'me.jpg', type: 'image/jpeg' };
    expect(await pickers.photo()).toEqual({ ...part, size: 900, part });
    const [options] = ImagePicker.launchImageLibrary.mock.lastCall;
    expect(options).toMatchObject({ assetRepresentationMode: 'compatible', selectionLimit: 1 });
  });

  test('gives null to someone who backs out', async () => {
    libraryAnswers({ didCancel: true });
    expect(await pickers.photo()).toBeNull();
  });

  test('rejects when the library fails', async () => {
    libraryAnswers({ errorCode: 'others', errorMessage: 'No gallery' });
    await expect(pickers.photo()).rejects.toThrow('No gallery');
  });
});

describe('picking a document', () => {
  const pickerFails = code =>
    RNDocumentPicker.pick.mockRejectedValue(Object.assign(new Error(code), { code }));

  test('names the types as the platform does', async () => {
    const part = { uri: 'content://files/1', name: 'diploma.pdf', type: 'application/pdf' };
    RNDocumentPicker.pick.mockResolvedValue([{ ...part, size: 12 }]);
    const picked = await pickers.document(['application/pdf', 'image/png']);
    expect(picked).toEqual({ ...part, size: 12, part });
    expect(RNDocumentPicker.pick.mock.lastCall[0].type).toEqual(
      Platform.select({
        ios: ['com.adobe.pdf', 'public.png'],
        android: ['application/pdf', 'image/png'],
      }),
    );
  });

  test('a file of no known type can still be uploaded', async () => {
    RNDocumentPicker.pick.mockResolvedValue([{ uri: 'content://1', name: 'scan', type: null }]);
    const { part } = await pickers.document(['application/pdf']);
    expect(part.type).toBe('application/octet-stream');
  });

  test('backing out gives null, and any other failure rejects', async () => {
    pickerFails('OPERATION_CANCELED');
    expect(await pickers.document(['application/pdf'])).toBeNull();
    pickerFails('UNABLE_TO_OPEN_FILE_TYPE');
    await expect(pickers.document(['application/pdf'])).rejects.toThrow('UNABLE_TO_OPEN');
  });
});

test('a saved file reaches the share sheet with its bytes and one extension', async () => {
  RNShare.open.mockResolvedValue({ success: false, message: 'CANCELED' });
  await saveFile({ name: 'mood.csv', type: 'text/csv', bytes: Uint8Array.of(0, 255, 16).buffer });
  const url = 'data:text/csv;base64,AP8Q';
  expect(RNShare.open.mock.lastCall[0]).toMatchObject(
    Platform.select({
      ios: { urls: [url], filenames: ['mood.csv'] },
      android: { url, filename: 'mood', useInternalStorage: true },
    }),
  );
});

test('a secret that is not there reads as null, and is not removed', async () => {
  RNEncryptedStorage.getItem.mockImplementation(async name => ({ tokens: 'abc' })[name]);
  expect(await secureStore.get('user')).toBeNull();
  await secureStore.remove('user');
  await secureStore.remove('tokens');
  expect(RNEncryptedStorage.removeItem.mock.calls).toEqual([['tokens']]);
});

test('sealed text differs each time, and opens only under its own key', async () => {
  const key = cipher.newKey();
  const text = 'coração 🌱';
  const sealed = await cipher.seal(key, text);
  expect(await cipher.seal(key, text)).not.toBe(sealed);
  expect(await cipher.open(key, sealed)).toBe(text);
  await expect(cipher.open(cipher.newKey(), sealed)).rejects.toThrow();
});

describe('the date input', () => {
  const wheels = () => screen.UNSAFE_getByType('RNDateTimePicker');

  const openInput = props => {
    const onChange = jest.fn();
    render(<DateInput label="Born" opensAt="2000-01-01" onChange={onChange} {...props} />);
    fireEvent.press(screen.getByRole('button', { name: 'Born' }));
    return onChange;
  };

  test('starts on the chosen day and reports the picked one, both in UTC', async () => {
    const timestamp = Date.parse('1991-12-31T12:00:00Z');
    RNCDatePicker.open.mockResolvedValue({ action: 'dateSetAction', timestamp });
    const onChange = openInput({ value: '1990-05-17', max: '2009-01-07' });
    expect(screen.getByRole('button')).toHaveAccessibilityValue({ text: '17 May 1990' });

    const asked = Platform.OS === 'ios' ? wheels().props : RNCDatePicker.open.mock.lastCall[0];
    expect(asked).toMatchObject({
      [Platform.select({ ios: 'date', android: 'value' })]: Date.parse('1990-05-17T12:00:00Z'),
      maximumDate: Date.parse('2009-01-07T12:00:00Z'),
      timeZoneName: 'UTC',
    });

    if (Platform.OS === 'ios') fireEvent(wheels(), 'change', { nativeEvent: { timestamp } });
    await waitFor(() => expect(onChange.mock.calls).toEqual([['1991-12-31']]));
  });

  test('untouched wheels give the day they show; a dismissed dialog gives nothing', async () => {
    RNCDatePicker.open.mockResolvedValue({ action: 'dismissedAction' });
    const onChange = openInput({ value: '' });
    await new Promise(setImmediate);
    expect(onChange.mock.calls).toEqual(Platform.select({ ios: [['2000-01-01']], android: [] }));
  });
});
