import ICAL from 'ical.js';
import { describe, expect, it } from 'vitest';

import { readEventContent } from '../icalendar/event-content';

function readContent(...lines: string[]) {
  return readEventContent(ICAL.Component.fromString(['BEGIN:VEVENT', ...lines, 'END:VEVENT'].join('\r\n')));
}

describe('joinUrl', () => {
  it.each([
    ['CONFERENCE;VALUE=URI:https://video.example/1', 'https://video.example/1'],
    ['X-GOOGLE-CONFERENCE:https://video.example/2', 'https://video.example/2'],
    ['LOCATION:https://video.example/3', 'https://video.example/3'],
    ['LOCATION:Room 4 (https://acme.zoom.us/j/1?pwd=a)', 'https://acme.zoom.us/j/1?pwd=a'],
    ['DESCRIPTION:Notes: https://wiki.example/a\\nCall: https://meet.acme.example/b.', 'https://meet.acme.example/b'],
    ['DESCRIPTION:Link<https://teams.microsoft.com/meet/1>', 'https://teams.microsoft.com/meet/1'],
    ['DESCRIPTION:<a href="https://zoom.us/j/1?a=1&amp\\;b=2">Call</a>', 'https://zoom.us/j/1?a=1&b=2'],
    ['DESCRIPTION:See https://wiki.example/a. Join here: https://video.example/4', 'https://video.example/4'],
  ])('is found in %s', (line, expectedUrl) => {
    expect(readContent(line).joinUrl).toBe(expectedUrl);
  });

  it.each([
    'CONFERENCE;VALUE=URI:tel:+4712345678',
    'CONFERENCE;VALUE=URI:javascript:alert(1)',
    'DESCRIPTION:Agenda: https://wiki.example/a',
    'DESCRIPTION:https://zoom.us.other.example/j/1',
    'LOCATION:https://maps.example/office',
  ])('is null for %s', (line) => {
    expect(readContent(line).joinUrl).toBeNull();
  });
});

it('converts an HTML description to text', () => {
  expect(readContent('DESCRIPTION:<b>Agenda</b><br>Q&amp\\;A').description).toBe('Agenda\nQ&A');
});

it('lists the organizer first and once', () => {
  const { attendees } = readContent(
    'ATTENDEE;PARTSTAT=DECLINED:mailto:ben@acme.example',
    'ATTENDEE;PARTSTAT=ACCEPTED:mailto:ada@acme.example',
    'ORGANIZER;CN=Ada:MAILTO:Ada@acme.example',
  );

  expect(attendees).toEqual([
    { name: 'Ada', email: 'ada@acme.example', status: 'organizer' },
    { name: 'ben@acme.example', email: 'ben@acme.example', status: 'declined' },
  ]);
});
