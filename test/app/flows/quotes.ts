import { waitFor } from '@testing-library/react-native';
import { newCustomer, newParties, newTradesperson } from '../../support/people';
import { enquiryTo, quoteOf, THREE_DAYS } from '../../support/quotes';
import { chooseRueExemple, press, see, type } from '../controls';
import { openApp } from '../phone';
import { server } from '../server';

test('a customer asks two people, and accepts the quote that comes', async () => {
  const [customer, stone] = await newParties(server, { displayName: 'Stone & Son' });
  await newTradesperson(server, { displayName: 'Wharfe Build' });
  openApp(customer, `/tradesperson/${stone.id}`);
  await press('Ask for a quote');
  await press(/^Job address/);
  await chooseRueExemple();
  await press('Also ask someone else');
  await press(/Wharfe Build/, 'checkbox');
  await press('Continue · 2 chosen');
  await type('Describe the job', 'The bathroom needs new pipes.');
  await press('Send to 2 people');
  await see('No quote yet');

  const [job] = (await stone.get('/jobs')).items;
  await stone.post(`/jobs/${job.id}/quotes`, quoteOf(2850, { visits: THREE_DAYS }));
  await press(/Stone & Son/, 'tab');
  await press(/^Accept and book 3 days/);
  await press('Yes, accept');
  await see(/€2,850 agreed/);
  expect((await stone.get(`/jobs/${job.id}`)).bookings).toHaveLength(3);
});

test('a tradesperson quotes with the comma of a French keypad', async () => {
  const plumber = await newTradesperson(server);
  const { jobs } = await (await newCustomer(server)).post('/enquiries', enquiryTo([plumber]));
  openApp(plumber, `/job/${jobs[0].id}`);
  await press('Send a quote');
  await type('Price in EUR', '3100,50');
  await press('Send quote · €3,100.50');
  await waitFor(async () =>
    expect((await plumber.get(`/jobs/${jobs[0].id}`)).quotes).toMatchObject([{ total: 3100.5 }]),
  );
});
