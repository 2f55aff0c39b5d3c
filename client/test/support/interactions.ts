import assert from 'node:assert';
import DateTimePicker from '@react-native-community/datetimepicker';
import { Picker } from '@react-native-picker/picker';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Children, isValidElement } from 'react';
import { Platform } from 'react-native';
import { i18n } from '../../src/localization/i18n';
import { backListeners } from './device';

type Label = string | RegExp;
type Control = ReturnType<typeof screen.getByLabelText>;

/**
 * Waits until the control is enabled, and calls `action` in the same tick, before a response can
 * unmount it. Of several matches it takes the last, which an open sheet has.
 */
async function actOnControl(label: Label, action: (control: Control) => void) {
  const actionError = await waitFor(() => {
    // `getAllByLabelText` would print the whole tree on each failed attempt.
    const control = screen.queryAllByLabelText(label).at(-1);
    assert(control, `no control has the label ${label}`);
    expect(control).toBeEnabled();
    try {
      action(control);
    } catch (error) {
      // `waitFor` would hide a thrown error and repeat the action.
      return error;
    }
  });
  if (actionError) {
    throw actionError;
  }
}

/** Taps a button, a choice or a switch. */
export function pressControl(label: Label) {
  return actOnControl(label, (control) => {
    if (control.props.accessibilityRole === 'switch') {
      fireEvent(control, 'valueChange', !(control.props.value ?? control.props.on));
    } else {
      fireEvent.press(control);
    }
  });
}

/** Replaces the text of a field. */
export function typeText(label: Label, text: string) {
  return actOnControl(label, (control) => fireEvent.changeText(control, text));
}

export async function selectOption(label: string, optionLabel: string) {
  if (Platform.OS === 'ios') {
    await pressControl(label);
  }
  await screen.findAllByLabelText(label);
  const picker = screen
    .UNSAFE_getAllByType(Picker)
    .find(({ props }) => props.accessibilityLabel === label);
  assert(picker, `no select field has the label "${label}"`);
  const option = Children.toArray(picker.props.children)
    .filter(isValidElement<{ label: string; value: string }>)
    .find(({ props }) => props.label === optionLabel);
  assert(option, `select field "${label}" has no option "${optionLabel}"`);
  fireEvent(picker, 'valueChange', option.props.value);
  if (Platform.OS === 'ios') {
    await pressControl(i18n.t('common.done'));
  }
}

/** Picks `date` in the native picker, which reports an instant of that day in the phone's zone. */
export async function pickDate(label: string, date: string) {
  await pressControl(i18n.t('common.input.openCalendar', { label }));
  fireEvent(screen.UNSAFE_getByType(DateTimePicker), 'valueChange', {}, new Date(`${date}T00:00`));
  if (Platform.OS === 'ios') {
    await pressControl(i18n.t('common.done'));
  }
}

export async function pressAndroidBack() {
  // Runs the pending effects, in which a screen subscribes to the button.
  await act(async () => undefined);
  const event = { type: 'hardwareBackPress', timeStamp: Date.now() };
  act(() => void [...backListeners].reverse().some((listener) => listener(event)));
}

/** Compares a count, because a failed matcher on the elements would print their trees. */
export function waitForTextCount(text: string, expectedCount: number) {
  return waitFor(() => expect(screen.queryAllByText(text).length).toBe(expectedCount));
}
