import { createFakeSpeechRenderer } from '@dev/fakeSpeechRenderer';
import { getBeepSamples } from '@/domain/cues/beeps';
import { convertBytesToSamples } from '@/domain/cues/clipSamples';
import { i18n } from '@/i18n/i18n';
import { createCueContext } from './createCueContext';

const SAMPLES_PER_MS = 24;
const GO_BEEP_MS = 400;

/** The decoder returns the last utterance: `getWordMs(utterance) / rate` of sound between silences. */
function createSpeechServices(languageCodes = ['en'], getWordMs = () => 520) {
  const speechRenderer = createFakeSpeechRenderer(languageCodes);
  const audioDecoder = {
    openDecoder: async () => ({ decoderId: 1 }),
    readSamples: async () => {
      const utterance = speechRenderer.renderedUtterances.at(-1);
      const sampleCount = Math.round((getWordMs(utterance) / utterance.rate) * SAMPLES_PER_MS);
      return new Float32Array(sampleCount + 4000).fill(0.3, 2000, -2000);
    },
    closeDecoder: async () => undefined,
  };
  return { speechRenderer, audioDecoder };
}

async function loadClips(services = createSpeechServices(), productIds = ['timer']) {
  const context = createCueContext({ services, productIds });
  await jest.runAllTimersAsync();
  return context;
}

function getClip({ services }, clipId) {
  return convertBytesToSamples(services.cuePlayer.clips.get(clipId));
}

function getClipDurationMs(context, clipId) {
  return getClip(context, clipId).length / SAMPLES_PER_MS;
}

afterEach(async () => {
  i18n.off('languageChanged');
  await i18n.changeLanguage('en');
});

describe('startClipLoader', () => {
  it('renders the text of every phrase', async () => {
    const { services } = await loadClips();

    const texts = services.speechRenderer.renderedUtterances.map(({ text }) => text);
    expect(new Set(texts)).toEqual(
      new Set(['four', 'three', 'two', 'one', 'Go!', 'Rest', 'Last round', 'Well done!']),
    );
  });

  it('starts a clip at the first sound of the word', async () => {
    const context = await loadClips();

    expect(getClip(context, 'go-normal')[0]).toBeCloseTo(0.9);
  });

  it('renders each variant of a number at the lowest rate that fits it', async () => {
    const context = await loadClips();

    const durationsMs = ['normal', 'fast', 'faster', 'fastest'].map((variant) =>
      Math.round(getClipDurationMs(context, `four-${variant}`)),
    );
    expect(durationsMs).toEqual([520, 325, 260, 173]);
  });

  it('cuts a number that the highest rate does not fit', async () => {
    const context = await loadClips(createSpeechServices(['en'], () => 800));

    expect(getClipDurationMs(context, 'four-fastest')).toBe(185);
  });

  it('loads cached clips after a restart without the speech engine', async () => {
    const { fileStorage } = (await loadClips()).services;

    const context = await loadClips({ fileStorage, speechRenderer: createFakeSpeechRenderer([]) });

    expect(getClipDurationMs(context, 'go-normal')).toBe(520);
  });

  it('renders a clip again if its cached file is empty', async () => {
    const { fileStorage } = (await loadClips()).services;
    fileStorage.files.forEach((_bytes, path) => fileStorage.files.set(path, new Uint8Array()));

    const context = await loadClips({ ...createSpeechServices(), fileStorage });

    expect(getClipDurationMs(context, 'go-normal')).toBe(520);
  });

  it('renders nothing until an add-on is owned', async () => {
    const context = await loadClips(createSpeechServices(), ['ad_free']);
    expect(context.services.speechRenderer.renderedUtterances).toEqual([]);

    context.stores.purchases.setState({ activeProductIds: new Set(['countdown']) });
    await jest.runAllTimersAsync();

    expect(getClipDurationMs(context, 'one-normal')).toBe(520);
  });

  it.each([
    ['the voice list fails', 'speechRenderer', 'findVoiceId'],
    ['rendering fails', 'speechRenderer', 'renderToFile'],
    ['decoding fails', 'audioDecoder', 'readSamples'],
  ])('falls back to a beep when %s', async (_description, serviceName, methodName) => {
    const services = createSpeechServices();
    jest.spyOn(services[serviceName], methodName).mockRejectedValue(new Error('Simulated failure'));

    const context = await loadClips(services);

    expect(getClip(context, 'one-fast')).toEqual(getBeepSamples('one'));
  });

  it('falls back to a beep when the voice renders silence', async () => {
    const context = await loadClips(createSpeechServices(['en'], () => 0));

    expect(getClipDurationMs(context, 'go-normal')).toBe(GO_BEEP_MS);
  });

  it('does not keep the previous language when the new one has no voice', async () => {
    const context = await loadClips();

    await i18n.changeLanguage('el');
    await jest.runAllTimersAsync();

    expect(getClipDurationMs(context, 'go-normal')).toBe(GO_BEEP_MS);
  });

  it('ends with the last language when it changes during rendering', async () => {
    const getWordMs = ({ voiceId }) => (voiceId === 'voice-el' ? 600 : 520);
    const context = createCueContext({ services: createSpeechServices(['en', 'el'], getWordMs) });

    await i18n.changeLanguage('el');
    await jest.runAllTimersAsync();

    expect(getClipDurationMs(context, 'four-normal')).toBe(600);
  });

  it('uses a newly installed voice when the app returns to the foreground', async () => {
    const context = await loadClips(createSpeechServices([]));

    context.services.speechRenderer.languageCodes.add('en');
    context.services.appLifecycle.emit('foreground');
    await jest.runAllTimersAsync();

    expect(getClipDurationMs(context, 'go-normal')).toBe(520);
  });
});
