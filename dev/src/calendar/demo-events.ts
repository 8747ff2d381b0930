import { buildAllDayEvent, buildCalendar, buildTimedEvent } from './icalendar';
import { DEMO_PEOPLE, type DemoPersonKey } from '../demo/people';

interface DemoEvent {
  /** The organizer comes first. */
  people: [DemoPersonKey, ...DemoPersonKey[]];
  lines: string[];
}

const PARTICIPATION_STATUSES = ['ACCEPTED', 'ACCEPTED', 'TENTATIVE'];
const MEETING_URL = 'https://meet.kestrel.example';

/** Built for each request, so that the events always lie around today. */
export function buildDemoCalendar(email: string): string {
  const events = listDemoEvents().filter(({ people }) => people.some((key) => DEMO_PEOPLE[key].email === email));
  return buildCalendar(
    events.map(({ people: [organizer, ...attendees], lines }) => [
      ...lines,
      `ORGANIZER;${formatPerson(organizer)}`,
      ...attendees.map(
        (key, index) => `ATTENDEE;PARTSTAT=${PARTICIPATION_STATUSES[index] ?? 'NEEDS-ACTION'};${formatPerson(key)}`,
      ),
    ]),
  );
}

function formatPerson(key: DemoPersonKey): string {
  return `CN=${DEMO_PEOPLE[key].displayName}:mailto:${DEMO_PEOPLE[key].email}`;
}

function listDemoEvents(): DemoEvent[] {
  const pastMondayOffset = -27 - new Date().getDay();
  return [
    {
      people: ['omar', 'sofia', 'bram', 'yuki', 'ingrid'],
      lines: [
        ...buildTimedEvent('Operations stand-up', pastMondayOffset, '09:00', '09:15'),
        'RRULE:FREQ=WEEKLY;BYDAY=MO,TU,WE,TH,FR',
      ],
    },
    {
      people: ['sofia', 'omar', 'viktor', 'ingrid', 'claire'],
      lines: [
        ...buildTimedEvent('Voltaro negotiation', 0, '10:00', '10:45'),
        `CONFERENCE;VALUE=URI:${MEETING_URL}/voltaro-supply`,
        'DESCRIPTION:Still open in the battery supply agreement:\\n1. The liability cap\\n2. Renewal and notice\\n3. Payment terms',
      ],
    },
    {
      people: ['helen', 'ingrid', 'omar', 'sofia', 'pawel'],
      lines: [...buildTimedEvent('Budget review', 0, '13:00', '14:00'), 'LOCATION:Room Domtoren'],
    },
    {
      people: ['yuki', 'omar', 'bram', 'ingrid'],
      lines: [...buildTimedEvent('Cargo bike test ride', 0, '13:30', '15:00'), 'LOCATION:Workshop yard'],
    },
    {
      people: ['ingrid', 'omar'],
      lines: [
        ...buildTimedEvent('Ingrid and Omar', -28, '16:00', '16:30'),
        'RRULE:FREQ=WEEKLY;INTERVAL=2',
        `LOCATION:${MEETING_URL}/ingrid`,
      ],
    },
    { people: ['bram', 'omar', 'sofia'], lines: buildAllDayEvent('Warehouse stocktake', 0) },
    {
      people: ['bram', 'amara', 'omar', 'sofia'],
      lines: [
        ...buildTimedEvent('Meridian freight planning', 3, '11:00', '12:00'),
        `DESCRIPTION:Container slots for the spring season.\\nJoin at ${MEETING_URL}/meridian`,
      ],
    },
    {
      people: ['ingrid', 'yuki', 'omar', 'sofia'],
      lines: [...buildAllDayEvent('Dealer days', 5, 3), 'LOCATION:Jaarbeurs\\, Utrecht'],
    },
    {
      people: ['ingrid', 'helen', 'claire'],
      lines: [...buildTimedEvent('Board meeting', 11, '14:00', '17:00'), 'LOCATION:Room Domtoren'],
    },
  ];
}
