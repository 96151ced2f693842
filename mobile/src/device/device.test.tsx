import { cachedFiles, isIos, phone, setConnected } from '../../test/phone';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { getCurrentPositionAsync } from 'expo-location';
import { Asset } from 'expo-media-library';
import { shareAsync } from 'expo-sharing';
import { I18nextProvider } from 'react-i18next';
import { Linking } from 'react-native';
import { device } from '.';
import { Overlays } from '../shared/components/Overlays';
import { createI18n } from '../shared/i18n/createI18n';

const { camera, documents, location, DatePicker } = device;
const A_WHILE = 15 * 60_000;

beforeEach(() => jest.useFakeTimers());

describe('contacts', () => {
  const numbers = (...list) => list.map((number) => ({ number }));

  test('gives the name and each number once, and keeps nothing', async () => {
    phone.contact = { name: 'Awa', phoneNumbers: numbers('77 123 01 01', undefined, '+221 78', '77 123 01 01') };
    expect(await device.pickContact()).toEqual({
      outcome: 'picked',
      name: 'Awa',
      numbers: ['77 123 01 01', '+221 78'],
    });
    expect(cachedFiles()).toEqual([]);
  });

  test('a contact may have no name and no number', async () => {
    phone.contact = { company: 'Pharmacie' };
    expect(await device.pickContact()).toEqual({ outcome: 'picked', name: 'Pharmacie', numbers: [] });
  });

  test('the picker can be cancelled', async () => {
    expect(await device.pickContact()).toEqual({ outcome: 'cancelled' });
  });

  test('Android can deny the permission, and iOS is never asked', async () => {
    phone.answers.contacts = 'denied';
    phone.contact = { name: 'Awa' };
    expect((await device.pickContact()).outcome).toBe(isIos ? 'picked' : 'denied');
    expect(phone.asked).toEqual(isIos ? [] : ['contacts']);
  });
});

describe('camera', () => {
  test.each(['granted', 'denied'])('asks only when told to, and reports %s', async (answer) => {
    phone.answers.camera = answer;
    expect(await camera.permission(false)).toBe('denied');
    expect(await camera.permission(true)).toBe(answer);
    expect(await camera.permission(false)).toBe(answer);
    expect(phone.asked).toEqual(['camera']);
  });

  test('the viewfinder reports the whole code to its latest listener, and a failure to start', () => {
    const [stale, onCode, onError] = [jest.fn(), jest.fn(), jest.fn()];
    render(<camera.Viewfinder torch={false} onCode={stale} onError={onError} />);
    const { onBarcodeScanned } = screen.root.props;
    screen.rerender(<camera.Viewfinder torch onCode={onCode} onError={onError} />);
    onBarcodeScanned(isIos ? { data: '000201' } : { data: '0002', raw: '000201' });
    fireEvent(screen.root, 'mountError');
    expect(onCode.mock.calls).toEqual([['000201']]);
    expect(stale).not.toHaveBeenCalled();
    expect(onError).toHaveBeenCalledTimes(1);
    expect(screen.root.props.enableTorch).toBe(true);
  });

  test.each([
    [
      [{ data: 'a link' }, { data: '' }, { data: '0002', raw: '000201' }],
      ['a link', '000201'],
    ],
    [new Error('Could not get the image'), []],
    [undefined, null],
  ])('a picture of %p gives %p, with no permission', async (picture, codes) => {
    phone.picture = picture;
    const picked = await camera.pickPicture();
    expect(picked && (await camera.readPicture(picked.uri))).toEqual(codes);
    expect(phone.asked).toEqual([]);
  });
});

describe('documents', () => {
  const png = btoa('a card');

  test('saves a picture and leaves no file', async () => {
    expect(await documents.savePng('qr.png', png)).toBe('saved');
    expect(phone.gallery).toEqual([{ name: 'qr.png', content: 'a card' }]);
    expect(cachedFiles()).toEqual([]);
  });

  test('a denied gallery gets nothing', async () => {
    phone.answers.gallery = 'denied';
    expect(await documents.savePng('qr.png', png)).toBe('denied');
    expect([...phone.gallery, ...cachedFiles()]).toEqual([]);
  });

  test('shares files under their names, and Android keeps them until the other app has had time to read', async () => {
    await documents.sharePng('qr.png', png, 'My QR');
    await documents.sharePdf('receipt.pdf', '<p>1</p>', 'Receipt');
    await documents.sharePdf('receipt.pdf', '<p>2</p>', 'Receipt');
    expect(phone.shared).toEqual([
      { name: 'qr.png', content: 'a card', mimeType: 'image/png', dialogTitle: 'My QR' },
      { name: 'receipt.pdf', content: '<p>1</p>', mimeType: 'application/pdf', dialogTitle: 'Receipt' },
      { name: 'receipt.pdf', content: '<p>2</p>', mimeType: 'application/pdf', dialogTitle: 'Receipt' },
    ]);
    await jest.advanceTimersByTimeAsync(60_000);
    expect(cachedFiles()).toHaveLength(isIos ? 0 : 3);
    await jest.advanceTimersByTimeAsync(A_WHILE);
    expect(cachedFiles()).toEqual([]);
  });

  test('a failed save or share rejects and leaves no file', async () => {
    jest.mocked(Asset.create).mockRejectedValueOnce(new Error('No space left'));
    jest.mocked(shareAsync).mockRejectedValueOnce(new Error('Another share is open'));
    await expect(documents.savePng('qr.png', png)).rejects.toThrow('No space left');
    await expect(documents.sharePng('qr.png', png, 'My QR')).rejects.toThrow('Another share');
    await jest.advanceTimersByTimeAsync(A_WHILE);
    expect(cachedFiles()).toEqual([]);
  });

  test('clearing removes an unfinished share and a picked picture', async () => {
    jest.mocked(shareAsync).mockReturnValueOnce(new Promise(() => {}));
    documents.sharePng('qr.png', png, 'My QR');
    phone.picture = [];
    await camera.pickPicture();
    expect(cachedFiles()).toHaveLength(2);
    await documents.clear();
    expect(cachedFiles()).toEqual([]);
  });
});

