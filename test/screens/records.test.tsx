import { act, fireEvent, screen } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { router } from 'expo-router';
import { useVideoPlayer } from 'expo-video';

import RecordsScreen from '../../app/(tabs)/records';
import RecordScreen from '../../app/record/[id]';
import RecordEditorScreen from '../../app/record/edit/[id]';
import { NoteAction } from '../../src/components/record/NoteAction';
import { PhotoAction } from '../../src/components/record/PhotoAction';
import { buildPickedMedia, buildPublicRecord, RECORD_ID } from '../builders/buildRecord';
import { buildUser } from '../builders/buildUser';
import { createApiError } from '../fakes/createFakeApi';
import { acknowledgeChunk, publishRecord, recordClimb, startRecordRuntime } from '../recordClimb';
import { flushUpdates, renderComponent, renderRoutes } from '../renderRoutes';
import { startClimb } from '../startClimb';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));

const ROUTES = {
  '(tabs)/records': RecordsScreen,
  'record/[id]': RecordScreen,
  'record/edit/[id]': RecordEditorScreen,
  'plan/[id]': () => null,
  'sign-in': () => null,
};

async function press(name, role = 'button') {
  fireEvent.press(await screen.findByRole(role, { name }));
  await flushUpdates();
}

async function typeText(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await flushUpdates();
}

describe('on the climb', () => {
  async function renderAction(element) {
    const runtime = await startRecordRuntime({ isOnline: false });
    const { id } = await startClimb(runtime);
    await renderComponent(runtime, element);
    return { runtime, getAttachments: () => runtime.records.getAttachments(id) };
  }

  it('keeps the text of a note whose sheet was closed', async () => {
    const { getAttachments } = await renderAction(<NoteAction />);
    await press('Note');
    await typeText('What do you want to remember?', ' Ice on the ladder ');
    await press('Close');

    await press('Note');
    await press('Save note');

    expect((await getAttachments()).notes).toMatchObject([{ text: 'Ice on the ladder' }]);
  });

  it('refuses a note over 1,000 characters', async () => {
    await renderAction(<NoteAction />);
    await press('Note');

    await typeText('What do you want to remember?', '山'.repeat(1001));

    expect(screen.getByText('Use at most 1,000 characters')).toBeVisible();
    expect(screen.getByRole('button', { name: 'Save note' })).toBeDisabled();
  });

  it('names the limit when one of the chosen files is too large', async () => {
    const { runtime } = await renderAction(<PhotoAction />);
    const items = [buildPickedMedia(), buildPickedMedia({ kind: 'video', sizeBytes: 6e8 })];
    runtime.services.mediaPicker.pickMedia.mockResolvedValue({ status: 'picked', items });

    await press('Photo');
    await press('Choose from library');

    expect(await screen.findByText(/^1 of 2 saved.*500 MB/)).toBeVisible();
  });

  it('leads to the system settings when the camera is denied', async () => {
    const { runtime } = await renderAction(<PhotoAction />);
    runtime.services.mediaPicker.pickMedia.mockResolvedValue({ status: 'permissionDenied' });

    await press('Photo');
    await press('Take a photo');
    await press('Open settings');

    expect(runtime.services.systemSettings.open).toHaveBeenCalledWith('app');
  });
});

