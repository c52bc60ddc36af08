import type { TestSetup } from '../../../dev/testing/test-context';
import { fireEvent, screen } from '@testing-library/react-native';
import { AUDIO_FILE_HEADER } from '../../../dev/fakes/fake-audio';
import { FAKE_VARIABLE_IDS } from '../../../dev/fakes/fake-indigo';
import { openSettings, pressButton, renderKiosk, runAndSettle } from '../../../dev/testing/render-app';

const BELL = { id: 100, name: 'Bell', fileUri: null, durationMs: 900 };
const WITH_BELL = { sounds: { imported: [BELL], nextSoundId: 101 } };

async function renderPanel(settings?: TestSetup['settings']) {
  const app = await renderKiosk({ settings: { variables: { soundVarId: FAKE_VARIABLE_IDS.sound }, ...settings } });
  const { audio, speech } = app.device.services;
  return {
    ...app,
    audio,
    speech,
    getPlayingSources: () => [...audio.players].filter(player => player.isPlaying).map(player => player.source),
    getImportedSounds: () => app.readSettings().sounds.imported,
    pickFiles: (files: Record<string, string>, buttonName = 'Import sounds') => {
      app.device.state.filesToPick = Object.entries(files).map(([name, content]) => ({ name, content }));
      return pressButton(buttonName);
    },
  };
}

async function renderSoundsSection(settings?: TestSetup['settings']) {
  const panel = await renderPanel(settings);
  await openSettings('Sounds');
  return panel;
}

describe('sound variable', () => {
  it('plays the second of two imported files for 101', async () => {
    const panel = await renderSoundsSection();
    await panel.pickFiles({ 'First.mp3': `${AUDIO_FILE_HEADER} first`, 'Second.mp3': `${AUDIO_FILE_HEADER} second` });
    expect(screen.getByRole('button', { name: 'Play First' })).toHaveTextContent(/ID 100 · 1.5 s/);
    expect(screen.getByRole('button', { name: 'Play Second' })).toHaveTextContent(/ID 101/);

    await panel.pushValue('sound', '101');

    const playedBytes = await panel.device.services.fileSystem.readBytes(String(panel.getPlayingSources()[0]?.file));
    expect(new TextDecoder().decode(playedBytes)).toBe(`${AUDIO_FILE_HEADER} second`);
  });

  it('speaks "Door open" for "SPEECH: Door open"', async () => {
    const panel = await renderPanel();
    await panel.pushValue('sound', 'SPEECH: Door open');
    expect(panel.speech.spokenTexts).toEqual(['Door open']);
  });

  it('logs an audio failure and plays the next request', async () => {
    const panel = await renderPanel();
    jest.spyOn(panel.audio, 'createPlayer').mockImplementationOnce(() => {
      throw new Error('No decoder');
    });

    await panel.pushValue('sound', '11');
    await panel.pushValue('sound', '11');

    expect(panel.getEventCodes()).toContain('soundFailed');
    expect(panel.audio.playedSounds).toMatchObject([{ id: 11 }]);
  });

  it('logs a speech failure and speaks the next request', async () => {
    const panel = await renderPanel();
    jest.spyOn(panel.speech, 'speak').mockImplementationOnce(request => request.onError('No voice'));

    await panel.pushValue('sound', 'SPEECH: First');
    await panel.pushValue('sound', 'SPEECH: Second');

    expect(panel.getEventCodes()).toContain('speechFailed');
    expect(panel.speech.spokenTexts).toEqual(['Second']);
  });
});

describe('preview', () => {
  it('plays and stops a sound', async () => {
    const panel = await renderSoundsSection();
    await pressButton('Play Doorbell');
    expect(panel.getPlayingSources()).toMatchObject([{ id: 11 }]);

    await pressButton('Stop Doorbell');
    expect(panel.getPlayingSources()).toEqual([]);
  });

  it('says when a sound cannot be played', async () => {
    const panel = await renderSoundsSection();
    await pressButton('Play Doorbell');

    await runAndSettle(() => [...panel.audio.players].find(player => player.isPlaying)?.emitStatus({ type: 'failed', message: 'Decoder lost' }));

    expect(screen.getByText(/The sound couldn’t be played/)).toBeOnTheScreen();
  });

  it('stops when the section closes', async () => {
    const panel = await renderSoundsSection();
    await pressButton('Play Doorbell');
    await pressButton('Back');
    expect(panel.getPlayingSources()).toEqual([]);
  });

  it.each(['Press volume', 'Announcement volume'])('plays a sample at a new %s', async (label) => {
    const panel = await renderSoundsSection();
    fireEvent(screen.getByLabelText(label), 'slidingComplete', 0.25);
    expect(panel.audio.playedSounds).toMatchObject([{ volume: 0.25 }]);
  });

  it('speaks the typed text', async () => {
    const panel = await renderSoundsSection();
    fireEvent.changeText(screen.getByLabelText('Text to speak'), ' Dinner is ready ');
    await pressButton('Speak');
    expect(panel.speech.spokenTexts).toEqual(['Dinner is ready']);
  });

  it('says when the device cannot speak', async () => {
    const panel = await renderSoundsSection();
    jest.spyOn(panel.speech, 'speak').mockImplementationOnce(request => request.onError('No voice'));
    await pressButton('Speak');
    expect(screen.getByText(/The device couldn’t speak/)).toBeOnTheScreen();
  });
});

