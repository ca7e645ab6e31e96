import {screen} from '@testing-library/react-native';
import {renderApp} from '../support/renderApp';

it('shows only the Sample and the import hint on a fresh install', async () => {
  await renderApp();

  expect(
    screen.getByText('Import a song or video to feel it'),
  ).toBeOnTheScreen();
  expect(
    screen
      .getAllByRole('button')
      .map(button => button.props.accessibilityLabel),
  ).toEqual(['Sample', 'Play Sample', 'From Photos', 'From Files']);
});
