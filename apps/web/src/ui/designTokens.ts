import { colorSchemes, radii, spacing, typography, type ColorName } from '@bank/client/design';

const DEFAULT_ROOT_FONT_SIZE = 16;
const FONT_FAMILY = "'Inter Variable', system-ui, sans-serif";

function getPropertyName(group: string, name: string): string {
  return `--${group}-${name.replace(/[A-Z]/g, (letter) => `-${letter.toLowerCase()}`)}`;
}

function setToken(group: string, name: string, value: string): void {
  document.documentElement.style.setProperty(getPropertyName(group, name), value);
}

export function getColorVariable(name: ColorName): string {
  return `var(${getPropertyName('color', name)})`;
}

/** Defines the shared tokens as CSS custom properties. The `color-scheme` of the root element selects the theme. */
export function applyDesignTokens(): void {
  for (const name of Object.keys(colorSchemes.light) as ColorName[]) {
    setToken('color', name, `light-dark(${colorSchemes.light[name]}, ${colorSchemes.dark[name]})`);
  }
  for (const [name, size] of Object.entries(spacing)) setToken('space', name, `${size}px`);
  for (const [name, radius] of Object.entries(radii)) setToken('radius', name, `${radius}px`);
  for (const [name, { fontSize, lineHeight }] of Object.entries(typography)) {
    const size = `${fontSize / DEFAULT_ROOT_FONT_SIZE}rem/${lineHeight / DEFAULT_ROOT_FONT_SIZE}rem`;
    setToken('font', name, `${size} ${FONT_FAMILY}`);
  }
}
