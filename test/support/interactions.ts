import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';

/** Presses the control once it is present and enabled. A sheet's control comes after the screen's, so the last match is used. */
export async function press(name: string | RegExp, role = 'button') {
  fireEvent.press(await findControl(name, role));
}

/** The event of a touch that ends at `timestamp`, in ms, and `pageY` points from the top of the screen. */
export function buildTapEvent(timestamp: number, pageY = 700, control = {}) {
  return { nativeEvent: { timestamp, pageX: 200, pageY }, currentTarget: control };
}

/** Like `press`, with the time and position of a touch. */
export async function tap(name: string | RegExp, { role = 'button', timestamp, pageY = undefined }) {
  const control = await findControl(name, role);
  fireEvent.press(control, buildTapEvent(timestamp, pageY, control));
}

function findControl(name: string | RegExp, role: string) {
  return waitFor(() => {
    const lastControl = screen.getAllByRole(role, { name }).at(-1);
    expect(lastControl).toBeEnabled();
    return lastControl;
  });
}

export async function enterText(label: string | RegExp, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

/** Chooses `YYYY-MM-DD` or `HH:mm` in the system picker of the field whose label starts with `label`. */
export async function pickDate(label: string, value: string) {
  await press(new RegExp(`^${label}(,|$)`));
  const picker = await waitFor(() => screen.UNSAFE_getByType('DateTimePicker'));
  fireEvent(
    picker,
    'valueChange',
    {},
    new Date(value.includes(':') ? `2000-01-15T${value}` : `${value}T12:00`),
  );
  if (Platform.OS === 'ios') await press('Done');
}

/** Presses the button of a write that the server applies, and waits for the error of its lost response. */
export async function pressAndLoseResponse(phone, name: string | RegExp) {
  phone.loseNextWriteResponse();
  await press(name);
  await screen.findAllByText('Something went wrong. Please try again.');
}
