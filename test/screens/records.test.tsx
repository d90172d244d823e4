import { act, screen } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { useVideoPlayer } from 'expo-video';

import { NoteAction } from '../../src/components/record/NoteAction';
import { PhotoAction } from '../../src/components/record/PhotoAction';
import { buildPickedMedia, buildPublicRecord, RECORD_ID } from '../builders/buildRecord';
import { createApiError } from '../fakes/createFakeApi';
import { acknowledgeChunk, publishRecord, recordClimb, startRecordRuntime } from '../recordClimb';
import { RECORD_ROUTES } from '../recordRoutes';
import { renderComponent, renderRoutes } from '../renderRoutes';
import { enterText, pressUniqueControl } from '../screenActions';
import { startClimb } from '../startClimb';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));

describe('on the climb', () => {
  async function renderAction(element) {
    const runtime = await startRecordRuntime({ isOnline: false });
    const { id } = await startClimb(runtime);
    await renderComponent(runtime, element);
    return { runtime, getAttachments: () => runtime.records.getAttachments(id) };
  }

  it('keeps the text of a note whose sheet was closed', async () => {
    const { getAttachments } = await renderAction(<NoteAction />);
    await pressUniqueControl('Note');
    await enterText('What do you want to remember?', ' Ice on the ladder ');
    await pressUniqueControl('Close');

    await pressUniqueControl('Note');
    await pressUniqueControl('Save note');

    expect((await getAttachments()).notes).toMatchObject([{ text: 'Ice on the ladder' }]);
  });

  it('refuses a note over 1,000 characters', async () => {
    await renderAction(<NoteAction />);
    await pressUniqueControl('Note');

    await enterText('What do you want to remember?', '山'.repeat(1001));

    expect(screen.getByText('Use at most 1,000 characters')).toBeVisible();
    expect(screen.getByRole('button', { name: 'Save note' })).toBeDisabled();
  });

  it('names the limit when one of the chosen files is too large', async () => {
    const { runtime } = await renderAction(<PhotoAction />);
    const items = [buildPickedMedia(), buildPickedMedia({ kind: 'video', sizeBytes: 6e8 })];
    runtime.services.mediaPicker.pickMedia.mockResolvedValue({ status: 'picked', items });

    await pressUniqueControl('Photo');
    await pressUniqueControl('Choose from library');

    expect(await screen.findByText(/^1 of 2 saved.*500 MB/)).toBeVisible();
  });

  it('leads to the system settings when the camera is denied', async () => {
    const { runtime } = await renderAction(<PhotoAction />);
    runtime.services.mediaPicker.pickMedia.mockResolvedValue({ status: 'permissionDenied' });

    await pressUniqueControl('Photo');
    await pressUniqueControl('Take a photo');
    await pressUniqueControl('Open settings');

    expect(runtime.services.systemSettings.open).toHaveBeenCalledWith('app');
  });
});

describe('the Records tab', () => {
  it('shows a failed restore as an error, not as an empty list', async () => {
    const runtime = await startRecordRuntime();
    runtime.services.api.respond('get /records/mine', createApiError(500, 'internal_error'));

    await renderRoutes(runtime, RECORD_ROUTES, '/records');

    expect(await screen.findByText("Couldn't load records")).toBeVisible();
  });

  it('retries a failed upload', async () => {
    const runtime = await startRecordRuntime();
    runtime.services.api.respond('post /media', createApiError(400, 'validation_failed'));
    await recordClimb(runtime);
    await runtime.uploads.flushAll();
    await renderRoutes(runtime, RECORD_ROUTES, '/records');
    runtime.services.api.respond('post /media', acknowledgeChunk);

    await pressUniqueControl('Retry');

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

    await renderRoutes(runtime, RECORD_ROUTES, '/records');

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
    await renderRoutes(runtime, RECORD_ROUTES, '/records');

    await pressUniqueControl('Public', 'radio');

    expect(await screen.findByText('Second page')).toBeVisible();
  });

  it('says when a search has no results', async () => {
    const runtime = await startRecordRuntime({ user: null });
    runtime.services.api.respond('get /records', ({ query }) => ({
      items: query.q ? [] : [buildPublicRecord()],
      nextCursor: null,
    }));
    await renderRoutes(runtime, RECORD_ROUTES, '/records');
    await pressUniqueControl('Public', 'radio');

    await enterText('Search by summit or place', '富士 ');

    expect(await screen.findByText('No records for “富士”')).toBeVisible();
  });
});

describe('the record screen', () => {
  async function openPublicRecord(response = buildPublicRecord()) {
    const runtime = await startRecordRuntime({ user: null });
    runtime.services.api.respond('get /records/{id}', response);
    await renderRoutes(runtime, RECORD_ROUTES, `/record/${RECORD_ID}`);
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

    await pressUniqueControl('Photo 1 of 1 · First light');

    expect(screen.getByText('First light')).toBeVisible();
  });

  it('says so when a video cannot be loaded', async () => {
    const media = [{ ...buildPublicRecord().media[0], kind: 'video' }];
    await openPublicRecord(buildPublicRecord({ media }));
    await pressUniqueControl('Video 1 of 1 · First light');
    const [, onStatusChange] = useVideoPlayer.mock.results.at(-1).value.addListener.mock.lastCall;

    act(() => onStatusChange({ status: 'error' }));

    expect(screen.getByText(/^Can't be shown now/)).toBeVisible();
  });

  it('copies the link of a public record', async () => {
    await openPublicRecord();

    await pressUniqueControl('Copy link');

    expect(setStringAsync).toHaveBeenCalledWith(`https://shirube.test/trips/${RECORD_ID}`);
  });

  it('offers no menu to a reader', async () => {
    await openPublicRecord();
    await screen.findByRole('button', { name: 'Copy link' });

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
    await renderRoutes(runtime, RECORD_ROUTES, `/record/${id}`);

    await pressUniqueControl('More');
    await pressUniqueControl(/Make private/);

    expect(await screen.findByText(/day trip · Private/)).toBeVisible();
    expect(screen.queryByRole('button', { name: 'Copy link' })).toBeNull();
  });
});
