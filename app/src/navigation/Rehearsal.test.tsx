import 'react-native-gesture-handler/jestSetup';
import { expect, test } from '@jest/globals';
import { render, screen } from '@testing-library/react-native';
import { useArrivals } from '../store/arrivals';
import { Rehearsal } from './Rehearsal';

test('the rehearsal shows nothing, and leaves a shared link waiting for sign-in', async () => {
  useArrivals.setState({ sharedCode: 'abc' });
  render(<Rehearsal />);

  await screen.findByText('Impact', { includeHiddenElements: true });
  expect(screen.toJSON()).toBeNull();
  expect(useArrivals.getState().sharedCode).toBe('abc');
});