describe('import', () => {
  it('names each refused file with its cause and imports the rest', async () => {
    const panel = await renderSoundsSection();
    await panel.pickFiles({ 'a.ogg': 'OggS', 'b.mp3': '', 'c.wav': 'x'.repeat(11_000_000), 'd.m4a': 'text', 'Good.mp3': AUDIO_FILE_HEADER });

    for (const message of [/“a.ogg” isn’t an MP3, M4A or WAV/, /“b.mp3” is empty/, /“c.wav” is larger than 10 MB/, /“d.m4a” can’t be played/])
      expect(screen.getByText(message)).toBeOnTheScreen();
    expect(panel.getImportedSounds()).toMatchObject([{ id: 100, name: 'Good' }]);
  });

  it('says when the picker fails', async () => {
    const panel = await renderSoundsSection();
    jest.spyOn(panel.device.services.documentPicker, 'pickFiles').mockRejectedValueOnce(new Error('Provider unavailable'));
    await pressButton('Import sounds');
    expect(screen.getByText('Your files couldn’t be opened')).toBeOnTheScreen();
  });

  it.each([null, 'sounds/lost.mp3'])('keeps the ID and name when a file is chosen for the fileUri %s', async (fileUri) => {
    const panel = await renderSoundsSection({ sounds: { imported: [{ ...BELL, fileUri }] } });
    await panel.pickFiles({ 'Other name.wav': AUDIO_FILE_HEADER }, 'Choose file for Bell');

    await pressButton('Play Bell');

    expect(panel.getPlayingSources()).toMatchObject([{ id: 100 }]);
  });
});

describe('rename', () => {
  it('saves the trimmed name', async () => {
    const panel = await renderSoundsSection(WITH_BELL);
    await pressButton('Rename Bell');
    fireEvent.changeText(screen.getByLabelText('Sound name'), ' Garden gate ');
    await pressButton('Save');
    expect(panel.getImportedSounds()).toMatchObject([{ id: 100, name: 'Garden gate' }]);
  });

  it.each(['  ', 'a'.repeat(61)])('refuses "%s"', async (name) => {
    const panel = await renderSoundsSection(WITH_BELL);
    await pressButton('Rename Bell');
    fireEvent.changeText(screen.getByLabelText('Sound name'), name);
    await pressButton('Save');

    expect(screen.getByText('Enter a name of 1 to 60 characters.')).toBeOnTheScreen();
    expect(panel.getImportedSounds()).toEqual([BELL]);
  });
});

describe('delete', () => {
  it('says what uses the sound before anything changes', async () => {
    const panel = await renderSoundsSection({
      ...WITH_BELL,
      pressFeedback: { defaultSoundId: 100, overrides: [{ elementId: 'btnLight', animation: 'ripple', soundId: 100 }] },
    });
    await pressButton('Delete Bell');

    expect(screen.getByText(/default press sound, which will change to Soft click/)).toBeOnTheScreen();
    expect(screen.getByText(/“btnLight” uses it/)).toBeOnTheScreen();
    expect(panel.getImportedSounds()).toEqual([BELL]);
  });

  it('removes the sound and its file', async () => {
    const panel = await renderSoundsSection();
    await panel.pickFiles({ 'Bell.mp3': AUDIO_FILE_HEADER });
    await pressButton('Delete Bell');
    await pressButton('Delete sound');

    expect(screen.getByText('Add your own sounds')).toBeOnTheScreen();
    expect(panel.device.services.fileSystem.files.size).toBe(0);
  });
});
