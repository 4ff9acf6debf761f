import {fireEvent, screen} from '@testing-library/react-native';
import {advanceTime} from './app';

/** Longer than the entry or exit of a sheet. */
export const ANIMATION_MS = 300;

/** Presses the topmost match, then lets its requests and animations finish. */
export const pressControl = async (role: string, name: string | RegExp) => {
  fireEvent.press(screen.getAllByRole(role, {name}).at(-1)!);
  await advanceTime(0);
  await advanceTime(ANIMATION_MS);
  await advanceTime(ANIMATION_MS);
};

export const pressButton = (name: string | RegExp) =>
  pressControl('button', name);

export const typeText = async (label: string, text: string) => {
  fireEvent.changeText(screen.getAllByLabelText(label).at(-1)!, text);
  await advanceTime(0);
};

/** Sets a date or time field through its picker sheet. */
export const pickValue = async (label: string, value: string) => {
  await pressButton(new RegExp(`^${label}, `));
  await typeText(`${label} picker`, value);
  await pressButton('Done');
};
