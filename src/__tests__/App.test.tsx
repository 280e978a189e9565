import { act, fireEvent, screen } from '@testing-library/react-native';
import { createFakeKeyValueStorage } from '@dev/fakeKeyValueStorage';
import { setEntryTempos } from '@/application/library/tempo';
import { toggleTrackFavourite } from '@/application/library/tracks';
import * as artworkModule from '@/components/Artwork';
import * as iconModule from '@/ui/Icon';
import * as stepperModule from '@/ui/Stepper';
import { advanceTime, renderApp } from './renderApp';

// Every row has one Artwork, and every Player control has an Icon, so their calls count renders.
const renderArtwork = jest.spyOn(artworkModule, 'Artwork');
const renderIcon = jest.spyOn(iconModule, 'Icon');

async function pressControl(name, role = 'button') {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime();
}

function adjustSlider(name, actionName) {
  fireEvent(screen.getByRole('adjustable', { name }), 'accessibilityAction', {
    nativeEvent: { actionName },
  });
}

describe('Player', () => {
  async function openPlayer() {
    const application = await renderApp();
    await pressControl('Play Step');
    return application;
  }

  it('updates the remaining time of the track and the session with the tempo, before any event', async () => {
    const { playback } = await openPlayer();

    act(() => void playback.setTempoPercent(20));

    expect(screen.getByText('−0:50')).toBeOnTheScreen();
    expect(screen.getByText('1 of 4 · 3:47 left')).toBeOnTheScreen();
  });

  it('shows the next track with its actual BPM', async () => {
    await openPlayer();

    expect(screen.getByText('Next: Track B')).toBeOnTheScreen();
    expect(screen.getByText('· 153.6 BPM')).toBeOnTheScreen();
  });

  it('lets a screen reader adjust the tempo by 1%', async () => {
    await openPlayer();

    adjustSlider('Tempo', 'decrement');

    expect(screen.getByRole('adjustable', { name: 'Tempo' })).toHaveAccessibilityValue({
      text: '−1% · 126.7 BPM',
    });
  });

  it('lets a screen reader seek by 10 s', async () => {
    await openPlayer();

    adjustSlider('Position in track', 'increment');

    expect(screen.getByText('0:10')).toBeOnTheScreen();
  });

  it('renders no control again while the music plays', async () => {
    await openPlayer();
    await advanceTime(1000);
    renderIcon.mockClear();

    await advanceTime(10_000);

    expect(screen.getByText('0:11')).toBeOnTheScreen();
    expect(renderIcon).not.toHaveBeenCalled();
  });
});

describe('one edit renders one row', () => {
  it('in Library', async () => {
    await renderApp();
    renderArtwork.mockClear();

    await pressControl('Favourite: Step', 'checkbox');

    expect(renderArtwork).toHaveBeenCalledTimes(1);
  });

  it('in Tracks', async () => {
    const application = await renderApp({ playlists: [] });
    await pressControl('Tracks');
    renderArtwork.mockClear();

    act(() => void toggleTrackFavourite(application, 'b'));

    expect(renderArtwork.mock.calls.map(([{ track }]) => track.id)).toEqual(['b']);
  });

  it("in the playlist editor, beside the playlist's card in Library", async () => {
    const application = await renderApp();
    await pressControl(/^Step/);
    renderArtwork.mockClear();

    act(() => void setEntryTempos(application, 'step', [{ id: 'a2', tempoPercent: 3 }]));

    expect(renderArtwork.mock.calls.map(([{ track }]) => track?.id)).toEqual([undefined, 'a']);
  });
});

describe('system text at 200%', () => {
  it.each([
    ['a playlist name', 'Ride', { fontSize: 34, lineHeight: 44 }],
    ['the pinned header', '2 playlists · 3 tracks', { fontSize: 15.6 }],
  ])('scales %s', async (_, text, expectedStyle) => {
    await renderApp({ fontScale: 2 });

    expect(screen.getByText(text)).toHaveStyle(expectedStyle);
  });
});

describe('a render error during playback', () => {
  let application;

  beforeEach(async () => {
    application = await renderApp();
    await pressControl('Play Step');
    jest.spyOn(console, 'error').mockImplementationOnce(() => undefined);
    const renderStepper = jest.spyOn(stepperModule, 'Stepper').mockImplementation(() => {
      throw new Error('Simulated render error');
    });
    await pressControl('Faster');
    renderStepper.mockRestore();
  });

  it('shows the recovery screen and leaves the music playing', () => {
    expect(screen.getByText('This screen ran into a problem')).toBeOnTheScreen();
    expect(application.services.playbackEngine.getState()).toBe('playing');
  });

  it('returns to Library with the mini player', async () => {
    await pressControl('Back to Library');

    expect(screen.getByTestId('mini-player')).toHaveTextContent(/Track A/);
  });
});

describe('storage reports', () => {
  it('a newer format replaces the app with a request to update', async () => {
    const keyValueStorage = createFakeKeyValueStorage();
    keyValueStorage.setString('formatVersion', '2');

    await renderApp({ services: { keyValueStorage } });

    expect(screen.getByText('Update Fourcount')).toBeOnTheScreen();
  });

  it('Library reports an invalid record', async () => {
    const { stores } = await renderApp();

    act(() => stores.storageStatus.setState({ invalidRecordCount: 1 }));

    expect(screen.getByText(/^1 saved item could not be read/)).toBeOnTheScreen();
  });

  it('a failed write shows a message and no change', async () => {
    const { services } = await renderApp();
    services.keyValueStorage.setWritesFailing(true);

    await pressControl('Favourite: Step', 'checkbox');

    expect(screen.getByText(/^Could not save/)).toBeOnTheScreen();
    expect(screen.getByRole('checkbox', { name: 'Favourite: Step' })).not.toBeChecked();
  });
});

describe('import sources', () => {
  async function openImportSource(name) {
    await pressControl('Tracks');
    await pressControl('Import');
    await pressControl(name);
  }

  it('a failure of the file picker shows a message', async () => {
    await renderApp({
      services: {
        filePicker: { pickFiles: () => Promise.reject(new Error('Simulated provider failure')) },
      },
    });

    await openImportSource(/^Files/);

    expect(screen.getByText(/^Those files could not be opened/)).toBeOnTheScreen();
  });

  it('the music library loads when the user returns from the settings with access', async () => {
    const { services } = await renderApp();
    services.musicLibrary.setDenied(true);
    await openImportSource(/^Music library/);

    services.musicLibrary.setDenied(false);
    await act(async () => services.appLifecycle.emit('foreground'));
    await advanceTime();

    expect(screen.getByText('Déjà Vu')).toBeOnTheScreen();
  });
});
