export const sharing = {
  title: 'Position sharing',
  switchLabel: 'Share while I climb',
  switchHint: 'Nothing is sent between climbs',
  intervalLabel: 'Sharing interval',
  intervalOption: '{{intervalMin}} min',
  signedOut: {
    title: 'Let your family follow you',
    message:
      'They open one link in a browser and see where you are and when you should be down. Sign in to get your link.',
  },
  consent: {
    title: 'Share your position?',
    message:
      'Everyone who has ever had your link can watch: your position, route and arrival times, from the start of each climb or filed plan until 24 hours after it. Reset the link to shut anyone out.',
    confirm: 'Turn on sharing',
  },
  link: {
    section: 'Your link',
    copy: 'Copy link',
    copied: 'Link copied',
    preview: 'Preview',
    hint: 'Anyone with the link can follow you. No account needed. It goes blank 24 hours after you finish.',
  },
  reset: {
    action: 'Reset link',
    hint: 'The old link stops working',
    title: 'Reset your link?',
    message:
      'The old link stops working at once, even for someone who is watching now. Send the new one to the people who should follow you.',
    done: 'Link reset. Copy the new one.',
  },
  status: {
    section: 'Right now',
    off: 'Sharing is off',
    offHint: 'No position leaves this phone for your link',
    offUnsent: 'Your link shows that it is off once you have signal',
    idle: 'Ready for your next climb',
    idleHint: 'Sharing starts with the first GPS position',
    notSent: 'No position sent yet',
    notSentHint: 'The first one goes out as soon as GPS finds you',
    sent: 'Last sent {{time}}',
    sentHint: 'Your family sees where you were {{age}}',
    pausedHint: 'Nothing more is sent while the climb is paused',
    waiting_one: '{{count}} position waiting',
    waiting_other: '{{count}} positions waiting',
    waitingHint: 'They go out when you have signal',
    expiredHint: 'They go out when you sign in again',
    failed: "Your position couldn't be sent",
    otherAccount: 'This climb belongs to another account, so it is not shared',
  },
  chip: {
    on: 'Sharing',
    sent: 'Sent {{time}}',
    waiting: '{{count}} waiting',
    failed: 'Not sent',
  },
  action: {
    start: 'Share',
    on: 'Sharing',
    stop: 'Stop sharing',
  },
};
