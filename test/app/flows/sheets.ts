import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { router } from 'expo-router';
import { Modal, ScrollView } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';
import { phoneCalendar } from '../../../app/src/device/phone/calendar';
import { phoneComposeText } from '../../../app/src/device/phone/compose-text';
import { pickPhoneContact } from '../../../app/src/device/phone/contacts';
import { phoneFiles } from '../../../app/src/device/phone/files';
import { phonePhotos } from '../../../app/src/device/phone/photos';
import { phoneShare } from '../../../app/src/device/phone/share';
import { showToast } from '../../../app/src/ui/toast';
import { newBooking, newCustomer, newParties, newTradesperson } from '../../support/people';
import { closest, press, see, type } from '../controls';
import { setOnline } from '../native/network';
import { isIos, nativeError } from '../native/stand-in';
import * as system from '../native/system-screens';
import { openApp } from '../phone';
import { server } from '../server';

const EVEN_HIDDEN = { includeHiddenElements: true };

async function beginQualification() {
  openApp(await newTradesperson(server), '/pro/qualifications');
  await press('Add a qualification');
  await type('Name', 'Gas safe');
}

const windows = () => screen.UNSAFE_queryAllByType(isIos ? FullWindowOverlay : Modal);

/** A sheet is drawn outside its screen, so only what is inside its own window can hide it. */
function isShownInSheet(element) {
  const all = windows();
  return all.includes(closest(element, (view) => view.props['aria-hidden'] || all.includes(view)));
}
const showsSheet = () => isShownInSheet(screen.queryByDisplayValue('Gas safe', EVEN_HIDDEN));

describe('an open sheet', () => {
  test('waits behind the next screen, and keeps what was typed', async () => {
    await beginQualification();
    act(() => router.push('/account/password'));
    await see('New password');
    expect(showsSheet()).toBe(false);
    act(() => router.back());
    expect(showsSheet()).toBe(true);
  });

  test('steps aside on iOS for each of the system’s screens', async () => {
    await beginQualification();
    for (const [systemScreen, open] of [
      [system.photoPicker.openCamera, () => phonePhotos.pick('camera', 1, '')],
      [system.photoPicker.openPicker, () => phonePhotos.pick('library', 3, '')],
      [system.documentPicker.getDocumentAsync, () => phoneFiles.pick({ maxBytes: 1 })],
      [system.fileSharing.shareAsync, () => phoneFiles.offer({ name: 'a.txt', content: 'a' })],
      [system.calendar.createEventInCalendarAsync, () => phoneCalendar.offer({ title: 'Fix a leak' })],
      [system.contacts.presentContactPickerAsync, pickPhoneContact],
      [system.texts.sendSMSAsync, () => phoneComposeText('0639980042', 'Hello')],
    ]) {
      let fail;
      systemScreen.mockReturnValueOnce(new Promise((_resolve, reject) => (fail = reject)));
      await act(async () => void open().catch(() => {}));
      expect(systemScreen).toHaveBeenCalled();
      expect(showsSheet()).toBe(!isIos);
      await act(async () => fail(nativeError('E_FAILED')));
      expect(showsSheet()).toBe(true);
    }
  });

  test('returns at a later touch if the share sheet never says that it has closed', async () => {
    await beginQualification();
    const touchScreen = () => fireEvent(screen.getAllByText('Qualifications', EVEN_HIDDEN)[0], 'touchStart');
    system.shareSheet.show.mockReturnValueOnce(new Promise(() => {}));
    jest.useFakeTimers({ now: Date.now(), doNotFake: ['nextTick', 'setImmediate'] });
    await act(async () => void phoneShare({ text: 'Hello' }));
    touchScreen();
    expect(showsSheet()).toBe(!isIos);
    await jest.advanceTimersByTimeAsync(2000);
    touchScreen();
    expect(showsSheet()).toBe(true);
  });

  test('shows a toast above itself, and leaves it behind when it closes', async () => {
    openApp(await newTradesperson(server), '/pro/qualifications');
    await press('Add a qualification');
    const close = await screen.findByLabelText('Close');
    const now = jest.spyOn(Date, 'now').mockReturnValue(Date.now());
    act(() => showToast('error', 'The server is busy.'));
    expect(within(windows()[0]).getByText('The server is busy.')).toBeTruthy();
    fireEvent.press(close);
    now.mockRestore();
    expect(windows()).toHaveLength(0);
    expect(screen.getByText('The server is busy.')).toBeTruthy();
  });

  test('asks about unsaved text even from behind another screen', async () => {
    openApp(await newCustomer(server), '/account');
    await see('Sign out');
    act(() => router.push('/account/profile'));
    await type('Name', 'Camille Martin');
    act(() => router.push('/account/password'));
    await see('New password');
    act(() => router.dismissTo('/account'));
    expect(isShownInSheet(screen.getByText('Discard your changes?', EVEN_HIDDEN))).toBe(true);
  });
});

describe('the keyboard controller', () => {
  const measure = (element, height: number) =>
    fireEvent(element, 'layout', { nativeEvent: { layout: { height } } });

  test.each([
    ['form', async () => openApp(await newCustomer(server), '/account/profile')],
    ['sheet', beginQualification],
  ])('lifts a %s’s button, and keeps its field above that', async (_kind, open) => {
    await open();
    const field = await screen.findByLabelText('Name');
    const footer = closest(screen.getByRole('button', { name: 'Save' }), ({ props }) => props.offset);
    measure(footer, 130);
    expect(closest(field, (view) => view.type === ScrollView).props.bottomOffset).toBe(170);
  });

  test('shrinks the conversation, and allows for the Offline bar above it', async () => {
    const [customer, plumber] = await newParties(server);
    openApp(customer, `/messages/${(await newBooking(customer, plumber)).jobId}`);
    const send = await screen.findByLabelText('Send');
    const frame = () => closest(send, ({ props }) => props.behavior).props;
    expect(frame()).toMatchObject({ enabled: true, behavior: 'padding', keyboardVerticalOffset: 0 });
    setOnline(false);
    measure(await see('Offline'), 90);
    await waitFor(() => expect(frame().keyboardVerticalOffset).toBe(90));
  });
});
