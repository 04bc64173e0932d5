// Comes first, since it sets up the mocks that the router needs.
import 'expo-router/testing-library';
import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { createEventInCalendarAsync } from 'expo-calendar/legacy';
import { presentContactPickerAsync, requestPermissionsAsync } from 'expo-contacts/legacy';
import { router } from 'expo-router';
import { shareAsync } from 'expo-sharing';
import { sendSMSAsync } from 'expo-sms';
import { Linking, Modal, Platform, ScrollView, Share } from 'react-native';
import { openCamera, openPicker } from 'react-native-image-crop-picker';
import { FullWindowOverlay } from 'react-native-screens';
import { phoneCalendar } from '../../app/src/device/phone/calendar';
import { phoneComposeText } from '../../app/src/device/phone/compose-text';
import { pickPhoneContact } from '../../app/src/device/phone/contacts';
import { phoneFiles } from '../../app/src/device/phone/files';
import { phonePhotos } from '../../app/src/device/phone/photos';
import { phoneShare } from '../../app/src/device/phone/share';
import { showToast } from '../../app/src/ui/toast';
import { newBooking, newCustomer, newOwnJob, newParties, newTradesperson } from '../support/people';
import { press, see, type } from './controls';
import { newPhone } from './phone';
import { useServer } from './use-server';
import { sizeOnPhone } from './yoga';

