import { fireEvent, screen } from '@testing-library/react-native';

/** Waits for the button to be there and enabled. A dialog's button wins over one of the same name behind it. */
export async function press(name) {
    fireEvent.press((await screen.findAllByRole('button', { name, disabled: false })).at(-1));
}
