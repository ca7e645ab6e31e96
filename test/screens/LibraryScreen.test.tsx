import {act, fireEvent, screen} from '@testing-library/react-native';
import {createFakePlatform} from '../fakes/createFakePlatform';
import {
  getRowNamePattern,
  pickFiles,
  queryRow,
  runRowAction,
} from '../support/libraryActions';
import {
  advanceTime,
  finishTransition,
  pressControl,
  renderApp,
} from '../support/renderApp';

/** Renders the Library with "Zebra" and "Afterglow". */
async function renderFilledLibrary(platform = createFakePlatform()) {
  await renderApp(platform);
  await pickFiles(platform, {name: 'Zebra.mp3'}, {name: 'Afterglow.mp3'});
  return platform;
}

async function relaunchApp(platform) {
  await screen.unmount();
  await renderApp(platform);
}

async function saveName(name) {
  await fireEvent.changeText(screen.getByLabelText('Name'), name);
  await pressControl('Save');
  await finishTransition();
}

async function searchFor(query) {
  await pressControl('Search');
  await fireEvent.changeText(
    screen.getByLabelText('Search your imports'),
    query,
  );
}

describe('the Sample', () => {
  it.each([
    ['Play Sample', 'Pause'],
    ['Sample', 'Play'],
  ])('"%s" opens Player with a %s button', async (name, expectedName) => {
    await renderApp();

    await pressControl(name);
    await advanceTime(100);

    expect(screen.getByRole('button', {name: expectedName})).toBeOnTheScreen();
  });

  it('cannot be played without a haptic engine', async () => {
    await renderApp(createFakePlatform({supportsHaptics: false}));

    await pressControl('Look around anyway');

    expect(screen.getByRole('button', {name: 'Play Sample'})).toBeDisabled();
  });
});

describe('a row', () => {
  it('shows the state of a queued import', async () => {
    const platform = createFakePlatform();
    platform.hapticEngine.holdAnalyses();
    await renderFilledLibrary(platform);

    await act(() => platform.hapticEngine.heldAnalyses[0].reportProgress(62));

    expect(queryRow('Zebra')).toHaveAccessibleName(
      'Zebra, Audio, 2:00, Analysing 62%',
    );
    expect(queryRow('Afterglow')).toHaveAccessibleName(/Waiting$/);
  });

  it('opens the reason of a failure', async () => {
    const platform = createFakePlatform();
    platform.hapticEngine.setMedia({probeFailure: 'unsupported'});
    await renderFilledLibrary(platform);

    await pressControl(getRowNamePattern('Zebra'));

    expect(
      screen.getByText("Tunefelt can't read this file."),
    ).toBeOnTheScreen();
  });

  it('is renamed from its menu, and keeps the name after a relaunch', async () => {
    const platform = await renderFilledLibrary();
    await pressControl('Options for Zebra');
    await pressControl('Rename');
    await finishTransition();

    await saveName('First dance');
    await relaunchApp(platform);

    expect(queryRow('First dance')).toBeOnTheScreen();
  });

  it('stays when its deletion is not confirmed', async () => {
    await renderFilledLibrary();
    await runRowAction('Zebra', 'delete');

    await pressControl('Cancel');

    expect(queryRow('Zebra')).toBeOnTheScreen();
  });
});

describe('search', () => {
  it('shows only the matching rows', async () => {
    await renderFilledLibrary();

    await searchFor('glow');

    expect(queryRow('Afterglow')).toBeOnTheScreen();
    expect(queryRow('Zebra')).toBeNull();
  });

  it('says when nothing matches', async () => {
    await renderFilledLibrary();

    await searchFor('opera');

    expect(screen.getByText('Nothing found')).toBeOnTheScreen();
  });

  it("closes with Android's back button", async () => {
    const platform = await renderFilledLibrary();
    await searchFor('opera');

    await act(() => platform.pressBackButton());

    expect(queryRow('Zebra')).toBeOnTheScreen();
  });
});

it('remembers the sort order', async () => {
  const platform = await renderFilledLibrary();
  await pressControl('Sort by: Recent');

  await pressControl('Name', 'radio');
  await relaunchApp(platform);

  expect(screen.getByRole('button', {name: 'Sort by: Name'})).toBeOnTheScreen();
});

describe('a storage problem', () => {
  async function renameWithFailingWrite(platform) {
    const setItem = jest
      .spyOn(platform.keyValueStorage, 'setItem')
      .mockRejectedValue(new Error('ENOSPC'));
    await runRowAction('Zebra', 'rename');
    await saveName('First dance');
    setItem.mockRestore();
  }

  it('is shown after a failed save', async () => {
    await renameWithFailingWrite(await renderFilledLibrary());

    expect(
      screen.getByText("Your last change isn't saved yet."),
    ).toBeOnTheScreen();
  });

  it('is repaired by another save when the user leaves the app', async () => {
    const platform = await renderFilledLibrary();
    await renameWithFailingWrite(platform);

    await act(() => platform.appState.setState({isForeground: false}));
    await relaunchApp(platform);

    expect(queryRow('First dance')).toBeOnTheScreen();
  });

  it('is shown with the restored rows after the store is damaged', async () => {
    const platform = await renderFilledLibrary();
    platform.keyValueStorage.values.set('library', '{');

    await relaunchApp(platform);

    expect(
      screen.getByText("Tunefelt couldn't read your library."),
    ).toBeOnTheScreen();
    expect(queryRow('Zebra')).toBeOnTheScreen();
  });
});
