import { View } from 'react-native';

/** The preset lays nothing out. FlashList passes `index` to each cell; every other view fills the screen. */
export function stubListLayout() {
  View.prototype.measureLayout.mockImplementation(function (_relativeView, onSuccess) {
    onSuccess(0, 0, 390, 'index' in this.props ? 72 : 844);
  });
}
