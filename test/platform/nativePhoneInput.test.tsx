import {fireEvent, render, screen} from '@testing-library/react-native';
import {Modal, Platform} from 'react-native';
import {SafeAreaInsetsContext} from 'react-native-safe-area-context';
import NativePhoneInput from '../../src/platform/phone/NativePhoneInput';

const INSETS = {top: 24, right: 0, bottom: 48, left: 0};

const openCountryList = async () => {
  const onChange = jest.fn();
  render(
    <SafeAreaInsetsContext value={INSETS}>
      <NativePhoneInput
        entry={{countryCode: 'GB', text: '7700'}}
        onChange={onChange}
        textStyle={null}
        inputProps={{}}
      />
    </SafeAreaInsetsContext>,
  );
  fireEvent.press(await screen.findByText('+44'));
  await screen.findByText(/^Albania/);
  return {onChange};
};

test('choosing a country keeps the typed number', async () => {
  const {onChange} = await openCountryList();

  fireEvent.press(screen.getByText(/^Albania/));

  expect(onChange).toHaveBeenCalledWith({countryCode: 'AL', text: '7700'});
});

test('the country list is inset from the system bars on Android', async () => {
  await openCountryList();

  expect(screen.UNSAFE_getByType(Modal).props.style).toEqual(
    Platform.select({android: {paddingTop: 24, paddingBottom: 48}}),
  );
});
