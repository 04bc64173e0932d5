import { newInvoicedJob } from '../../support/invoices';
import { newBooking, newParties } from '../../support/people';
import { press, see, type } from '../controls';
import { openApp } from '../phone';
import { server } from '../server';

const NOTE = 'The stopcock is behind the fridge.';

test('Complete leads to the work record', async () => {
  const [customer, plumber] = await newParties(server);
  const { id, jobId } = await newBooking(customer, plumber, { status: 'in_progress' });
  openApp(plumber, `/booking/${id}`);
  await press('Complete');
  await press('Mark as completed');
  await press(/^Add a note or photos/);
  await type('Note of the work', NOTE);
  await press('3 months', 'radio');
  await press('Save');
  await see(/^Due again in April/);
  expect((await customer.get(`/jobs/${jobId}/work-record`)).note).toBe(NOTE);
});

test('the logbook shows what was done and what is due, and leads to raising a problem', async () => {
  const { customer, pro, jobId } = await newInvoicedJob(server);
  await pro.put(`/jobs/${jobId}/work-record`, { note: NOTE, dueAgainMonths: 1 });
  openApp(customer, '/bookings');
  await press('History', 'tab');
  await see(/is due in February/);
  await press(NOTE);

  await press('More options');
  await press('Raise a problem');
  await type('What is wrong?', 'The joint drips again.');
  await press('Send');
  await see('Problem raised');
  expect((await pro.get('/problems')).items).toHaveLength(1);
});
