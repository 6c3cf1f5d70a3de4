import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

type Name = string | RegExp;

const CONTROL = /^(button|tab|radio|switch|checkbox|link)$/;

/** Waits for the control with this name. Of several, it takes the last, as an open sheet's is. */
export async function control(name: Name) {
  return (await screen.findAllByRole(CONTROL, { name, disabled: false })).at(-1);
}

/** Taps each of these controls in turn. */
export async function tap(...names: Name[]) {
  for (const name of names) {
    const target = await control(name);
    await act(async () => void fireEvent.press(target));
  }
}

export async function type(label: Name, text: string) {
  const field = (await screen.findAllByLabelText(label)).at(-1);
  await act(async () => void fireEvent.changeText(field, text));
}

/** Waits for this text to be on the screen in front, and fails if it never is. */
export async function expectText(text: Name) {
  expect((await screen.findAllByText(text))[0]).toBeOnTheScreen();
}

export async function expectNoText(text: Name) {
  await waitFor(() => expect(screen.queryAllByText(text).length).toBe(0));
}

export async function pullToRefresh() {
  const lists = screen.UNSAFE_root.findAll((node) => node.props.onRefresh && node.props.renderItem);
  await act(() => lists.at(-1).props.onRefresh());
}

export async function holdUpCode(text: string) {
  const camera = await screen.findByTestId('camera');
  await act(async () => camera.props.onRead(text));
}

export const switchToOrganizerSide = () => tap('Profile', 'Organizer side');
