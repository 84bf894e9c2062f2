export const KEYPAD_ROWS = [
  ['1', '2', '3'],
  ['4', '5', '6'],
  ['7', '8', '9'],
  ['sign', '0', '.'],
] as const;

export type KeypadKey = (typeof KEYPAD_ROWS)[number][number] | 'backspace';

const MAX_DIGIT_COUNT = 12;

/** Returns `text` after a press of `key`. The result is a decimal number, or the start of one. */
export function applyKey(text: string, key: KeypadKey): string {
  const sign = text.startsWith('-') ? '-' : '';
  const magnitude = text.slice(sign.length);
  if (key === 'backspace') return text.slice(0, -1);
  if (key === 'sign') return sign ? magnitude : `-${magnitude}`;
  if (key === '.') return magnitude.includes('.') ? text : `${sign}${magnitude || '0'}.`;
  if (magnitude.replace('.', '').length >= MAX_DIGIT_COUNT) return text;
  return magnitude === '0' ? sign + key : text + key;
}
