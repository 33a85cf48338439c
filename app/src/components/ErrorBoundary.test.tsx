import { beforeEach, expect, jest, test } from '@jest/globals';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ScrubbedCrashes } from '../device/ScrubbedCrashes';
import { commonWords } from '../i18n/common';
import { ErrorBoundary } from './ErrorBoundary';

const METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 0, right: 0, bottom: 0, left: 0 },
};
const fault = new RangeError('peanut allergy');
let isBroken;

function Fridge() {
  if (isBroken) throw fault;
  return <Text>Milk</Text>;
}

beforeEach(() => {
  isBroken = true;
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
});

test('a screen that fails is reported, and shows a way back', () => {
  const onError = jest.fn();
  render(
    <SafeAreaProvider initialMetrics={METRICS}>
      <ErrorBoundary onError={onError}>
        <Fridge />
      </ErrorBoundary>
    </SafeAreaProvider>,
  );
  expect(onError.mock.calls).toEqual([[fault]]);

  isBroken = false;
  fireEvent.press(screen.getByRole('button', { name: commonWords.crashed.action }));
  expect(screen.getByText('Milk')).toBeTruthy();
});

test('a failure outside every screen crashes the app without its message', () => {
  const app = (
    <ScrubbedCrashes>
      <Fridge />
    </ScrubbedCrashes>
  );
  expect(() => render(app)).toThrow(/^RangeError$/);
});
