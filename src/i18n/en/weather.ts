export const weather = {
  title: 'Weather',
  refresh: 'Refresh the forecast',
  refreshing: 'Updating',
  loadedAt: 'Loaded {{age}} ({{time}})',
  today: 'Today, {{date}}',
  pastDay: 'Past day',
  climbDay: 'Your climb',
  temperature: 'Temperature',
  wind: 'Wind',
  conditions: {
    clear: 'Clear',
    partlyCloudy: 'Partly cloudy',
    cloudy: 'Cloudy',
    fog: 'Fog',
    rain: 'Rain',
    sleet: 'Sleet',
    snow: 'Snow',
    thunderstorm: 'Thunderstorms',
  },
  indexes: { A: 'Good for climbing', B: 'Take care', C: 'Not suitable' },
  outdated: 'Every day of this forecast has passed. Do not plan by it.',
  beyondForecast: "This forecast doesn't reach {{date}}, when your climb ends. Check again later.",
  caution: 'Mountain weather changes fast, and an A is no guarantee. Watch the sky as you climb.',
  source: 'Source: {{source}}',
  showingSaved: 'This is the last forecast you loaded.',
  renew: 'Renew',
  failures: {
    signedOut: {
      title: 'Sign in to see the forecast',
      message: 'Mountain forecasts come with a forecast plan or a membership with the provider.',
      banner: 'Sign in again to update',
    },
    offline: {
      title: 'No forecast saved for this place',
      message:
        "You're offline. Open it once with a signal, or download your route, and it stays readable on the mountain.",
    },
    notEntitled: { banner: 'Your forecast access has ended' },
    noForecast: {
      title: 'No forecast for this place',
      message: "The provider doesn't cover it. Try a higher summit nearby.",
      banner: 'No newer forecast for this place',
    },
    notConfigured: {
      title: 'Forecasts are unavailable',
      message: "This service isn't connected to a weather provider yet.",
      banner: 'Forecasts are unavailable',
    },
    unavailable: {
      title: "Couldn't load the forecast",
      message: "The weather service isn't responding. Try again in a few minutes.",
      banner: "Couldn't update the forecast",
    },
  },
  offer: {
    title: 'See three days ahead',
    message:
      'Wind, temperature and a climbing index from a mountain weather specialist, saved for reading offline.',
    link: 'Link a provider account',
  },
  account: {
    title: 'Weather membership',
    intro:
      'Already a paying member of the mountain weather provider? Link that account to see its forecasts here at no extra cost.',
    offline: 'Linking needs a signal.',
    refused: "The weather provider didn't accept that e-mail address and password.",
    activeTitle: 'Membership linked',
    activeMessage: '{{email}}\nValid until {{date}}',
    inactiveTitle: 'No paid membership',
    inactiveMessage:
      '{{email}} is linked, but has no paid membership. Renew it with the provider, or buy a forecast plan.',
    unlinkMessage:
      'Your membership with the provider continues, and forecasts that you have loaded stay on this phone.',
    signedOutTitle: 'Sign in to link a membership',
    signedOutMessage: 'The link is kept with your Shirube account, so it works on any phone.',
  },
};
