import {act, fireEvent, screen} from '@testing-library/react-native';
import {finishTransition, pressControl} from '../../support/renderApp';
import {openPage, openWebTab} from '../../support/webTab';

function listBookmarkLabels() {
  return screen
    .queryAllByRole('link')
    .map(link => link.props.accessibilityLabel);
}

async function openStartPageWithBookmark() {
  const platform = await openPage();
  await pressControl('Add bookmark');
  await pressControl('Back');
  return platform;
}

async function selectMenuAction(title) {
  await pressControl(title);
  await finishTransition();
}

it('lists a bookmarked page after a relaunch', async () => {
  const platform = await openStartPageWithBookmark();
  await screen.unmount();

  await openWebTab(platform);

  expect(listBookmarkLabels()).toEqual(['Night tide, films.example']);
});

it('names the bookmark of an untitled page after its host', async () => {
  const {webBrowser} = await openPage();
  await act(() => webBrowser.reportDocumentState({title: '  '}));

  await pressControl('Add bookmark');
  await pressControl('Back');

  expect(listBookmarkLabels()).toEqual(['films.example, films.example']);
});

it('refuses to bookmark a URL too long to store', async () => {
  const {webBrowser} = await openPage();

  await act(() =>
    webBrowser.commitPage({url: `https://films.example/#${'a'.repeat(9000)}`}),
  );

  expect(screen.getByRole('button', {name: 'Add bookmark'})).toBeDisabled();
});

it('opens a bookmark', async () => {
  await openStartPageWithBookmark();

  await pressControl(/Night tide/, 'link');

  expect(
    screen.getByRole('button', {name: 'Web address: films.example'}),
  ).toBeOnTheScreen();
});

it('renames a bookmark', async () => {
  await openStartPageWithBookmark();
  await pressControl('More for Night tide');
  await selectMenuAction('Rename');

  await fireEvent.changeText(screen.getByLabelText('Name'), 'Sea films');
  await pressControl('Save');
  await finishTransition();

  expect(listBookmarkLabels()).toEqual(['Sea films, films.example']);
});

it('deletes the bookmark of the open page', async () => {
  await openPage();
  await pressControl('Add bookmark');
  await pressControl('Edit bookmark');
  await selectMenuAction('Delete');

  await pressControl('Delete');
  await finishTransition();

  expect(screen.getByRole('button', {name: 'Add bookmark'})).toBeOnTheScreen();
});
