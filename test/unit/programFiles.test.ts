import fc from 'fast-check';
import {expect, test} from 'vitest';
import {parseProgramFile} from '../../server/modules/programImport/parseFile';

const EVENT = {
  startsAt: '2027-03-11T14:00:00.000Z',
  endsAt: '2027-03-13T23:00:00.000Z',
  timezone: 'America/Chicago',
};
const EXPECTED_SESSION = {
  title: 'Café talk',
  startsAt: '2027-03-11T20:30:00.000Z',
  endsAt: '2027-03-11T21:15:00.000Z',
};
const HEADER = 'Title,Date,Start,End\n';

const parseSessions = content => parseProgramFile(Buffer.from(content), EVENT).sessions;
const buildXml = fields =>
  `<schedule><day date="2027-03-11" start="2027-03-11T16:00:00-06:00"><room name="Hall"><event id="7"><title>Caf&#233; talk</title><duration>00:45</duration>${fields}</event></room></day></schedule>`;
const buildIcs = (...entries) =>
  `BEGIN:VCALENDAR\r\n${entries.map(fields => `BEGIN:VEVENT\r\nUID:talk@example.org\r\nSUMMARY:Café talk\r\n${fields}\r\nEND:VEVENT\r\n`).join('')}END:VCALENDAR\r\n`;

const EQUIVALENT_FILES = {
  'semicolons and upper-case headers':
    'TITLE;DATE;START TIME;END TIME\r\nCafé talk;11.03.2027;14.30;15.15\r\n',
  'tabs in UTF-16': Buffer.from(
    '\uFEFFTitle\tDate\tStart\tEnd\nCafé talk\t2027/3/11\t14:30:00\t15:15:00',
    'utf16le',
  ),
  'a title row, empty rows and a day heading': `Summit program\n\n${HEADER},,,\n,Day one,,\nCafé talk,3/11/27,2:30 PM,3:15 p.m.\n\n`,
  'a day-first date within the event': `${HEADER}Café talk,11/03/2027,14:30,15:15`,
  'a date in words': `${HEADER}Café talk,"Thursday, March 11th",2:30pm CST,3:15pm CT`,
  'full date-times': 'start,finish,Session Name\n2027-Mar-11 14:30,2027-03-11T21:15:00.000Z,Café talk',
  'an offset and a duration': 'Title,Starts at,Duration (min)\nCafé talk,2027-03-12T02:00:00+05:30,45',
  'full-width digits and a total row': 'Title,Start,Duration\nCafé talk,2027-03-11 １４:３０,４５\nTotal,,45',
  'a duration in hours': 'Title,Date,Time,Hours\nCafé talk,11-Mar-27,14:30,0.75',
  'a range of times': 'Session,Day,Time\nCafé talk,Mar 11 2027,2:30 – 3:15 PM',
  'a spreadsheet serial number': 'Title,Start,Length\nCafé talk,46457.604167,0:45',
  'XML with a session before its day’s declared start': buildXml('<date>2027-03-11T14:30:00-06:00</date>'),
  'XML with only a clock time': buildXml('<start>14:30</start>'),
  'iCalendar with floating times': buildIcs('DTSTART:20270311T143000\r\nDTEND:20270311T151500'),
  'iCalendar with a TZID and no VTIMEZONE': buildIcs(
    'DTSTART;TZID=Europe/Paris:20270311T213000\r\nDURATION:PT45M',
  ),
  'iCalendar with its own VTIMEZONE': buildIcs(
    'DTSTART;TZID=Eastern Standard Time:20270311T153000\r\nDURATION:PT45M',
  ).replace(
    'BEGIN:VEVENT',
    'BEGIN:VTIMEZONE\nTZID:Eastern Standard Time\nBEGIN:STANDARD\nDTSTART:19700101T000000\nTZOFFSETFROM:-0500\nTZOFFSETTO:-0500\nEND:STANDARD\nEND:VTIMEZONE\n$&',
  ),
  'iCalendar folded inside a character': Buffer.from(
    Buffer.from(buildIcs('DTSTART:20270311T203000Z\r\nDURATION:PT45M'))
      .toString('latin1')
      .replace('\xc3', '\xc3\r\r\n '),
    'latin1',
  ),
};

test.each(Object.entries(EQUIVALENT_FILES))(
  'parseProgramFile returns the same session for %s',
  (_name, content) => {
    expect(parseSessions(content)).toMatchObject([EXPECTED_SESSION]);
  },
);

