import { render } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import Field from '../../components/Field.js';
import Notice from '../../components/Notice.js';

const ERROR_TEXT = 'Not a valid HEX';
const EXPECTED_CALLS = [[ERROR_TEXT]];

beforeEach(() => AccessibilityInfo.announceForAccessibility.mockClear());

test("a field's error is announced once", () => {
  render(<Field label="HEX" error={ERROR_TEXT} />);
  expect(AccessibilityInfo.announceForAccessibility.mock.calls).toEqual(EXPECTED_CALLS);
});

test('an error notice is announced once', () => {
  render(<Notice tone="error" message={ERROR_TEXT} />);
  expect(AccessibilityInfo.announceForAccessibility.mock.calls).toEqual(EXPECTED_CALLS);
});
