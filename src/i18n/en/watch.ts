export const watch = {
  title: 'Wear OS watch',
  connection: {
    checking: 'Looking for your watch…',
    connected: 'Connected. It vibrates if you leave the route.',
    outOfReach: 'Not connected. Bring it closer and turn on Bluetooth.',
    none: 'Not set up. Install Shirube on your paired watch.',
    unknown: 'Could not check the connection. Trying again…',
  },
};
