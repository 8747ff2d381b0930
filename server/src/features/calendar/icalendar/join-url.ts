const MAX_URL_LENGTH = 2000;
const URL_PATTERN = /https?:\/\/[^\s<>"]*[^\s<>"'.,;:!?)\]]/gi;

/** Tested against host and path. The paths exclude the help and dial-in links that invitations also carry. */
const MEETING_PATTERNS = [
  /^([\w-]+\.)*teams\.(microsoft\.(com|us)|live\.com|cloud\.microsoft)\/(l\/meetup-join|meet)\//,
  /^([\w-]+\.)*(zoom\.(us|com)|zoomgov\.com)\/(j|w|s|my|wc)\//,
  /^([\w-]+\.)*webex\.com\/(meet\/|join\/|[\w-]+\/j\.php)/,
  /^([\w-]+\.)*(whereby\.com|chime\.aws|8x8\.vc|gotomeet\.me)\/./,
  /^(facetime\.apple\.com|([\w-]+\.)*gotomeeting\.com)\/join/,
  /^telemost\.yandex\.(ru|com)\/j\//,
  // Google Meet, and servers that a company runs itself.
  /^(meet|jitsi|bbb)\.[\w.-]+\/(?!tel\/)./,
];

export interface JoinUrlSources {
  /** The values of properties that exist to hold a conference address. */
  conferenceUrls: string[];
  location: string;
  /** The URL property, which is usually a page about the event. */
  eventUrl: string;
  description: string;
}

/** Returns only an HTTP or HTTPS address, because the phone opens it. */
export function findJoinUrl({ conferenceUrls, location, eventUrl, description }: JoinUrlSources): string | null {
  const candidates = [
    ...conferenceUrls.flatMap(extractUrls),
    ...[location, eventUrl, description].flatMap(extractUrls).filter(isMeetingUrl),
    ...extractUrls(location).filter((url) => url === location && !/\bmaps?\b|openstreetmap/.test(url)),
    ...extractUrls(/\bjoin\b[^\n.!?]{0,60}?\s*https?:\S+/i.exec(description)?.[0] ?? ''),
  ];
  return candidates[0] ?? null;
}

function extractUrls(text: string): string[] {
  return (text.match(URL_PATTERN) ?? []).filter((url) => url.length <= MAX_URL_LENGTH && URL.canParse(url));
}

function isMeetingUrl(url: string): boolean {
  const { hostname, pathname, searchParams } = new URL(url);
  if (hostname.endsWith('.safelinks.protection.outlook.com')) {
    return extractUrls(searchParams.get('url') ?? '').some(isMeetingUrl);
  }
  return MEETING_PATTERNS.some((pattern) => pattern.test(hostname + pathname));
}
