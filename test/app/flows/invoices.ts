import { waitFor } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import { IBAN, newInvoicedJob, saveBusiness } from '../../support/invoices';
import { newBooking, newParties, PASSWORD } from '../../support/people';
import { press, see, type } from '../controls';
import { clipboard, fileSharing, linking } from '../native/system-screens';
import { openApp } from '../phone';
import { server } from '../server';

test('an invoice is issued, its PDF reaches the share sheet whole, and a payment is recorded', async () => {
  const [customer, plumber] = await newParties(server);
  openApp(plumber, `/booking/${(await newBooking(customer, plumber, { status: 'completed' })).id}`);
  await press('Create invoice');
  await press('Issue invoice · €70');
  await press('PDF');
  await type('Business address', '3 Rue du Modèle, Paris');
  await type('Current password', PASSWORD);
  await press('Save and get the PDF');

  await waitFor(() => expect(fileSharing.shareAsync).toHaveBeenCalled());
  const [uri, options] = fileSharing.shareAsync.mock.lastCall;
  const [{ id }] = (await customer.get('/me/invoices')).items;
  expect([new File(uri).name, options]).toEqual(['INV-1.pdf', { mimeType: 'application/pdf' }]);
  expect((await customer.get(`/invoices/${id}/pdf`)).equals(await new File(uri).bytes())).toBe(true);

  await press('Other amount or day');
  await type('Amount in EUR', '20,50');
  await press('Save');
  await see('Part paid');
  expect((await customer.get(`/invoices/${id}`)).due).toBe(49.5);
});

test('a customer copies the IBAN, opens the payment link, and says that they have paid', async () => {
  const { customer, pro, invoice } = await newInvoicedJob(server);
  await saveBusiness(pro, { paymentUrl: 'https://pay.example.com/marais' });
  openApp(customer, `/invoice/${invoice.id}`);
  await press(/^QR code/);
  await see(/^Scan it with a banking app/);
  await press('Close');
  await press(/IBAN, Copy$/);
  expect(clipboard.setStringAsync).toHaveBeenCalledWith(IBAN, {});
  await press(/^Pay online/, 'link');
  expect(linking.openURL).toHaveBeenCalledWith('https://pay.example.com/marais');
  await press('I have paid');
  await see(/has been told/);
});