jest.mock('react-native-image-crop-picker', () => ({ openCamera: jest.fn(), openPicker: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-sms', () => ({ sendSMSAsync: jest.fn() }));
jest.mock('expo-calendar/legacy', () => ({ createEventInCalendarAsync: jest.fn() }));
jest.mock('expo-contacts/legacy', () => ({
  presentContactPickerAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
}));

const server = useServer();

async function openApp(person, path = '/', adapters = (_device) => ({})) {
  const phone = newPhone(server.url);
  phone.keepSignedIn(person);
  phone.startApp(adapters(phone.device));
  await screen.findAllByRole('tab');
  act(() => router.navigate(path));
  return phone;
}

async function beginQualification() {
  await openApp(await newTradesperson(server), '/pro/qualifications', () => ({ photos: phonePhotos }));
  await press('Add a qualification');
  await type('Name', 'Gas safe');
}

function closest(element, matches: (element: any) => unknown) {
  return !element || matches(element) ? element : closest(element.parent, matches);
}

const measure = (element, height: number) =>
  fireEvent(element, 'layout', { nativeEvent: { layout: { height } } });

describe('under Yoga', () => {
  test('the List/Map switch is only as wide as its labels', async () => {
    await openApp(await newCustomer(server));
    expect((await sizeOnPhone(await screen.findByLabelText('View'))).width).toBeLessThan(110);
  });

  test('a gap in the week is only as tall as its words, and takes a job', async () => {
    const plumber = await newTradesperson(server);
    await plumber.post('/me/clients', { name: 'Mrs Patel' });
    await openApp(plumber, '/bookings');
    expect((await sizeOnPhone(await screen.findByRole('button', { name: /^Free/ }))).height).toBe(44);
    for (const name of [/^Free/, 'Add a job', /^Mrs Patel/, /^Fix a leak/, /^Add for today/])
      await press(name);
    await see('Your own client');
  });

  test('a day of the month is round', async () => {
    const [customer, plumber] = await newParties(server);
    await openApp(customer, `/book/${plumber.id}`);
    const day = await screen.findByRole('button', { name: /Monday,? 11 January/ });
    const disc = closest(within(day).getByText('11'), ({ type }) => type === 'View');
    expect(await sizeOnPhone(disc)).toEqual({ width: 44, height: 44 });
  });
});

describe('an open sheet', () => {
  // A sheet is drawn outside its screen, so only what is inside its own window can hide it.
  const windows = () => screen.UNSAFE_queryAllByType(Platform.OS === 'ios' ? FullWindowOverlay : Modal);
  function showsSheet() {
    const field = screen.queryByDisplayValue('Gas safe', { includeHiddenElements: true });
    return windows().includes(
      closest(field, (view) => view.props['aria-hidden'] || windows().includes(view)),
    );
  }

  test('waits behind the next screen, and keeps what was typed', async () => {
    await beginQualification();
    act(() => router.push('/account/password'));
    await see('New password');
    expect(showsSheet()).toBe(false);
    act(() => router.back());
    expect(showsSheet()).toBe(true);
  });

  test('steps aside on iOS for the camera, the picker, the share sheet and the calendar', async () => {
    await beginQualification();
    for (const [systemScreen, open] of [
      [openCamera, () => phonePhotos.pick('camera', 1, '')],
      [openPicker, () => phonePhotos.pick('library', 3, '')],
      [shareAsync, () => phoneFiles.offer({ name: 'a.txt', mediaType: 'text/plain', content: 'a' })],
      [createEventInCalendarAsync, () => phoneCalendar.offer({ title: 'Fix a leak' })],
    ]) {
      let cancel;
      systemScreen.mockReturnValueOnce(new Promise((_resolve, reject) => (cancel = reject)));
      open().catch(() => {});
      await waitFor(() => expect(systemScreen).toHaveBeenCalled());
      await waitFor(() => expect(showsSheet()).toBe(Platform.OS === 'android'));
      cancel({ code: 'E_PICKER_CANCELLED' });
      await waitFor(() => expect(showsSheet()).toBe(true));
    }
  });

  test('shows a toast above itself, and leaves it behind when it closes', async () => {
    await openApp(await newTradesperson(server), '/pro/qualifications');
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
    await openApp(await newCustomer(server), '/account/profile');
    await type('Name', 'Camille Martin');
    act(() => router.push('/account/password'));
    await see('New password');
    act(() => router.dismissTo('/'));
    const question = screen.getByText('Discard your changes?', { includeHiddenElements: true });
    expect(closest(question, (view) => view.props['aria-hidden'] || view === windows()[0])).toBe(
      windows()[0],
    );
  });
});

describe('the keyboard controller', () => {
  test.each([
    ['form', async () => openApp(await newCustomer(server), '/account/profile')],
    ['sheet', beginQualification],
  ])('lifts a %s’s button, and keeps its field above that', async (_kind, open) => {
    await open();
    const field = await screen.findByLabelText('Name');
    const footer = closest(screen.getByRole('button', { name: 'Save' }), ({ props }) => props.offset);
    measure(footer, 130);
    expect(closest(field, ({ type }) => type === ScrollView).props.bottomOffset).toBe(170);
  });

  test('shrinks the conversation, and allows for the Offline bar above it', async () => {
    const [customer, plumber] = await newParties(server);
    const phone = await openApp(customer, `/messages/${(await newBooking(customer, plumber)).jobId}`);
    const send = await screen.findByLabelText('Send');
    const frame = () => closest(send, ({ props }) => props.behavior).props;
    expect(frame()).toMatchObject({ enabled: true, behavior: 'padding', keyboardVerticalOffset: 0 });
    phone.setOnline(false);
    measure((await see('Offline'))[0], 90);
    expect(frame().keyboardVerticalOffset).toBe(90);
  });
});

test('the picker waits in French, and a refused permission leads to the settings', async () => {
  const { device } = await openApp(await newCustomer(server), '/account/profile', ({ locale }) => ({
    photos: phonePhotos,
    locale: { ...locale, languageTags: ['fr-FR'] },
  }));
  openPicker.mockRejectedValueOnce({ code: 'E_NO_LIBRARY_PERMISSION' });
  await press('Ajouter une photo de profil');
  await press('Choisir parmi vos photos');
  await press('Réglages');
  expect(openPicker.mock.lastCall).toMatchObject([{ loadingLabelText: 'Préparation…' }]);
  expect(device.openSettings).toHaveBeenCalledTimes(1);
});

test('refused alerts and a refused location lead to the settings', async () => {
  const { device } = await openApp(await newCustomer(server), '/inbox', ({ alerts, location }) => ({
    alerts: { ...alerts, permission: async () => 'refused' },
    location: { ...location, locate: async () => 'denied' },
  }));
  await press('Open Settings');
  await press('Account', 'tab');
  await see('Sign out');
  await press('Open Settings');
  await press('Search', 'tab');
  await press('Choose a location');
  await press('Use my location');
  await press('Open Settings');
  expect(device.openSettings).toHaveBeenCalledTimes(3);
});

test('cancelling an own job hands the system’s composer a text for its client', async () => {
  const pro = await newTradesperson(server);
  const { bookings } = await newOwnJob(pro);
  await openApp(pro, `/booking/${bookings[0].id}`, () => ({ composeText: phoneComposeText }));
  await press('More options');
  await press(/^Cancel/);
  await press('Yes, cancel it');
  await see(/is cancelled\. Follow the job here: http/);
  await press('Text Mrs Patel');
  expect(sendSMSAsync).toHaveBeenCalledWith('+33639980042', expect.stringContaining('10:00 is cancelled.'));
});

describe('started by a link', () => {
  function startBy(url: string) {
    if (Platform.OS === 'ios')
      jest.spyOn(jest.requireMock('expo-linking'), 'getLinkingURL').mockReturnValueOnce(url);
    else jest.spyOn(Linking, 'getInitialURL').mockResolvedValueOnce(url);
    newPhone(server.url).startApp({ share: phoneShare });
  }

  test('a public page opens as the profile, which the share sheet passes on', async () => {
    const { pageUrl } = await (await newTradesperson(server)).get('/me/profile');
    const sheet = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
    startBy(pageUrl);
    await see('Leaks, boilers and bathrooms.');
    await press('Share');
    expect(sheet).toHaveBeenCalledWith({ message: pageUrl });
  });

  test('a time on that page opens the calendar with it chosen', async () => {
    const { id, serviceId } = await newTradesperson(server);
    startBy(`${server.url}/app/book/${id}?serviceId=${serviceId}&start=2027-01-11T09%3A00%3A00.000Z`);
    await see(/11 Jan.*10:00/);
  });
});

test('a contact becomes a client, and only Android asks for the permission', async () => {
  const plumber = await newTradesperson(server);
  requestPermissionsAsync.mockResolvedValueOnce({ granted: false }).mockResolvedValue({ granted: true });
  presentContactPickerAsync.mockResolvedValue({
    name: 'Ann Cole',
    phoneNumbers: [{ number: '01 99 00 00 01' }, { number: '06 39 98 00 01' }],
    addresses: [{ street: 'Bât. B\n12 Rue Exemple', city: 'Paris', postalCode: '75004' }],
  });
  await openApp(plumber, '/pro/clients', () => ({ pickContact: pickPhoneContact }));
  await press('New client');
  if (Platform.OS === 'android') {
    await press('Choose from contacts');
    await see(/Allow access to your contacts/);
  }
  await press('Choose from contacts');
  await press('06 39 98 00 01', 'radio');
  await press('Add client');
  await see('Your own client');
  expect((await plumber.get('/me/clients')).items).toMatchObject([
    { name: 'Ann Cole', phone: '+33639980001', addressLine: 'Bât. B, 12 Rue Exemple, 75004 Paris' },
  ]);
  expect(requestPermissionsAsync).toHaveBeenCalledTimes(Platform.OS === 'android' ? 2 : 0);
});
