import { act } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';

import * as rootLayout from '../app/_layout';
import * as tabsLayout from '../app/(tabs)/_layout';
import { RuntimeProvider } from '../src/components/common/RuntimeProvider';
import { hideToast } from '../src/lib/toast/showToast';

afterEach(() => {
  act(hideToast);
  jest.useRealTimers();
});

/**
 * Renders `routes` inside the app's layouts. A key is a path under app/ without its extension, and
 * a value is a screen component. Jest's fake timers are on from here to the end of the test.
 */
export async function renderRoutes(runtime, routes, initialUrl = '/') {
  const result = renderRouter(
    {
      _layout: rootLayout,
      '(tabs)/_layout': tabsLayout,
      '(tabs)/index': () => null,
      ...routes,
    },
    {
      initialUrl,
      wrapper: ({ children }) => <RuntimeProvider runtime={runtime}>{children}</RuntimeProvider>,
    },
  );
  await flushUpdates();
  return result;
}

/** Renders one component as a screen. */
export function renderComponent(runtime, element) {
  return renderRoutes(runtime, { '(tabs)/index': () => element });
}

/** Lets pending SQLite reads finish and react-query deliver their results. */
export function flushUpdates() {
  return act(() => jest.advanceTimersByTimeAsync(1));
}
