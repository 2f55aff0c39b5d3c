import {
  type ColorPalette,
  DARK_COLORS,
  LIGHT_COLORS,
  toCssVariables,
} from '@holgabun/contracts/common/design-tokens';

function toRootRule(palette: ColorPalette): string {
  const declarations = Object.entries(toCssVariables(palette)).map(
    ([name, color]) => `${name}: ${color};`,
  );
  return `:root { ${declarations.join(' ')} }`;
}

/** Prepends the `--color-*` variables of both themes to the style sheet of a public page. */
export function buildPageStyle(css: string): string {
  return [
    toRootRule(LIGHT_COLORS),
    `@media (prefers-color-scheme: dark) { ${toRootRule(DARK_COLORS)} }`,
    css,
  ].join('\n');
}
