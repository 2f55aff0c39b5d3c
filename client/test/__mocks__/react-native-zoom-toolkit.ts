import { createElement, Fragment } from 'react';
import type { GalleryProps } from 'react-native-zoom-toolkit';

/** The real gallery runs on Reanimated's UI thread, which the test renderers lack. */
export function Gallery<Item>({ data, renderItem }: GalleryProps<Item>) {
  return data.map((item, index) =>
    createElement(Fragment, { key: index }, renderItem(item, index)),
  );
}

export function fitContainer(_aspectRatio: number, container: { width: number; height: number }) {
  return container;
}
