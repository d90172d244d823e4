import type { Language } from '../../common/language';
import type { RelativeLocation } from '../routeLocation';

/** Every argument is text that is already formatted. `name` is the climber's. */
export const en = {
  language: 'en' as const,
  formatName: (displayName: string) => displayName || 'The climber',
  otherLanguage: { code: 'ja', label: '日本語' },

  nothing: {
    headline: 'No climb is being shared right now',
    body: 'Leave this page open and it will update by itself when a climb is shared. If you were expecting one, ask the climber to check that sharing is on and to send you the current link.',
  },

  badges: {
    descended: 'Descended safely',
    sharingOff: 'Sharing off',
    arrived: 'End of route',
    overdue: 'Overdue',
    runningLate: 'Running late',
    waiting: 'Waiting',
    overnight: 'Overnight stay',
    paused: 'Paused',
    stale: 'No recent position',
    offRoute: 'Off route',
    live: 'Live',
    reconnecting: 'Reconnecting',
  },

  descended: {
    headline: (name: string) => `${name} is safely down`,
    detail: (time: string) => `Finished at ${time}`,
    title: 'The climb is over',
    body: (time: string) => `This page stops showing it at ${time}.`,
  },
  sharingOff: {
    headline: (name: string) => `${name} turned sharing off`,
    detail: (time: string) => `Turned off at ${time}`,
    title: 'No more positions will appear',
    body: 'This was a choice made on the phone, not a loss of signal. This page will still tell you when the climb is finished.',
    late: (time: string) => `The planned descent was ${time}, so it is worth calling.`,
  },
  arrived: {
    headline: 'Reached the end of the route, not yet confirmed',
    detail: (name: string, time: string) => `${name} arrived at ${time}`,
    title: 'Most likely down',
    body: 'The phone got to the end of the route, but the climb has not been finished in the app. People often forget. A call or a message will settle it.',
  },
  overdue: {
    headline: (name: string) => `${name} has not reported being down`,
    detail: (time: string, age: string) => `Planned descent ${time}, ${age}`,
    title: (name: string) => `Try calling ${name} first`,
    body: "If you can't get through and are worried, call the police and read them this.",
  },
  runningLate: {
    headline: (name: string) => `${name} is running late`,
    title: 'The phone is still in touch',
    eta: (time: string) => `At the current pace, the descent should end at about ${time}.`,
    body: 'Coming down later than planned is common. If positions stop for 30 minutes, this page will say so.',
  },
  waiting: {
    headline: 'Waiting for a first position',
    started: (name: string, time: string) => `${name} started at ${time}`,
    planned: (name: string, time: string) => `${name} planned to start at ${time}`,
    title: 'Trailheads often have no signal',
    body: 'The first position may not arrive until the phone reaches a ridge or a hut. This page updates by itself.',
  },
  overnight: {
    headline: (name: string, place: string | null) =>
      place ? `${name} is staying at ${place}` : `${name} has stopped for the night`,
    title: 'A quiet night is expected',
    body: 'No positions are sent overnight. They start again when the walk does.',
  },
  paused: {
    headline: (name: string, location: string | null) =>
      location ? `${name} paused the climb ${location}` : `${name} paused the climb`,
    title: 'No positions are sent during a pause',
    body: 'They start again when the climb resumes. If that happens out of signal, this page will hear of it later.',
  },
  stale: {
    headline: (name: string, location: string | null) =>
      location ? `${name} was last seen ${location}` : `${name} has not been in touch lately`,
    title: 'Losing signal is normal in the mountains',
    between: (name: string, from: string, to: string) =>
      `At the last known pace, ${name} should now be between ${from} and ${to}. This is an estimate.`,
    reached: (name: string, place: string, time: string) =>
      `At the last known pace, ${name} should have reached ${place} at about ${time}. This is an estimate.`,
    afterStay: 'The walk has probably resumed after the night, out of signal. This is an estimate.',
    body: 'The phone keeps recording, and sends everything once it finds a signal.',
  },
  offRoute: {
    headline: (name: string) => `${name} is away from the planned route`,
    title: 'This is often just a detour',
    body: 'It can be a side trip, a trail that has moved or a GPS error. The phone has pointed it out, and positions are still arriving.',
  },
  live: {
    headline: (name: string, place: string | null) =>
      place ? `${name} is heading for ${place}` : `${name} is on the move`,
  },

  notes: {
    turnedBack: (name: string) => `${name} has turned back. The map shows the way down.`,
    changedRoute: (name: string) => `${name} has changed route. The map shows the new one.`,
    newDescentTime: (from: string, to: string) => `Planned descent changed from ${from} to ${to}.`,
    offRoute: 'The last position is away from the planned route.',
    lowBattery: (percent: string) => `The battery was at ${percent}%, so the phone may switch off.`,
  },

  connection: {
    title: "This page can't reach Shirube",
    body: (time: string) =>
      `This is about your connection, not the climber's. Anything since ${time} will appear when it reconnects by itself.`,
  },

  position: {
    summary: (time: string, age: string) => `Position from ${time}, ${age}`,
    stale: 'Stale',
    formatAge: (duration: string | null) => (duration ? `${duration} ago` : 'just now'),
    formatLocation: (relation: RelativeLocation['relation'], place: string) =>
      `${relation} ${place}`,
    formatUnnamedPoint: (elevation: string | null) =>
      elevation ? `the ${elevation} point` : 'a waypoint',
    formatUnnamedRow: (elevation: string | null) => (elevation ? `${elevation} point` : 'Waypoint'),
  },

  statistics: {
    expectedDown: 'Expected down',
    expectedAtStop: 'Expected at stop',
    planned: 'Planned down',
    started: 'Started',
    plannedStart: 'Planned start',
    down: 'Down',
    elevation: 'Elevation',
    battery: 'Battery',
  },

  timeline: {
    label: 'Route and times',
    passed: 'Passed',
    expected: 'Expected',
    overnightStop: 'Overnight stop',
    expectedCaption: 'Times ahead are estimates from the last known pace.',
    formatLateEstimate: (time: string) => `With rests, the day could last until ${time}.`,
    plannedCaption: 'These are the planned times.',
  },

  rescue: {
    summary: "If you're worried",
    advice: (name: string) =>
      `Try calling ${name} first. If you can't get through and think something is wrong, call the police and read them this.`,
    name: 'Name',
    position: 'Last position',
    noPosition: 'None received',
    when: 'When',
    where: 'Where',
    title: 'Climb',
    route: 'Route',
    started: 'Started',
    plannedDescent: 'Planned descent',
    party: 'Party',
    formatParty: (size: number) => (size === 1 ? '1 person' : `${size} people`),
    gear: 'Equipment',
    escapeRoute: 'Escape route',
    notice: 'Notification',
    formatNotice: (reference: string) => `Filed, no. ${reference}`,
    call: 'Call 110',
    callHint: '110 is the police, from phones in Japan.',
    copy: 'Copy details',
  },

  mapLabel: 'Map',
  mapNeedsScript: 'The map needs JavaScript. This page reloads every minute.',
  profileLabel: 'Elevation profile of the route',
  copy: { action: 'Copy', done: 'Copied', failed: "Couldn't copy", label: 'Copy coordinates' },
  footer: {
    plannedDescent: (time: string) => `Planned descent ${time}`,
    interval: (minutes: number) => `Sent every ${minutes} min when there is signal`,
    timeZone: 'Times in Japan time',
  },
};

export type WatcherText = Omit<typeof en, 'language'> & { language: Language };
