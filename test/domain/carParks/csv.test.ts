import fc from 'fast-check';
import attempt from 'lodash/attempt';

import { parseCarParkCsv } from '@/domain/carParks/csv';
import { buildImportPreview } from '@/domain/carParks/importPreview';
import { Refusal } from '@/domain/refusal';
import { buildSquare } from '@/test/support/priceBuilders';

const HEADER = 'name,address,lat,lng,clearance';
const ROW = 'Café Parking,"1 Kent St, Sydney",-33.865,151.204,2.1';
const EXPECTED_CAR_PARK = {
  name: 'Café Parking',
  address: '1 Kent St, Sydney',
  lat: -33.865,
  lng: 151.204,
  clearanceMetres: 2.1,
  type: null,
  companyName: '',
  accessNotes: '',
  driverNotes: '',
};

const parseFirstRow = (text) => parseCarParkCsv(text).rows[0].carPark;

test.each([
  ['a clean file', `${HEADER}\n${ROW}`],
  ['a byte order mark and CRLF', `\uFEFF${HEADER}\r\n${ROW}\r\n`],
  ['mixed line endings', `Title\r\n${HEADER}\n${ROW}\r`],
  [
    'semicolons with decimal commas',
    'name;address;lat;lng;clearance\nCafé Parking;1 Kent St, Sydney;-33,865;151,204;2,1',
  ],
  ['tabs', 'name\taddress\tlat\tlng\tclearance\nCafé Parking\t1 Kent St, Sydney\t-33.865\t151.204\t2.1'],
  ['other headings', ` NAME ,Street Address,Latitude,Longitude,Clearance (m)\n${ROW}`],
  ['a title above the header', `sep=,\nCar parks; March, 2027\n\n${HEADER}\n${ROW}`],
  ['empty rows', `${HEADER}\n\n,,,,\n${ROW}\n , \n`],
  ['a repeated header', `${HEADER}\n${ROW}\n${HEADER}`],
  ['extra columns', `id,${HEADER},\n7,${ROW},`],
  ['units and a typographic minus', `${HEADER}\nCafé Parking,"1 Kent St, Sydney",−33.865°,151.204°,2.1 m`],
  ['exponents', `${HEADER}\nCafé Parking,"1 Kent St, Sydney",-3.3865E+01,1.51204E+02,2.1`],
])('reads %s', (_description, text) => {
  expect(parseCarParkCsv(text)).toEqual({
    rows: [{ rowNumber: expect.any(Number), carPark: EXPECTED_CAR_PARK }],
    errors: [],
  });
});

test('reads n/a as a blank cell', () => {
  expect(parseFirstRow('name,lat,lng,clearance\nA,-33.8,151.2,N/A').clearanceMetres).toBeNull();
});

test('reads the type in any letter case', () => {
  expect(parseFirstRow('name,lat,lng,type\nA,-33.8,151.2,Workplace').type).toBe('workplace');
});

test.each(['Notes', 'Access notes'])('keeps a column headed %s from customers', (heading) => {
  expect(parseFirstRow(`name,lat,lng,${heading}\nA,-33.8,151.2,Gate 7391#`)).toMatchObject({
    accessNotes: '',
    driverNotes: 'Gate 7391#',
  });
});

test('reads customer notes and driver notes apart', () => {
  expect(
    parseFirstRow('name,lat,lng,Customer notes,Driver notes\nA,-33.8,151.2,Use Kent St,7391#'),
  ).toMatchObject({ accessNotes: 'Use Kent St', driverNotes: '7391#' });
});

test.each([
  [',,-33.8,151.2,', 'Enter the car park’s name.'],
  ['A,,south,151.2,', 'Found “south”. Enter a latitude from -90 to 90.'],
  ['A,,-33.8,,', 'Enter a longitude from -180 to 180.'],
  ['A,,-33.8,151.2,210', 'Found “210”. Enter a clearance from 1 to 10 metres, like 2.1.'],
  ['A,1 Kent St, Sydney,-33.8,151.2,2.1', 'more cells than the header'],
  [`${'A'.repeat(121)},,-33.8,151.2,`, 'Use 120 characters or fewer.'],
])('reports the row %s by its number', (row, expectedMessage) => {
  expect(parseCarParkCsv(`Title\n${HEADER}\n\n${row}\n${ROW}`)).toMatchObject({
    rows: [{ rowNumber: 5 }],
    errors: [{ rowNumber: 4, message: expect.stringContaining(expectedMessage) }],
  });
});

test.each([
  ['an empty file', '', 'Missing: name, lat, lng.'],
  ['a missing column', 'name,lat\nA,-33.8', 'Missing: lng.'],
  ['a header alone', HEADER, 'no car parks'],
  ['a repeated column', 'name,lat,lng,lat\nA,1,2,3', 'Two columns are headed “lat”'],
  ['an unclosed quote', `${HEADER}\n${ROW}\n"A,,-33.8,151.2,`, 'Row 3 has a quotation mark'],
  ['another encoding', Buffer.from(`${HEADER}\n${ROW}`, 'latin1').toString(), 'CSV UTF-8'],
  ['5,001 rows', HEADER + `\n${ROW}`.repeat(5001), 'up to 5,000 rows'],
])('refuses %s with its cause', (_description, text, expectedMessage) => {
  expect(() => parseCarParkCsv(text)).toThrow(expectedMessage);
});

test('accepts 5,000 rows', () => {
  expect(parseCarParkCsv(HEADER + `\n${ROW}\n`.repeat(5000)).rows).toHaveLength(5000);
});

test('any text is either parsed or refused', () => {
  const fragment = fc.oneof(
    fc.constantFrom(',', ';', '"', '\n', '-33.8', ROW),
    fc.string({ unit: 'grapheme' }),
  );
  fc.assert(
    fc.property(fc.constantFrom('', `${HEADER}\n`), fc.array(fragment), (header, fragments) => {
      const result = attempt(parseCarParkCsv, header + fragments.join(''));
      return result instanceof Refusal || result.rows.length + result.errors.length > 0;
    }),
    { seed: 1, numRuns: 500 },
  );
});

describe('buildImportPreview', () => {
  const areas = [{ id: 'sydney', active: true, polygon: JSON.stringify(buildSquare()) }];
  const previewRows = (...rows) =>
    buildImportPreview(parseCarParkCsv(['name,lat,lng', ...rows].join('\n')), areas);

  test('skips a row outside every area', () => {
    expect(previewRows('A,33.8,151.2').errors).toEqual([
      { rowNumber: 2, name: 'A', message: 'This position is outside every service area.' },
    ]);
  });

  test('skips a repeat of an earlier row', () => {
    expect(previewRows('Kent St,-33.8,151.2', 'KENT ST.,-33.8001,151.2').errors).toMatchObject([
      { rowNumber: 3, message: 'This is the same car park as row 2.' },
    ]);
  });

  test('keeps car parks that share only a name or only a position', () => {
    expect(previewRows('A,-33.8,151.2', 'A,-33.81,151.2', 'B,-33.8,151.2').carParks).toHaveLength(3);
  });
});
