import { convertToPlainText } from '../../src/utils/convertToPlainText';

test.each([
  ['emphasis and links', '**Bold**, *italic* and [a link](a.md).', 'Bold, italic and a link.'],
  ['escapes and entities', 'snake\\_case &amp; List<Item>', 'snake_case & List<Item>'],
  ['headings and paragraphs', '# Status\nOne.\n\nTwo.', 'Status\nOne.\n\nTwo.'],
  ['lists', '- a\n- b\n\n3. c\n4. d\n\nEnd', '• a\n• b\n\n3. c\n4. d\n\nEnd'],
  ['code', 'Run:\n```sh\necho $A*$B\n```\nthen `ls *_*`.', 'Run:\n\necho $A*$B\n\nthen ls *_*.'],
  ['tables', '| a | b |\n| - | - |\n| 1 | 2 |', 'a · b\n1 · 2'],
  ['inline formulas', '$2*3*4$ and \\(a_1\\)', '2*3*4 and a_1'],
  ['display formulas', 'So\n\n$$\n\\frac{a}{b}\n$$', 'So\n\n\\frac{a}{b}'],
  ['prices', 'From $5 to $10.', 'From $5 to $10.'],
  ['escaped dollar signs', '\\$a\\$ in $HOME/$USER', '$a$ in $HOME/$USER'],
])('converts %s', (_name, markdown, expected) => {
  expect(convertToPlainText(markdown)).toBe(expected);
});
