import { once } from 'node:events';
import { createServer } from 'node:http';
import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { phoneMaps } from '../../../app/src/device/phone/maps';
import { TextProvider } from '../../../app/src/text/text-provider';
import { see } from '../controls';
import { linking } from '../native/system-screens';

let origin: string;
let hangsOn: string | undefined;

// Like OpenFreeMap's, the style leaves its main source's credit to a TileJSON file.
const files = () => ({
  '/style': {
    sources: {
      streets: { type: 'vector', url: `${origin}/planet` },
      relief: {
        type: 'raster',
        url: 'pmtiles://relief',
        attribution: '<a href="tel:1">Hills &amp; Dales</a>',
      },
    },
  },
  '/planet': {
    tiles: [`${origin}/tiles/{z}/{x}/{y}`],
    attribution: '&copy; <a href="https://streets.example/copyright" target="_blank">Street Makers</a>',
  },
});
const mapServer = createServer(({ url }, response) => {
  if (url === hangsOn) return mapServer.emit('hang');
  response.writeHead(url in files() ? 200 : 404, { connection: 'close' }).end(JSON.stringify(files()[url]));
});

beforeAll(async () => {
  await once(mapServer.listen(0, '127.0.0.1'), 'listening');
  origin = `http://127.0.0.1:${mapServer.address().port}`;
});
afterEach(() => void (hangsOn = undefined));
afterAll(() => mapServer.close().closeAllConnections());

function showMap(path = '/style') {
  const onFail = jest.fn();
  render(
    <TextProvider locale={{ languageTags: ['en-GB'] }}>
      <phoneMaps.MapView
        styleUrl={origin + path}
        camera={{ lat: 48, lon: 2, zoom: 9 }}
        markers={[]}
        onFail={onFail}
      />
    </TextProvider>,
  );
  return onFail;
}

test('the credit of each source shows without a tap, with its links to the web', async () => {
  showMap();
  await see('© Street Makers | Hills & Dales');
  fireEvent.press(screen.getByRole('link'));
  expect(linking.openURL).toHaveBeenCalledWith('https://streets.example/copyright');
});

test.each(['/style', '/planet', '/tiles/0/0/0'])(
  'the map fails when its server hangs on %s',
  async (path) => {
    jest.useFakeTimers({ doNotFake: ['nextTick'] });
    hangsOn = path;
    const onFail = showMap();
    await once(mapServer, 'hang');
    jest.advanceTimersByTime(14_000);
    expect(onFail).not.toHaveBeenCalled();
    jest.advanceTimersByTime(1_000);
    expect(onFail).toHaveBeenCalledTimes(1);
  },
);

test('the map fails when its style is missing', async () => {
  const onFail = showMap('/gone');
  await waitFor(() => expect(onFail).toHaveBeenCalled());
});