describe('the Records tab', () => {
  it('shows a failed restore as an error, not as an empty list', async () => {
    const runtime = await startRecordRuntime();
    runtime.services.api.respond('get /records/mine', createApiError(500, 'internal_error'));

    await renderRoutes(runtime, ROUTES, '/records');

    expect(await screen.findByText("Couldn't load records")).toBeVisible();
  });

  it('retries a failed upload', async () => {
    const runtime = await startRecordRuntime();
    runtime.services.api.respond('post /media', createApiError(400, 'validation_failed'));
    await recordClimb(runtime);
    await runtime.uploads.flushAll();
    await renderRoutes(runtime, ROUTES, '/records');
    runtime.services.api.respond('post /media', acknowledgeChunk);

    await press('Retry');

    expect(await runtime.records.listUploadBatch()).toEqual([]);
    expect(screen.queryByText('Upload failed')).toBeNull();
  });

  it('shows which photo is being uploaded', async () => {
    const runtime = await startRecordRuntime();
    const respondToChunk = jest
      .fn(() => new Promise(() => {}))
      .mockImplementationOnce(acknowledgeChunk);
    runtime.services.api.respond('post /media', respondToChunk);
    await recordClimb(runtime);

    await renderRoutes(runtime, ROUTES, '/records');

    expect(await screen.findByText('Uploading photo 2 of 2')).toBeVisible();
    expect(screen.getByText('50%')).toBeVisible();
  });

  it('loads the next page of public records at the end of the list', async () => {
    const runtime = await startRecordRuntime({ user: null });
    runtime.services.api.respond('get /records', ({ query }) =>
      query.cursor
        ? { items: [buildPublicRecord({ id: 'second', title: 'Second page' })], nextCursor: null }
        : { items: [buildPublicRecord()], nextCursor: 'next' },
    );
    await renderRoutes(runtime, ROUTES, '/records');

    await press('Public', 'radio');

    expect(await screen.findByText('Second page')).toBeVisible();
  });

  it('says when a search has no results', async () => {
    const runtime = await startRecordRuntime({ user: null });
    runtime.services.api.respond('get /records', ({ query }) => ({
      items: query.q ? [] : [buildPublicRecord()],
      nextCursor: null,
    }));
    await renderRoutes(runtime, ROUTES, '/records');
    await press('Public', 'radio');

    await typeText('Search by summit or place', '富士 ');

    expect(await screen.findByText('No records for “富士”')).toBeVisible();
  });
});

describe('the editor', () => {
  async function openEditor(options) {
    const runtime = await startRecordRuntime(options);
    const id = await recordClimb(runtime);
    const { getPathname } = await renderRoutes(runtime, ROUTES, '/records');
    act(() => router.push(`/record/edit/${id}`));
    await screen.findByLabelText('Caption, Photo 1 of 2');
    return { runtime, id, getPathname, getView: () => runtime.records.getRecordView(id) };
  }

  it('publishes privately by default, with the captions and the cover', async () => {
    const { id, getPathname, getView } = await openEditor();
    await typeText('Caption, Photo 2 of 2', 'On top');
    await press('Use as cover');

    await press('Publish');

    const view = await getView();
    expect(view).toMatchObject({ status: 'private', coverUri: view.media[1].uri });
    expect(view.media.map(({ caption }) => caption)).toEqual(['', 'On top']);
    expect(getPathname()).toBe(`/record/${id}`);
  });

  it('follows a change to private that arrives while it is open', async () => {
    const runtime = await startRecordRuntime();
    const id = await recordClimb(runtime);
    await publishRecord(runtime, id);
    await renderRoutes(runtime, ROUTES, `/record/edit/${id}`);
    await screen.findByRole('radio', { name: 'Public', checked: true });

    await act(() => runtime.records.makePrivate(id));

    expect(await screen.findByRole('radio', { name: 'Private', checked: true })).toBeVisible();
  });

  it('needs a title', async () => {
    const { getView } = await openEditor();
    await typeText('Title', '  ');

    await press('Publish');

    expect(screen.getByText('Enter a title')).toBeVisible();
    expect((await getView()).status).toBe('draft');
  });

  it('keeps its input through sign-in, and then publishes', async () => {
    const { runtime, getPathname, getView } = await openEditor({ user: null });
    await typeText('How was it?', 'Clear until noon.');
    await press('Public', 'radio');
    await press('Publish');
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

    await press('Publish');

    expect(getPathname()).toBe('/sign-in');
    expect((await getView()).state).toBe('published');
    act(() => router.back());
    expect(getPathname()).toBe(`/record/${id}`);
  });

  it('leaves without a question when nothing was changed', async () => {
    const { getPathname } = await openEditor();

    await press('Back');

    expect(getPathname()).toBe('/records');
  });

  it('leaves without a question after a captioned photo was removed', async () => {
    const { getPathname } = await openEditor();
    await typeText('Caption, Photo 2 of 2', 'On top');
    await press('Save');
    await press('Remove Photo 2 of 2');
    await press('Remove');

    await press('Back');

    expect(getPathname()).toBe('/records');
  });

  it('leaves without a question when a caption was typed and erased', async () => {
    const { getPathname } = await openEditor();
    await typeText('Caption, Photo 1 of 2', 'O');
    await typeText('Caption, Photo 1 of 2', '');

    await press('Back');

    expect(getPathname()).toBe('/records');
  });

  it.each(['Title', 'Caption, Photo 1 of 2'])(
    'asks before input in "%s" is lost',
    async (label) => {
      await openEditor();
      await typeText(label, 'Renamed');

      await press('Back');

      expect(screen.getByText('Save your changes?')).toBeVisible();
    },
  );

  it('marks the photos of a part that is cut, and leaves them out of the record', async () => {
    const { getView } = await openEditor();
    await press(/Cut the track/);
    fireEvent(screen.getByLabelText('Start'), 'valueChange', 30);
    await press('Done');
    expect(screen.getAllByText('Cut: only you see it')).toHaveLength(1);

    await press('Save');

    expect((await getView()).media).toHaveLength(1);
  });

  it('corrects the text of a note, and keeps its time and position', async () => {
    const { getView } = await openEditor();
    const [note] = (await getView()).notes;

    await press(/^Edit Note/);
    fireEvent.changeText(screen.getByDisplayValue('Windy on top'), 'Calm on top');
    await press('Save note');

    expect((await getView()).notes).toEqual([{ ...note, text: 'Calm on top' }]);
  });

  it('removes a note after confirmation', async () => {
    const { getView } = await openEditor();

    await press(/^Remove Note/);
    await press('Remove');

    expect((await getView()).notes).toEqual([]);
  });

  it('deletes an edited draft without asking to save it', async () => {
    const { runtime, getPathname } = await openEditor();
    await typeText('Title', 'Renamed');

    await press('Delete record');
    await press('Delete');

    expect(getPathname()).toBe('/records');
    expect(await runtime.records.listOwnRecords()).toEqual([]);
  });
});

