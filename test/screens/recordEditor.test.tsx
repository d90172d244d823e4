import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { buildUser } from '../builders/buildUser';
import { createApiError } from '../fakes/createFakeApi';
import { fileNewPlan } from '../filePlan';
import { publishRecord, recordClimb, startRecordRuntime } from '../recordClimb';
import { RECORD_ROUTES } from '../recordRoutes';
import { flushUpdates, renderRoutes } from '../renderRoutes';
import { enterText, pressUniqueControl } from '../screenActions';
import { startClimb } from '../startClimb';

async function openEditor(options) {
  const runtime = await startRecordRuntime(options);
  const id = await recordClimb(runtime);
  const { getPathname } = await renderRoutes(runtime, RECORD_ROUTES, '/records');
  act(() => router.push(`/record/edit/${id}`));
  await screen.findByLabelText('Caption, Photo 1 of 2');
  return { runtime, id, getPathname, getView: () => runtime.records.getRecordView(id) };
}

it('publishes privately by default, with the captions and the cover', async () => {
  const { id, getPathname, getView } = await openEditor();
  await enterText('Caption, Photo 2 of 2', 'On top');
  await pressUniqueControl('Use as cover');

  await pressUniqueControl('Publish');

  const view = await getView();
  expect(view).toMatchObject({ status: 'private', coverUri: view.media[1].uri });
  expect(view.media.map(({ caption }) => caption)).toEqual(['', 'On top']);
  expect(getPathname()).toBe(`/record/${id}`);
});

it('follows a change to private that arrives while it is open', async () => {
  const runtime = await startRecordRuntime();
  const id = await recordClimb(runtime);
  await publishRecord(runtime, id);
  await renderRoutes(runtime, RECORD_ROUTES, `/record/edit/${id}`);
  await screen.findByRole('radio', { name: 'Public', checked: true });

  await act(() => runtime.records.makePrivate(id));

  expect(await screen.findByRole('radio', { name: 'Private', checked: true })).toBeVisible();
});

it('warns that the descent report of the finished climb is still waiting', async () => {
  const runtime = await startRecordRuntime();
  const { id } = await startClimb(runtime, { plan: await fileNewPlan(runtime) });
  runtime.services.connectivity.setOnline(false);
  await runtime.climb.finish();

  await renderRoutes(runtime, RECORD_ROUTES, `/record/edit/${id}`);

  await screen.findByLabelText('Title');
  expect(screen.getByText('Descent report waiting to send')).toBeVisible();
});

it('needs a title', async () => {
  const { getView } = await openEditor();
  await enterText('Title', '  ');

  await pressUniqueControl('Publish');

  expect(screen.getByText('Enter a title')).toBeVisible();
  expect((await getView()).status).toBe('draft');
});

it('keeps its input through sign-in, and then publishes', async () => {
  const { runtime, getPathname, getView } = await openEditor({ user: null });
  await enterText('How was it?', 'Clear until noon.');
  await pressUniqueControl('Public', 'radio');
  await pressUniqueControl('Publish');
  expect(getPathname()).toBe('/sign-in');

  await act(() => runtime.session.signIn(buildUser(), 'token'));
  await flushUpdates();
  act(() => router.back());
  await flushUpdates();

  expect(await getView()).toMatchObject({ status: 'public', body: 'Clear until noon.' });
});

it('saves, and then asks for sign-in, when the session has expired', async () => {
  const { runtime, id, getPathname, getView } = await openEditor();
  runtime.services.api.respond('get /records/mine', createApiError(401, 'unauthorized'));
  await act(() => expect(runtime.records.syncRecords()).rejects.toThrow('unauthorized'));

  await pressUniqueControl('Publish');

  expect(getPathname()).toBe('/sign-in');
  expect((await getView()).state).toBe('published');
  act(() => router.back());
  expect(getPathname()).toBe(`/record/${id}`);
});

it('leaves without a question when nothing was changed', async () => {
  const { getPathname } = await openEditor();

  await pressUniqueControl('Back');

  expect(getPathname()).toBe('/records');
});

it('leaves without a question after a captioned photo was removed', async () => {
  const { getPathname } = await openEditor();
  await enterText('Caption, Photo 2 of 2', 'On top');
  await pressUniqueControl('Save');
  await pressUniqueControl('Remove Photo 2 of 2');
  await pressUniqueControl('Remove');

  await pressUniqueControl('Back');

  expect(getPathname()).toBe('/records');
});

it('leaves without a question when a caption was typed and erased', async () => {
  const { getPathname } = await openEditor();
  await enterText('Caption, Photo 1 of 2', 'O');
  await enterText('Caption, Photo 1 of 2', '');

  await pressUniqueControl('Back');

  expect(getPathname()).toBe('/records');
});

it.each(['Title', 'Caption, Photo 1 of 2'])('asks before input in "%s" is lost', async (label) => {
  await openEditor();
  await enterText(label, 'Renamed');

  await pressUniqueControl('Back');

  expect(screen.getByText('Save your changes?')).toBeVisible();
});

it('marks the photos of a part that is cut, and leaves them out of the record', async () => {
  const { getView } = await openEditor();
  await pressUniqueControl(/Cut the track/);
  fireEvent(screen.getByLabelText('Start'), 'valueChange', 30);
  await pressUniqueControl('Done');
  expect(screen.getAllByText('Cut: only you see it')).toHaveLength(1);

  await pressUniqueControl('Save');

  expect((await getView()).media).toHaveLength(1);
});

it('corrects the text of a note, and keeps its time and position', async () => {
  const { getView } = await openEditor();
  const [note] = (await getView()).notes;

  await pressUniqueControl(/^Edit Note/);
  fireEvent.changeText(screen.getByDisplayValue('Windy on top'), 'Calm on top');
  await pressUniqueControl('Save note');

  expect((await getView()).notes).toEqual([{ ...note, text: 'Calm on top' }]);
});

it('removes a note after confirmation', async () => {
  const { getView } = await openEditor();

  await pressUniqueControl(/^Remove Note/);
  await pressUniqueControl('Remove');

  expect((await getView()).notes).toEqual([]);
});

it('deletes an edited draft without asking to save it', async () => {
  const { runtime, getPathname } = await openEditor();
  await enterText('Title', 'Renamed');

  await pressUniqueControl('Delete record');
  await pressUniqueControl('Delete');

  expect(getPathname()).toBe('/records');
  expect(await runtime.records.listOwnRecords()).toEqual([]);
});
