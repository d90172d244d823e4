import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { router } from 'expo-router';
import { useState } from 'react';
import { Text } from 'react-native';

import NotFoundScreen from '../../app/+not-found';
import { ActionSheet } from '../../src/components/common/ActionSheet';
import { ConfirmSheet } from '../../src/components/common/ConfirmSheet';
import { QueryState } from '../../src/components/common/QueryState';
import { Screen } from '../../src/components/common/Screen';
import { Sheet } from '../../src/components/common/Sheet';
import { StartupGate } from '../../src/components/common/StartupGate';
import { UnsavedChangesGuard } from '../../src/components/common/UnsavedChangesGuard';
import { createNetworkError } from '../../src/api/apiError';
import { showToast } from '../../src/lib/toast/showToast';
import { flushUpdates, renderComponent, renderRoutes } from '../renderRoutes';
import { startRuntime } from '../startRuntime';

const pressButton = (name) => fireEvent.press(screen.getByRole('button', { name }));

describe('navigation', () => {
  const routes = { '(tabs)/plans': () => <Text>Plan list</Text>, '+not-found': NotFoundScreen };

  it('opens a tab from the tab bar', async () => {
    await renderRoutes(await startRuntime(), routes);

    fireEvent.press(screen.getByRole('tab', { name: 'Plans' }));

    expect(await screen.findByText('Plan list')).toBeVisible();
  });

  it('opens the route of a tapped notification', async () => {
    const runtime = await startRuntime();
    const { getPathname } = await renderRoutes(runtime, routes);

    act(() => runtime.services.notifications.emitTap('/plans'));

    expect(getPathname()).toBe('/plans');
  });

  it('closes the screens above the tabs for a notification that opens a tab', async () => {
    const runtime = await startRuntime();
    const { getPathname } = await renderRoutes(runtime, { ...routes, editor: () => null });
    act(() => router.push('/editor'));

    act(() => runtime.services.notifications.emitTap('/plans'));

    expect(getPathname()).toBe('/plans');
    expect(router.canDismiss()).toBe(false);
  });

  it('opens the route of the notification that launched the app', async () => {
    const runtime = await startRuntime();
    runtime.services.notifications.watchTaps = jest
      .fn()
      .mockImplementationOnce((listener) => void listener('/plans'));

    const { getPathname } = await renderRoutes(runtime, routes);

    expect(getPathname()).toBe('/plans');
  });

  it('leads from an unknown address to the map', async () => {
    const { getPathname } = await renderRoutes(await startRuntime(), routes, '/unknown');

    pressButton('Go to the map');

    expect(getPathname()).toBe('/');
  });
});

describe('UnsavedChangesGuard', () => {
  async function leaveEditor(onSave) {
    const editor = () => (
      <Screen>
        <UnsavedChangesGuard hasChanges onSave={onSave} />
      </Screen>
    );
    const result = await renderRoutes(await startRuntime(), { editor });
    act(() => router.push('/editor'));
    pressButton('Back');
    return result;
  }

  it('leaves after a successful save', async () => {
    const { getPathname } = await leaveEditor(async () => true);

    pressButton('Save');
    await flushUpdates();

    expect(getPathname()).toBe('/');
  });

  it('stays when the input is invalid', async () => {
    const { getPathname } = await leaveEditor(async () => false);

    pressButton('Save');
    await flushUpdates();

    expect(getPathname()).toBe('/editor');
  });

  it('leaves without saving when the changes are discarded', async () => {
    const onSave = jest.fn();
    const { getPathname } = await leaveEditor(onSave);

    pressButton('Discard changes');

    expect(getPathname()).toBe('/');
    expect(onSave).not.toHaveBeenCalled();
  });
});

it('runs the action of a menu once, after the menu has closed', async () => {
  const onPress = jest.fn();
  function Menu() {
    const [isOpen, setIsOpen] = useState(true);
    const actions = [{ label: 'Duplicate', onPress }];
    return (
      <ActionSheet
        isOpen={isOpen}
        title="Plan"
        actions={actions}
        onClose={() => setIsOpen(false)}
      />
    );
  }
  await renderComponent(await startRuntime(), <Menu />);

  pressButton('Duplicate');

  expect(screen.queryByText('Duplicate')).toBeNull();
  expect(onPress).toHaveBeenCalledTimes(1);
});

it('shows a request that failed without a signal as offline', async () => {
  const runtime = await startRuntime();
  runtime.services.connectivity.setOnline(false);
  const query = { error: createNetworkError('offline'), refetch: jest.fn() };

  await renderComponent(runtime, <QueryState query={query}>{() => null}</QueryState>);

  expect(screen.getByText("You're offline")).toBeVisible();
});

it('hides a toast after 3 s', async () => {
  await renderRoutes(await startRuntime(), {});
  act(() => showToast('Link copied'));
  expect(screen.getByText('Link copied')).toBeVisible();

  act(() => jest.advanceTimersByTime(3000));

  expect(screen.queryByText('Link copied')).toBeNull();
});

it('shows a toast once, above an open sheet, and keeps it when the sheet closes', async () => {
  function NoteSheet() {
    const [isOpen, setIsOpen] = useState(true);
    return <Sheet isOpen={isOpen} title="Note" onClose={() => setIsOpen(false)} />;
  }
  await renderComponent(await startRuntime(), <NoteSheet />);

  act(() => showToast('Not saved', 'error'));

  expect(within(screen.getByLabelText('Note')).getByText('Not saved')).toBeVisible();
  expect(screen.getAllByText('Not saved')).toHaveLength(1);
  pressButton('Close');
  expect(screen.getByText('Not saved')).toBeVisible();
});

it("covers a sheet's buttons while a double tap can still reach them", async () => {
  await renderComponent(await startRuntime(), <ConfirmSheet isOpen confirmLabel="Finish" />);

  act(() => jest.advanceTimersByTime(300));
  expect(screen.getByTestId('double-tap-guard')).toBeOnTheScreen();

  act(() => jest.advanceTimersByTime(200));
  expect(screen.queryByTestId('double-tap-guard')).toBeNull();
});

it('explains a failed startup instead of showing the app', async () => {
  const startup = Promise.reject(new Error('database or disk is full'));

  await renderComponent(await startRuntime(), <StartupGate startup={startup} />);

  expect(await screen.findByText("Shirube couldn't start")).toBeVisible();
});
