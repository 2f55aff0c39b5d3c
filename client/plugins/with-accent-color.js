const { AndroidConfig, withAndroidColorsNight, withAndroidStyles } = require('expo/config-plugins');

const { Colors, Styles } = AndroidConfig;

/** Colours Android's dialogs, date picker and text handles with `primaryColor`, in place of teal. */
module.exports = function withAccentColor(config, { darkColor }) {
  const styledConfig = withAndroidStyles(config, (styles) => ({
    ...styles,
    modResults: Styles.assignStylesValue(styles.modResults, {
      add: true,
      parent: Styles.getAppThemeGroup(),
      name: 'colorAccent',
      value: '@color/colorPrimary',
    }),
  }));
  return withAndroidColorsNight(styledConfig, (colors) => ({
    ...colors,
    modResults: Colors.assignColorValue(colors.modResults, {
      name: 'colorPrimary',
      value: darkColor,
    }),
  }));
};