describe('the record screen', () => {
  async function openPublicRecord(response = buildPublicRecord()) {
    const runtime = await startRecordRuntime({ user: null });
    runtime.services.api.respond('get /records/{id}', response);
    await renderRoutes(runtime, ROUTES, `/record/${RECORD_ID}`);
    return runtime;
  }

  it('counts each leg between the passing times as they are shown', async () => {
    const passage = {
      name: '山',
      englishName: 'Peak',
      kind: null,
      lat: 36.25,
      lon: 137.637,
      elevationM: null,
    };
    const passages = ['21:00:00', '21:09:50'].map((time) => ({
      ...passage,
      at: `2027-09-11T${time}Z`,
    }));

    await openPublicRecord(buildPublicRecord({ passages }));

    expect(await screen.findByText('06:09')).toBeVisible();
    expect(screen.getByText('9 min')).toBeVisible();
  });

  it('opens a photo with its caption', async () => {
    await openPublicRecord();

    await press('Photo 1 of 1 · First light');

    expect(screen.getByText('First light')).toBeVisible();
  });

  it('says so when a video cannot be loaded', async () => {
    const media = [{ ...buildPublicRecord().media[0], kind: 'video' }];
    await openPublicRecord(buildPublicRecord({ media }));
    await press('Video 1 of 1 · First light');
    const [, onStatusChange] = useVideoPlayer.mock.results.at(-1).value.addListener.mock.lastCall;

    act(() => onStatusChange({ status: 'error' }));

    expect(screen.getByText(/^Can't be shown now/)).toBeVisible();
  });

  it('copies the link of a public record, and offers no menu to a reader', async () => {
    await openPublicRecord();

    await press('Copy link');

    expect(setStringAsync).toHaveBeenCalledWith(`https://shirube.test/trips/${RECORD_ID}`);
    expect(screen.queryByRole('button', { name: 'More' })).toBeNull();
  });

  it('explains a record that is no longer public', async () => {
    await openPublicRecord(createApiError(404, 'not_found'));

    expect(await screen.findByText('This record is not available')).toBeVisible();
  });

  it('withdraws the link when its owner makes the record private', async () => {
    const runtime = await startRecordRuntime();
    const id = await recordClimb(runtime);
    await publishRecord(runtime, id);
    await renderRoutes(runtime, ROUTES, `/record/${id}`);

    await press('More');
    await press(/Make private/);

    expect(await screen.findByText(/day trip · Private/)).toBeVisible();
    expect(screen.queryByRole('button', { name: 'Copy link' })).toBeNull();
  });
});
