import { truncateSync } from 'node:fs';

import { TEST_TOWNS } from '../../dev/test-towns';
import { setUpServer, writeTempFile } from '../../test/server/set-up';
import { formatImportResult, importStations } from './import-stations';
import { readStationCsv } from './station-csv';

const CLEAN_CSV = `name,brand,lat,lng,address
Hoëveld Motors,Engen,-26.2,28.05,"1 Main Road, Selby"
Kloof Corner,,-33.93,18.41,
`;
const SEMICOLON_CSV = `name;brand;lat;lng;address
Hoëveld Motors;Engen;-26,2;28,05;1 Main Road, Selby
Kloof Corner;;-33,93;18,41;
`;
const CLEAN_STATIONS = [
  {
    name: 'Hoëveld Motors',
    brand: 'Engen',
    lat: -26.2,
    lng: 28.05,
    town: 'Johannesburg',
    address: '1 Main Road, Selby',
  },
  { name: 'Kloof Corner', brand: null, lat: -33.93, lng: 18.41, town: 'Cape Town', address: null },
];

let client, clock, database;
beforeEach(async () => {
  ({ client, clock, database } = await setUpServer());
});

async function importCsv(content) {
  const rows = readStationCsv(writeTempFile('stations.csv', content));
  return importStations({ database, clock, towns: TEST_TOWNS }, rows);
}

async function listStations() {
  const { listings } = await client.getAllListings();
  return listings.map(({ station }) => station).sort((a, b) => a.name.localeCompare(b.name));
}

test.each([
  ['a clean file', CLEAN_CSV],
  ['a byte-order mark and CRLF', `\uFEFF${CLEAN_CSV.replaceAll('\n', '\r\n')}`],
  ['CR line ends', CLEAN_CSV.replaceAll('\n', '\r')],
  ['mixed line ends', CLEAN_CSV.replace('\n', '\r\n')],
  ['empty rows', CLEAN_CSV.replaceAll('\n', '\n\n,,,,\n')],
  ['a title above the header', `Stations; January 2027\n\n${CLEAN_CSV}`],
  ['a title with quotes', `The "best" stations\n${CLEAN_CSV}`],
  ['spaces around quoted fields', CLEAN_CSV.replace(',"1', ', "1').replace('Selby"', 'Selby" ')],
  ['semicolons and decimal commas', SEMICOLON_CSV],
  ['semicolons and quoted fields', SEMICOLON_CSV.replace(/[^;\n]+/g, '"$&"')],
  ['tabs', SEMICOLON_CSV.replaceAll(';', '\t')],
  ['tabs and quoted fields', SEMICOLON_CSV.replace(/[^;\n]+/g, '"$&"').replaceAll(';', '\t')],
  ['other headings', CLEAN_CSV.replace('brand,lat,lng', 'Fuel Brand, LATITUDE ,Longitude')],
  [
    'reordered and extra columns',
    'lon,city,address,lat,brand,name\n28.05,X,"1 Main Road, Selby",-26.2,Engen,Hoëveld Motors\n18.41,X,,-33.93,,Kloof Corner',
  ],
])('reads the same stations from %s', async (_label, content) => {
  expect(await importCsv(content)).toEqual({ importedCount: 2, skippedRows: [] });
  expect(await listStations()).toMatchObject(CLEAN_STATIONS);
});

test.each([
  ['Unknown Station,Engen,Address not available', { name: 'Engen', brand: 'Engen', address: null }],
  ['UNKNOWN,Unknown,', { name: 'Filling station', brand: null, address: null }],
  ['Shell,Shell,SHELL', { name: 'Shell', brand: 'Shell', address: null }],
  ['"Acacia\n\u202EMotors",,', { name: 'Acacia Motors' }],
])('cleans the name, brand and address %j', async (fields, expectedStation) => {
  await importCsv(`name,brand,address,lat,lng\n${fields},-26.2,28.05`);
  expect(await listStations()).toMatchObject([expectedStation]);
});

test('requires only the coordinates', async () => {
  await importCsv('lat,lng\n-26.2,28.05');
  expect(await listStations()).toMatchObject([{ name: 'Filling station' }]);
});

test('adds nothing on a second run', async () => {
  await importCsv(CLEAN_CSV);
  expect((await importCsv(CLEAN_CSV)).importedCount).toBe(0);
});

test('recognizes an OpenStreetMap station that was renamed and moved', async () => {
  const header = '@type\t@id\t@lat\t@lon\tname\n';
  await importCsv(`${header}node\t1\t-26.2\t28.05\tShell`);
  await importCsv(`${header}node\t1\t-26.3\t28.05\tSasol\nway\t1\t-26.4\t28.05\tPuma`);
  expect(await listStations()).toMatchObject([{ name: 'Puma' }, { name: 'Shell' }]);
});

test('lists each skipped row with its line and reason, and then the counts', async () => {
  const lines = [
    'name,lat,lng',
    'Engen,-26.2,28.05',
    '',
    'ENGEN,-26.2001,28.05',
    'Maseru,-29.31,27.48',
    'Shell,,28.05',
    'X,-26.3,28.05',
    'Sasol,-26,4,28,05',
  ];
  expect(formatImportResult(await importCsv(lines.join('\r\n'))).split('\n')).toEqual([
    'line 4: duplicate (Engen is already listed here)',
    'line 5: outside South Africa (lat -29.31, lng 27.48)',
    'line 6: invalid (lat: expected a number)',
    'line 7: invalid (name: Enter a name of 2 to 80 characters)',
    'line 8: invalid (more fields than the header; quote values that contain the delimiter)',
    'Imported 1, skipped 5 (1 duplicate, 1 outside South Africa, 3 invalid)',
  ]);
});

test('counts a quoted CRLF as one line', async () => {
  const { skippedRows } = await importCsv(
    'name,lat,lng\r\n"Acacia\r\nMotors",-26.2,28.05\r\nShell,0,0',
  );
  expect(skippedRows).toMatchObject([{ lineNumber: 4 }]);
});

test('keeps the columns of a tab-separated row whose first field is empty', async () => {
  await importCsv('name\tlat\tlng\n\t-26.2\t28.05');
  expect(await listStations()).toMatchObject([{ name: 'Filling station', lat: -26.2 }]);
});

test.each([
  ['an empty file', '', 'no header row'],
  ['a missing coordinate column', 'name,lat\nEngen,-26.2', 'a longitude column'],
  ['two latitude columns', 'lat,latitude,lng\n-26.2,-27,28', 'more than one column for lat'],
  ['Windows-1252 text', Buffer.from(CLEAN_CSV, 'latin1'), 'is not valid UTF-8'],
  ['UTF-16 text', Buffer.from(`\uFEFF${CLEAN_CSV}`, 'utf16le'), 'is not valid UTF-8'],
  ['an unclosed quote', `${CLEAN_CSV}"Engen,,-26.3,28.05,`, /Quote Not Closed.*line 4/],
])('refuses %s, naming the cause', async (_label, content, expectedMessage) => {
  await expect(importCsv(content)).rejects.toThrow(expectedMessage);
});

test('refuses a file over 20 MB', () => {
  const file = writeTempFile('stations.csv', CLEAN_CSV);
  truncateSync(file, 20_000_001);
  expect(() => readStationCsv(file)).toThrow('the limit is 20 MB');
});
