/** Runs the real `KeyboardAwareScrollView`, with the native keyboard's events simulated. */
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Dimensions, ScrollView, TextInput } from 'react-native';
import { scrollTo } from 'react-native-reanimated';

import { ScrollContent } from './ScrollContent';
import { IsInSheetContext } from './SheetWindow';

const WINDOW_HEIGHT = Dimensions.get('window').height;
const KEYBOARD_HEIGHT = 336;
const mockKeyboard = { handlers: undefined };
// An input near the bottom of the window, as in a sheet that has not risen yet.
const mockFocusedInput = {
  input: {
    value: {
      target: 7,
      parentScrollViewTarget: null,
      layout: { absoluteY: WINDOW_HEIGHT - 200, height: 104 },
    },
  },
  update: async () => {},
};

jest.mock('react-native-keyboard-controller', () => ({
  KeyboardAwareScrollView: jest.requireActual(
    'react-native-keyboard-controller/src/components/KeyboardAwareScrollView',
  ).default,
}));
jest.mock('react-native-keyboard-controller/src/bindings', () => ({
  ClippingScrollView: 'ClippingScrollView',
  KeyboardControllerNative: { viewPositionInWindow: async () => ({ y: 0 }) },
}));
jest.mock('react-native-keyboard-controller/src/hooks', () => ({
  useFocusedInputHandler: () => {},
  useReanimatedFocusedInput: () => mockFocusedInput,
  useWindowDimensions: jest.requireActual('react-native').useWindowDimensions,
}));
jest.mock(
  'react-native-keyboard-controller/src/components/KeyboardAwareScrollView/useSmoothKeyboardHandler',
  () => ({
    useSmoothKeyboardHandler: (handlers) => (mockKeyboard.handlers = handlers),
  }),
);
jest.mock('react-native-keyboard-controller/src/internal', () => ({
  useEventHandlerRegistration: () => () => () => {},
}));
jest.mock('react-native-reanimated', () => ({
  __esModule: true,
  ...jest.requireActual('react-native-reanimated'),
  scrollTo: jest.fn(),
}));

function renderContent({ isInSheet }) {
  render(
    <IsInSheetContext value={isInSheet}>
      <ScrollContent>
        <TextInput aria-label="Reason" />
      </ScrollContent>
    </IsInSheetContext>,
  );
}

function openKeyboard() {
  const event = { height: KEYBOARD_HEIGHT, target: 7 };
  act(() => ['onStart', 'onMove', 'onEnd'].forEach((name) => mockKeyboard.handlers[name](event)));
}

/** Focuses an input at `top` of a sheet's content, shrinks the viewport, and returns the resulting scroll offsets. */
function shrinkSheet({ top, height, viewportHeight }) {
  renderContent({ isInSheet: true });
  const scrollView = screen.UNSAFE_getByType(ScrollView);
  // Jest's ScrollView has no content view.
  scrollView.props.innerViewRef.current = {};
  const target = { measureLayout: (_content, onSuccess) => onSuccess(0, top, 300, height) };

  fireEvent(screen.getByLabelText('Reason'), 'focus', { target });
  act(() => void scrollView.props.onLayout({ nativeEvent: { layout: { height: viewportHeight } } }));
  return scrollView.instance.scrollTo.mock.calls.map(([{ y }]) => y);
}

beforeEach(() => jest.clearAllMocks());

it('scrolls an input of a screen above the keyboard', () => {
  renderContent({ isInSheet: false });

  openKeyboard();

  expect(scrollTo).toHaveBeenLastCalledWith(expect.anything(), 0, 372, false);
});

it('does not scroll by the keyboard’s height in a sheet, which rises itself', () => {
  renderContent({ isInSheet: true });

  openKeyboard();

  expect(scrollTo).not.toHaveBeenCalled();
});

it.each([
  ['leaves a visible input alone', { top: 24, height: 52, viewportHeight: 130 }, []],
  ['reveals an input below the viewport', { top: 300, height: 104, viewportHeight: 200 }, [236]],
  [
    'shows the top of an input that is taller than the viewport',
    { top: 300, height: 104, viewportHeight: 90 },
    [300],
  ],
])('%s when the keyboard shrinks a sheet', (_behavior, layout, expectedOffsets) => {
  expect(shrinkSheet(layout)).toEqual(expectedOffsets);
});
