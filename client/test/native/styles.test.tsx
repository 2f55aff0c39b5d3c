import { act, render, screen } from '@testing-library/react-native';
import { PixelRatio, Platform, StyleSheet } from 'react-native';
import { cssToReactNativeRuntime } from 'react-native-css-interop/css-to-rn';
import { registerCSS, setupAllComponents } from 'react-native-css-interop/test';
import { Text } from '../../src/components/ui';
import { usePreferences } from '../../src/store/preferences';
import { bookClothesPickup } from '../clothes/fixtures';
import { createResident, createUser, pressControl, renderApp } from '../support';
import { compileStyles } from './compile-styles';
import { listClassNames } from './list-class-names';

// NativeWind leaves `className` unresolved under Jest unless a file turns it on.
const css = compileStyles();

beforeEach(() => {
  setupAllComponents();
  registerCSS(css, { inlineRem: 16 });
});

it('compiles every class to a native style', () => {
  const { rules = {} } = cssToReactNativeRuntime(css);

  const unstyledClassNames = listClassNames().filter((name) => !rules[name]?.n?.[0]?.d?.length);

  expect(unstyledClassNames).toEqual([]);
});

it('resolves colour variables and rem inside the navigators', async () => {
  await renderApp({ account: await createUser(), url: '/profile' });

  expect(await screen.findByLabelText('로그아웃')).toHaveStyle({
    backgroundColor: '#fefdfb',
    paddingLeft: 16,
  });
});

it('recolours a mounted screen when the theme changes', async () => {
  await renderApp({ account: await createUser(), url: '/profile' });

  act(() => void usePreferences.setState({ theme: 'dark' }));

  expect(screen.getByLabelText('로그아웃')).toHaveStyle({ backgroundColor: '#1e293b' });
});

it('resolves colour variables inside a sheet', async () => {
  const account = await createResident();
  const pickup = await bookClothesPickup(account, 3);
  await renderApp({ account, url: `/clothes-pickups/${pickup.id}` });

  await pressControl('날짜 바꾸기');

  expect(await screen.findByLabelText('이 날짜로 변경')).toHaveStyle({
    backgroundColor: '#15803d',
  });
});

it("resolves the classes of a list's content container", async () => {
  await renderApp({ account: await createUser(), url: '/orders' });

  const list = screen.root.find(
    ({ type, props }) => String(type) === 'RCTScrollView' && 'renderItem' in props,
  );

  expect(StyleSheet.flatten(list.props.contentContainerStyle)).toMatchObject({ paddingLeft: 20 });
});

it('scales the size and the line height of large text by one factor', () => {
  jest.spyOn(PixelRatio, 'getFontScale').mockReturnValueOnce(2);

  render(<Text maxFontSizeMultiplier={1.5}>소파</Text>);

  const { style, allowFontScaling } = screen.getByText('소파').props;
  expect({ ...StyleSheet.flatten(style), allowFontScaling }).toMatchObject(
    Platform.OS === 'android'
      ? { fontSize: 24, lineHeight: 36, allowFontScaling: false }
      : { fontSize: 16, lineHeight: 24, allowFontScaling: true },
  );
});