describe('location', () => {
  const dakar = { latitude: 14.692778, longitude: -17.446667, altitude: 22 };

  test('gives a rounded position, once the user has agreed', async () => {
    phone.coords = dakar;
    expect(await location.coarsePosition()).toBeNull();
    expect(phone.asked).toEqual([]);
    await location.askPermission();
    expect(await location.coarsePosition()).toEqual({ latitude: 14.69, longitude: -17.45 });
  });

  test('denied, it gives null and does not ask again', async () => {
    phone.coords = dakar;
    phone.answers.location = 'denied';
    await location.askPermission();
    await location.askPermission();
    expect(await location.coarsePosition()).toBeNull();
    expect(phone.asked).toEqual(['location']);
  });

  test('with no last position it takes a fresh fix, and shows no dialog for it', async () => {
    phone.fix = dakar;
    await location.askPermission();
    expect(await location.coarsePosition()).toEqual({ latitude: 14.69, longitude: -17.45 });
    expect(getCurrentPositionAsync).toHaveBeenLastCalledWith({ accuracy: 2, mayShowUserSettingsDialog: false });
  });

  test('a user who refused can allow it later, and the slow first fix is waited for', async () => {
    phone.answers.location = 'denied';
    await location.askPermission();
    expect(await location.allow()).toBe(false);
    expect(phone.asked).toEqual(['location', 'location']);

    phone.answers.location = 'granted';
    phone.fix = new Promise((resolve) => setTimeout(resolve, 5000, dakar));
    const allowed = location.allow();
    await jest.advanceTimersByTimeAsync(5000);
    expect(await allowed).toBe(true);
    expect(await location.coarsePosition()).toEqual({ latitude: 14.69, longitude: -17.45 });
  });

  test('once the system no longer asks, allowing it opens the settings', async () => {
    const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
    Object.assign(phone, { asked: ['location'], answers: { location: 'denied' }, canAskAgain: false });
    expect(await location.allow()).toBe(false);
    expect(openSettings).toHaveBeenCalled();
    expect(phone.asked).toEqual(['location']);
  });

  test.each([
    ['unknown', null],
    ['slow', new Promise(() => {})],
  ])('a position that is %s gives null within a second', async (_, coords) => {
    phone.coords = coords;
    await location.askPermission();
    const position = location.coarsePosition();
    await jest.advanceTimersByTimeAsync(1000);
    expect(await position).toBeNull();
  });
});

test('connectivity is reported at once and at each change, with no request to anyone', async () => {
  const request = jest.spyOn(globalThis, 'fetch').mockRejectedValue(new Error('No request is expected'));
  const reports = [];
  const stop = device.onConnectivity((connected) => reports.push(connected));
  await jest.advanceTimersByTimeAsync(A_WHILE);
  [true, false, false, null].forEach(setConnected);
  stop();
  setConnected(false);
  expect(reports).toEqual([true, false, true]);
  expect(request).not.toHaveBeenCalled();
});

describe('date picker', () => {
  const i18n = createI18n(['pt']);
  const Surroundings = ({ children }) => (
    <I18nextProvider i18n={i18n}>
      <Overlays>{children}</Overlays>
    </I18nextProvider>
  );

  function open(value) {
    const dialog = jest.mocked(DateTimePickerAndroid.open).mockClear();
    const dismiss = jest.mocked(DateTimePickerAndroid.dismiss).mockClear();
    const answers = [];
    const picker = () => (
      <DatePicker
        value={value}
        minimum="2027-01-08"
        maximum="2027-12-31"
        locale="pt-PT"
        labels={{ title: 'Data', confirm: 'Confirmar', cancel: 'Cancelar' }}
        onPick={(day) => answers.push(day)}
        onCancel={() => answers.push('cancelled')}
      />
    );
    render(picker(), { wrapper: Surroundings });
    screen.rerender(picker());
    expect(dialog).toHaveBeenCalledTimes(isIos ? 0 : 1);

    const calendar = () => (isIos ? screen.UNSAFE_getByType(DateTimePicker).props : dialog.mock.calls[0][0]);
    return {
      answers,
      calendar,
      dismiss,
      confirm(date = calendar().value) {
        act(() => calendar().onValueChange({}, date));
        if (isIos) fireEvent.press(screen.getByText('Confirmar'));
      },
      cancel: () => (isIos ? fireEvent.press(screen.getByText('Cancelar')) : calendar().onDismiss()),
    };
  }

  test.each([0, 23])("gives the phone's own day, at %i o'clock too", (hour) => {
    const picker = open('2027-01-10');
    picker.confirm(new Date(2027, 0, 31, hour, 30));
    expect(picker.answers).toEqual(['2027-01-31']);
  });

  test('opens within its bounds, which include both of their days', () => {
    const picker = open('2026-12-25');
    expect(picker.calendar()).toMatchObject({
      minimumDate: new Date(2027, 0, 8),
      maximumDate: new Date(2027, 11, 31, 23, 59, 59),
    });
    picker.confirm();
    expect(picker.answers).toEqual(['2027-01-08']);
  });

  test('can be cancelled, and closes when it is unmounted', () => {
    const picker = open('2027-01-10');
    picker.cancel();
    screen.unmount();
    expect(picker.answers).toEqual(['cancelled']);
    expect(picker.dismiss).toHaveBeenCalledTimes(isIos ? 0 : 1);
  });
});
