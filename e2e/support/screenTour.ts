import { expect } from '@playwright/test';
import { createFile, createWavFile } from './audioFiles';

/** Matches an accessible name that starts with `text`. */
function matchPrefix(text) {
  return new RegExp(`^${text.replace(/[.*+?^${}()|[\]\\]/g, '\\$&').replace(/\s/g, '\\s')}`);
}

async function visitStoreAndSettings({ app, t, visit }) {
  await visit(t('store.title'));
  for (const productId of ['timer', 'countdown']) {
    await visit(matchPrefix(t('store.buyNamed', { name: t(`products.${productId}.name`) })));
  }
  await visit(matchPrefix(t('skins.skin_gold')));
  await app.closeSheet();
  await app.press(t('common.back'));

  await visit(t('settings.title'));
  await visit(matchPrefix(t('settings.language')));
  await app.closeSheet();
  await app.runDevActions('unreachable');
  await visit(t('settings.moreSkins'));
  await app.press(t('common.back'));
  await app.press(t('common.back'));
}

async function visitImport({ app, t, visit, inspect }) {
  await visit(t('import.import'));
  await app.pickFiles(
    [createWavFile('Afterglow'), createWavFile('Afterglow'), createFile('1.ogg', [1])],
    matchPrefix(t('import.files')),
  );
  await expect(app.getControl(t('import.keepBoth'))).toBeVisible();
  await inspect('duplicate question');
  await visit(t('import.skip'));
  await app.press(t('common.done'));

  for (let visitCount = 0; visitCount < 2; visitCount += 1) {
    await app.press(t('import.import'));
    await visit(matchPrefix(t('musicLibrary.title')));
    await app.press(t('common.back'));
    await app.runDevActions('Music access denied');
  }
}

async function visitTracks(tour) {
  const { app, t, visit } = tour;
  await visit(t('tracks.title'));
  for (const name of [
    t('sort.current', { order: t('sort.name') }),
    t('common.bpm'),
    t('tracks.unknownBpm'),
  ]) {
    await visit(name);
    await app.closeSheet();
  }
  await visit(t('filter.favouritesOnly'), 'checkbox');
  await app.press(t('filter.showAll'));
  await visit(t('common.optionsNamed', { name: 'First Light' }));
  await visit(t('tracks.addToPlaylist'));
  await visit(t('library.newPlaylist'));
  await visit(t('common.create'));
  await app.press(t('common.cancel'));
  await app.press(t('common.optionsNamed', { name: 'First Light' }));
  await visit(t('common.delete'));
  await app.press(t('common.cancel'));
  await visitImport(tour);
  await app.press(t('common.back'));
}

async function visitPlaylist({ app, t, visit }) {
  await visit(/^Monday Step \d/);
  for (const name of [
    t('tags.add'),
    t('pace.title'),
    t('common.optionsNamed', { name: 'Open Road' }),
  ]) {
    await visit(name);
    await app.closeSheet();
  }
  await visit(t('common.optionsNamed', { name: 'Monday Step' }));
  await visit(t('playlist.delete'));
  await app.press(t('common.cancel'));
  await visit(t('playlist.addTracks'));
  await visit(t('common.selectAll'));
  await app.press(t('common.back'));
}

async function visitPlayer({ app, t, visit }) {
  await visit(t('playlist.play'));
  await visit(t('player.toggles.countdown'), 'checkbox');
  await visit(t('countdown.setBlockStart'));
  await visit(t('markers.add'));
  await app.press(t('common.save'));
  await visit(t('markers.edit'));
  await app.closeSheet();
  await app.press(t('tempo.lock'), 'switch');
  await visit(t('tempo.options'));
  await visit(matchPrefix(t('tapTempo.title')));
  await app.closeSheet();
  await visit(t('player.queue'));
  await visit(t('player.stop'));
  await app.press(t('common.cancel'));

  await visit(t('player.toggles.timer'), 'checkbox');
  await visit(t('timer.savePreset'));
  await app.submitName('30/30');
  await visit(t('timer.editPresets'));
  await app.closeSheet();
  await visit(t('timer.start'));
  await visit(t('player.close'));
  await visit(t('common.back'));
  await visit(t('common.playNamed', { name: 'Lunch HIIT' }));
}

/** Opens every screen and sheet from an empty Library, and calls `inspect` with a name for each. */
export async function visitEveryScreen(app, t, inspect) {
  async function visit(controlName, role = 'button') {
    await app.press(controlName, role);
    await inspect(String(controlName));
  }

  await visit(t('tracks.title'));
  await visit(t('common.back'));
  await app.loadDemoLibrary();
  for (const visitSection of [visitStoreAndSettings, visitTracks, visitPlaylist, visitPlayer]) {
    await visitSection({ app, t, visit, inspect });
  }

  await app.open();
  await app.runDevActions(...Array(5).fill('Date +1 day'), 'Offline');
  await inspect('resume offer and offline reminder');
  await app.press(t('library.newPlaylist'));
  await app.submitName('1');
  await inspect('empty playlist');
}
