import * as Speech from 'expo-speech';
import { requireCueAudioModule } from '@modules/cue-audio';
import { createDeviceSpeechRenderer } from '@/services/speech-renderer/deviceSpeechRenderer';

jest.mock('@modules/cue-audio', () => ({ requireCueAudioModule: jest.fn() }));
jest.mock('expo-speech', () => ({
  VoiceQuality: { Default: 'Default', Enhanced: 'Enhanced' },
  getAvailableVoicesAsync: jest.fn(),
  speak: jest.fn(),
  stop: jest.fn(),
}));

const UTTERANCE = { text: 'ένα', voiceId: 'melina', rate: 1.3 };

function createVoice(identifier, language, overrides = {}) {
  return { identifier, name: identifier, language, quality: 'Default', ...overrides };
}

function createRenderer({ voices = [], renderSpeech = async () => undefined } = {}) {
  Speech.getAvailableVoicesAsync.mockResolvedValue(voices);
  const offlineVoiceIds = voices
    .map(({ identifier }) => identifier)
    .filter((id) => !id.endsWith('network'));
  requireCueAudioModule.mockReturnValue({
    getOfflineVoiceIds: async () => offlineVoiceIds,
    renderSpeech,
  });
  return createDeviceSpeechRenderer();
}

describe('findVoiceId', () => {
  it('returns null rather than a voice of another language', async () => {
    const renderer = createRenderer({ voices: [createVoice('daniel', 'en-GB')] });

    expect(await renderer.findVoiceId('el', ['en-GB'])).toBeNull();
  });

  it('skips a voice that needs the network', async () => {
    const voices = [
      createVoice('a-network', 'el-GR', { quality: 'Enhanced' }),
      createVoice('b-local', 'el-GR'),
    ];

    expect(await createRenderer({ voices }).findVoiceId('el', [])).toBe('b-local');
  });

  it("prefers the user's region to the enhanced quality", async () => {
    const voices = [
      createVoice('joana', 'pt-PT', { quality: 'Enhanced' }),
      createVoice('luciana', 'pt-BR'),
    ];

    expect(await createRenderer({ voices }).findVoiceId('pt', ['pt-BR'])).toBe('luciana');
  });

  it('prefers the enhanced quality within a region', async () => {
    const voices = [
      createVoice('anna', 'de-DE'),
      createVoice('petra', 'de-DE', { quality: 'Enhanced' }),
    ];

    expect(await createRenderer({ voices }).findVoiceId('de', ['de-DE'])).toBe('petra');
  });

  it('avoids the novelty voices of iOS', async () => {
    const voices = [
      createVoice('com.apple.eloquence.en-US.Grandpa', 'en-US'),
      createVoice('com.apple.speech.synthesis.voice.Bubbles', 'en-US'),
      createVoice('com.apple.voice.compact.en-GB.Daniel', 'en-GB'),
    ];

    expect(await createRenderer({ voices }).findVoiceId('en', ['en-US'])).toMatch(/Daniel$/);
  });
});

describe('renderToFile', () => {
  it('passes the utterance and the file to the native module', async () => {
    const renderSpeech = jest.fn().mockResolvedValue(undefined);

    await createRenderer({ renderSpeech }).renderToFile(UTTERANCE, 'file:///cues/rendered.wav');

    expect(renderSpeech).toHaveBeenCalledWith('ένα', 'melina', 1.3, 'file:///cues/rendered.wav');
  });

  it('rejects when the speech engine does not respond in 10 s', async () => {
    jest.useFakeTimers();
    const renderer = createRenderer({ renderSpeech: () => new Promise(() => undefined) });

    const request = renderer.renderToFile(UTTERANCE, 'file:///cues/rendered.wav');
    jest.advanceTimersByTime(10_000);
    jest.useRealTimers();

    await expect(request).rejects.toThrow('did not respond in 10000 ms');
  });
});

describe('speakSample', () => {
  it('selects the voice by its identifier', async () => {
    await createRenderer().speakSample({ text: 'ένα', voiceId: 'melina', volume: 0.5 });

    expect(Speech.speak).toHaveBeenCalledWith('ένα', { voice: 'melina', volume: 0.5 });
  });
});
