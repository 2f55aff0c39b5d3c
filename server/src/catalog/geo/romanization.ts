import { romanize } from 'es-hangul';

const NAME_PARTS_PATTERN = /^(.+?)(\d*)(대로|로|길|동)(?:(\d+\D*)길)?$/;

/** Spells a name as road signs do: 테헤란로7길 gives `Teheran-ro 7-gil`. */
export function romanizeName(name: string): string {
  const [, stem = name, ordinal, suffix, sideStreet] = NAME_PARTS_PATTERN.exec(name) ?? [];
  const parts = [
    stem,
    ordinal && ` ${ordinal}`,
    suffix && `-${suffix}`,
    sideStreet && ` ${sideStreet}-길`,
  ];
  const text = parts.join('').replace(/[가-힣]+/g, (syllables) => romanize(syllables));
  return text.charAt(0).toUpperCase() + text.slice(1);
}
