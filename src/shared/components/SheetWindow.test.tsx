import { render, screen, within } from '@testing-library/react-native';
import { Modal, Platform, Text } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

import { SheetWindow } from './SheetWindow';

function renderNestedSheets(platform) {
  jest.replaceProperty(Platform, 'OS', platform);
  render(
    <SheetWindow title="Categories" isVisible onRequestClose={jest.fn()}>
      <SheetWindow title="Category" isVisible onRequestClose={jest.fn()}>
        <Text>Age group</Text>
      </SheetWindow>
    </SheetWindow>,
  );
}

afterEach(() => jest.restoreAllMocks());

it('presents a single modal on iOS, without an animation, and shows a nested sheet above it', () => {
  renderNestedSheets('ios');

  expect(screen.UNSAFE_getAllByType(Modal)).toMatchObject([{ props: { animationType: 'none' } }]);
  expect(within(screen.UNSAFE_getByType(FullWindowOverlay)).getByText('Age group')).toBeOnTheScreen();
});

it('gives each sheet a modal on Android, so that Back closes the topmost one', () => {
  renderNestedSheets('android');

  expect(screen.UNSAFE_getAllByType(Modal)).toHaveLength(2);
});
