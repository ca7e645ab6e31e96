import {screen} from '@testing-library/react-native';
import {MP4_HEADER, pickFiles, queryRow} from '../support/libraryActions';
import {pressControl, renderApp} from '../support/renderApp';

it('shows a protected video as failed, with the copy-protected message', async () => {
  const platform = await renderApp();
  platform.hapticEngine.setMedia({probeFailure: 'protected'});

  await pickFiles(platform, {name: 'Store movie.m4v', content: MP4_HEADER});

  expect(
    screen.getByText("This video is copy-protected and can't be felt."),
  ).toBeOnTheScreen();

  await pressControl('Back');

  expect(queryRow('Store movie')).toHaveAccessibleName(
    'Store movie, Failed, Copy-protected',
  );
});
