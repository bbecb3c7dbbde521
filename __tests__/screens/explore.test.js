import { act, fireEvent, screen } from '@testing-library/react-native';
import { Keyboard, Modal } from 'react-native';
import { resetFilters } from '../../hooks/useFilters.js';
import ExploreScreen from '../../screens/ExploreScreen.js';
import { fakeServices } from '../support/fakeServices.js';
import { renderScreen } from '../support/renderScreen.js';
import { packSampleLibrary } from '../support/sampleLibrary.js';

// Day 0, whose front page in the sample library starts with a palette.
jest.useFakeTimers({ now: new Date(1970, 0, 1, 18) });

const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');
const advanceTime = (ms) => act(async () => jest.advanceTimersByTime(ms));
const typeQuery = (text) =>
  fireEvent.changeText(screen.getByLabelText('Search colors and palettes'), text);
const pressControl = (label) => fireEvent.press(screen.getByLabelText(label));

beforeEach(async () => {
  resetFilters();
  dismissKeyboard.mockClear();
  const assets = { readText: async () => packSampleLibrary() };
  renderScreen(ExploreScreen, { services: fakeServices({ assets }) });
  await screen.findByText('Palette of the day');
});

test('typing is debounced at 250 ms from the last keystroke', async () => {
  typeQuery('oce');
  await advanceTime(200);
  typeQuery('ocean');
  await advanceTime(249);
  expect(screen.queryByText('5 results')).toBeNull();
  await advanceTime(1);
  expect(screen.getByText('5 results')).toBeOnTheScreen();
});

test('the search key skips the debounce', () => {
  typeQuery('ocean');
  fireEvent(screen.getByLabelText('Search colors and palettes'), 'submitEditing');
  expect(screen.getByText('5 results')).toBeOnTheScreen();
});

test('an unfinished HEX is reported only after a longer pause', async () => {
  fireEvent.changeText(screen.getByLabelText('Search by HEX'), '00FF');
  await advanceTime(999);
  expect(screen.queryByText('Not a valid HEX')).toBeNull();
  await advanceTime(1);
  expect(screen.getByText('Not a valid HEX')).toBeOnTheScreen();
});

test('"Clear filters" keeps the text while another filter is set', () => {
  typeQuery('wisteria');
  pressControl('Palettes');
  pressControl('Clear filters');
  expect(screen.getByText('1 result')).toBeOnTheScreen();
});

test('choosing Colors clears the color count', () => {
  pressControl('Color count');
  pressControl('3 colors');
  pressControl('Show 1 result');
  expect(screen.getByLabelText('Color count: 3 colors')).toBeOnTheScreen();
  pressControl('Colors');
  expect(screen.getByLabelText('Color count')).toBeOnTheScreen();
});

test("Android's back button closes a filter sheet and keeps its selection", () => {
  pressControl('Industry');
  pressControl('Food');
  act(() => screen.UNSAFE_getByType(Modal).props.onRequestClose());
  expect(screen.queryByLabelText('Show 1 result')).toBeNull();
  expect(screen.getByLabelText('Industry: Food')).toBeOnTheScreen();
});

test('dragging the results dismisses the keyboard', () => {
  fireEvent(screen.getByTestId('results'), 'scrollBeginDrag');
  expect(dismissKeyboard).toHaveBeenCalledTimes(1);
});