test.each([
  [
    `${HEADER}Talk,04/05/2027,14:30,15:15`,
    /Row 2: The date “04\/05\/2027” is ambiguous: it could be April 5 or May 4/,
  ],
  [`${HEADER}Talk,3/13/2027,14:30,15:15\nTalk,13/3/2027,14:30,15:15`, /day first and others the month/],
  [`${HEADER}Talk,2027-03-11,2:30,3:15`, /Row 2: The time “2:30” is ambiguous/],
  [`${HEADER}\nTalk,2027-02-30,14:30,15:15`, /Row 3: We can’t read the date/],
  [`${HEADER}Talk,2027-03-11,15:00,14:00`, /Row 2: “Talk” ends before it starts/],
  [`${HEADER}Talk,2027-03-14,02:30,04:00`, /clocks go forward/],
  [`${HEADER},2027-03-11,14:30,15:15`, /Row 2, title/],
  [`${HEADER}Salt, sand,2027-03-11,14:30,15:15`, /Row 2: It has more cells/],
  [`${HEADER}"Talk,2027-03-11,14:30,15:15`, /Row 2: A quotation mark/],
  [Buffer.from(`${HEADER}Café,2027-03-11,14:30,15:15`, 'latin1'), /Line 2: .*UTF-8/],
  ['PK\x03\x04\0\0', /save it as “CSV UTF-8”/],
  [HEADER, /no sessions/],
  ['<schedule><day>', /XML is damaged/],
  [buildIcs('DTSTART;TZID=Nowhere:20270311T143000'), /Entry 1: We don’t know the time zone/],
  [buildIcs('DTSTART:20270311T143000\r\nRRULE:FREQ=DAILY;BYMONTH=2;BYMONTHDAY=30'), /Only daily and weekly/],
])(
  'parseProgramFile rejects invalid file %# with a message that names the cause',
  (content, expectedMessage) => {
    expect(() => parseSessions(content)).toThrow(expectedMessage);
  },
);

test('parseProgramFile reads 23:30 to 00:30 as 60 minutes', () => {
  expect(parseSessions(`${HEADER}Late,2027-03-12,23:30,00:30`)).toMatchObject([
    {startsAt: '2027-03-13T05:30:00.000Z', endsAt: '2027-03-13T06:30:00.000Z'},
  ]);
});

test.each([
  ['Ana Cruz, Tobias Reed, PhD and Mai Xiong', ['Ana Cruz', 'Tobias Reed, PhD', 'Mai Xiong']],
  ['Cruz, Ana; Reed, Tobias', ['Cruz, Ana', 'Reed, Tobias']],
])('parseProgramFile splits the speakers %s into %j', (cell, expected) => {
  expect(
    parseSessions(`Title,Start,Duration,Speaker(s)\nTalk,2027-03-11 14:30,45,"${cell}"`)[0].speakerNames,
  ).toEqual(expected);
});

test('parseProgramFile converts an escaped HTML abstract to text', () => {
  const [session] = parseSessions(
    buildXml(
      '<start>14:30</start><abstract>&lt;p&gt;Salt &amp;amp; sand&lt;/p&gt;&lt;ul&gt;&lt;li&gt;Brine&lt;/li&gt;&lt;/ul&gt;</abstract>',
    ),
  );
  expect(session.description).toBe('Salt & sand\n\n• Brine');
});

test('parseProgramFile expands a daily repeat over the event, with its moved occurrence', () => {
  const sessions = parseSessions(
    buildIcs(
      'DTSTART:20270311T180000Z\r\nDURATION:PT1H\r\nRRULE:FREQ=DAILY',
      'RECURRENCE-ID:20270312T180000Z\r\nDTSTART:20270312T190000Z\r\nDURATION:PT1H',
    ),
  );
  expect(sessions.map(session => session.startsAt.slice(8, 13)).sort()).toEqual(['11T18', '12T19', '13T18']);
});

const SYNTAX_TOKENS = [
  '\0',
  '\n',
  '\r\n ',
  '"',
  ',',
  ';',
  ':',
  '-',
  '<',
  '99999',
  '&#0;',
  '&#xD800;',
  '&#x110000;',
  '<![CDATA[',
  '\r\nRRULE:FREQ=DAILY;INTERVAL=0\r\n',
];
const editArbitrary = fc.record({
  position: fc.noBias(fc.nat()),
  deletedCount: fc.nat(6),
  insertedText: fc.oneof(
    fc.string({maxLength: 4}),
    fc.string({unit: 'binary', maxLength: 2}),
    fc.constantFrom(...SYNTAX_TOKENS),
  ),
});

function applyEdit(bytes, {position, deletedCount, insertedText}) {
  const offset = position % bytes.length;
  return Buffer.concat([
    bytes.subarray(0, offset),
    Buffer.from(insertedText),
    bytes.subarray(offset + deletedCount),
  ]);
}

test.each(['csv', 'xml', 'ics'])(
  'parseProgramFile returns storable sessions or throws 422 for any corrupted %s file',
  format => {
    const validFiles = Object.values(EQUIVALENT_FILES)
      .map(content => Buffer.from(content))
      .filter(bytes => parseProgramFile(bytes, EVENT).format === format);
    fc.assert(
      fc.property(
        fc.constantFrom(...validFiles),
        fc.array(editArbitrary, {minLength: 1, maxLength: 3}),
        (bytes, edits) => {
          try {
            for (const {title, startsAt, endsAt, ...fields} of parseSessions(
              edits.reduce(applyEdit, bytes),
            )) {
              expect(title).not.toBe('');
              expect(Date.parse(endsAt)).toBeGreaterThanOrEqual(Date.parse(startsAt));
              expect([title, ...Object.values(fields)].join()).not.toContain('\0');
            }
          } catch (error) {
            if (error.status !== 422) {
              throw error;
            }
          }
        },
      ),
      {numRuns: 1000},
    );
  },
);
