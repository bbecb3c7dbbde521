import { fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import CrashBoundary from '../../components/CrashBoundary.js';
import '../../i18n.js';

const renderError = new Error('Render failed');
const onError = jest.fn();
let shouldThrow;

function Child() {
  if (shouldThrow) throw renderError;
  return <Text>Content</Text>;
}

beforeEach(() => {
  // React logs every error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => {});
  onError.mockClear();
  shouldThrow = true;
  render(
    <CrashBoundary onError={onError}>
      <Child />
    </CrashBoundary>
  );
});

test('a render error is reported once', () => {
  expect(onError.mock.calls).toEqual([[renderError]]);
});

test('Back to Smalt renders the children again', () => {
  shouldThrow = false;
  fireEvent.press(screen.getByLabelText('Back to Smalt'));
  expect(screen.getByText('Content')).toBeOnTheScreen();
});

test('an error that repeats shows the notice again', () => {
  fireEvent.press(screen.getByLabelText('Back to Smalt'));
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
});
